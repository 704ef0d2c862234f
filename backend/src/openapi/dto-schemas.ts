import type { Type } from "@nestjs/common";
import { ApiProperty, type ApiPropertyOptions } from "@nestjs/swagger";
import { targetConstructorToSchema } from "class-validator-jsonschema";

/**
 * The default converter of a custom validator reads the property's emitted type, which differs
 * between compilers.
 */
const CONVERTERS = { customValidation: {}, isStorableText: { type: "string" as const } };

/** Gives Swagger the properties of `dtoClass`, as its validators and initial values define them. */
export function describeDto(dtoClass: Type): void {
  const { properties = {}, required = [] } = targetConstructorToSchema(dtoClass, {
    additionalConverters: CONVERTERS,
  });
  for (const [name, schema] of Object.entries(properties)) {
    const defaultValue: unknown = new dtoClass()[name];
    const isRequired = required.includes(name) && defaultValue === undefined;
    const options = { ...schema, default: defaultValue, required: isRequired };
    ApiProperty(options as ApiPropertyOptions)(dtoClass.prototype, name);
  }
}
