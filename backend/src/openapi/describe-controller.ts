import type { Type } from "@nestjs/common";
import { MetadataScanner, Reflector } from "@nestjs/core";
import { ApiOperation } from "@nestjs/swagger";
import { Access } from "../common/caller";
import { describeDto } from "./dto-schemas";

const SECURITY_BY_ACCESS: Record<string, Record<string, string[]>[]> = {
  user: [{ bearer: [] }],
  guest: [{ bearer: [] }, { device: [] }],
  public: [],
};

/** Derives Swagger's metadata from the decorators that enforce it: `@Access` and the validators. */
export function describeController(controller: Type): void {
  const { prototype } = controller;
  for (const name of new MetadataScanner().getAllMethodNames(prototype)) {
    const handler = prototype[name];
    const access = new Reflector().getAllAndOverride(Access, [handler, controller]) ?? "user";
    ApiOperation({ security: SECURITY_BY_ACCESS[access] })(prototype, name, { value: handler });

    const parameterTypes: (Type | undefined)[] =
      Reflect.getMetadata("design:paramtypes", prototype, name) ?? [];
    for (const parameterType of parameterTypes) if (parameterType) describeDto(parameterType);
  }
}
