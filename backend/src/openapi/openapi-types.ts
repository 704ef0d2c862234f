import type { OpenAPIObject } from "@nestjs/swagger";

export type Operation = NonNullable<OpenAPIObject["paths"][string]["get"]>;
export type Parameter = NonNullable<Operation["parameters"]>[number];
export type Schema = NonNullable<NonNullable<OpenAPIObject["components"]>["schemas"]>[string];

/** The schemas of a body, by media type. */
export type Content = Record<string, { schema: Schema }>;
