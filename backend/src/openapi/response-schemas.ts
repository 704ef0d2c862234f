import * as responses from "@dogear/contract/responses";
import { getSchemaPath } from "@nestjs/swagger";
import { z } from "zod";
import type { Content, Schema } from "./openapi-types";

/** Names each schema as the contract names its type: `userSchema` is `User`. */
const registry = z.registry<{ id: string }>();
for (const [name, schema] of Object.entries(responses))
  registry.add(schema, { id: name[0].toUpperCase() + name.slice(1).replace(/Schema$/, "") });

export function createResponseSchemas(): Record<string, Schema> {
  const { schemas } = z.toJSONSchema(registry, {
    uri: getSchemaPath,
    // The input form allows unknown properties, so a generated client survives an added field.
    io: "input",
    override: ({ jsonSchema }) => {
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  });
  const entries = Object.entries(schemas).map(([id, schema]) => [
    id,
    { ...schema, $id: undefined, $schema: undefined },
  ]);
  return Object.fromEntries(entries);
}

export function createJsonContent(schema: z.ZodType): Content {
  const id = registry.get(schema)?.id;
  if (!id) throw new Error("schema is not exported by @dogear/contract/responses.");
  return { "application/json": { schema: { $ref: getSchemaPath(id) } } };
}
