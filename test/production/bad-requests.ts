import { listOperations } from "@dogear/backend/openapi/openapi-document";
import { randomUUID } from "node:crypto";

const PLACEHOLDER = "PLACEHOLDER";

/** JSON source, because JSON.stringify cannot produce all of them. */
const BAD_JSON_VALUES = {
  null: "null",
  boolean: "true",
  "negative number": "-1",
  "huge integer": "9".repeat(30),
  "infinite number": "1e999",
  "empty string": '""',
  "long string": `"${"9".repeat(70_000)}"`,
  NUL: '"abcd\\u0000efghijklmnopq"',
  "lone surrogate": '"abcd\\ud800efghijklmnopq"',
  array: '[1, "a", null]',
  "prototype keys": '{"__proto__": {"a": 1}, "constructor": 1, "toString": null}',
  "deep array": "[".repeat(20_000) + "]".repeat(20_000),
  "deep object": `${'{"a":'.repeat(20_000)}1${"}".repeat(20_000)}`,
};
const BAD_URL_VALUES = [
  "%00",
  "%ED%A0%80",
  "%",
  "-1",
  "1e999",
  "9".repeat(400),
  "..%2F..",
  "a&a=b",
];
const BAD_CONTENT_TYPES = [
  "application/json",
  "application/json; charset=x",
  "application/x-www-form-urlencoded",
  "multipart/form-data",
  "multipart/form-data; boundary=x",
  "multipart/mixed; boundary=x",
  "text/plain",
];

function resolveSchema(schema, document) {
  if (schema.$ref) return document.components.schemas[schema.$ref.split("/").at(-1)];
  if (!schema.allOf) return schema;
  const propertySets = schema.allOf.map((part) => resolveSchema(part, document).properties);
  return { type: "object", properties: Object.assign({}, ...propertySets) };
}

/** Returns a value that passes validation where possible, so that its bad sibling is reached. */
function createExample(schema) {
  if (schema.enum) return schema.enum[0];
  if (schema.format === "uuid") return randomUUID();
  if (schema.format === "date-time") return new Date().toISOString();
  if (schema.type === "string") return "13900000000".padEnd(schema.minLength ?? 0, "0");
  if (!schema.properties) return schema.default;
  const entries = Object.entries(schema.properties);
  return Object.fromEntries(entries.map(([name, property]) => [name, createExample(property)]));
}

/** Lists examples of `schema` that each have the placeholder at another position. */
function listTemplates(schema) {
  const itemTemplates = schema.items ? listTemplates(schema.items).map((item) => [item]) : [];
  const propertyTemplates = Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
    listTemplates(property).map((value) => ({ ...createExample(schema), [name]: value })),
  );
  return [PLACEHOLDER, ...itemTemplates, ...propertyTemplates];
}

function listJsonCases(schema) {
  const templates = listTemplates(schema).map((template) => JSON.stringify(template));
  return templates.flatMap((template) =>
    Object.entries(BAD_JSON_VALUES).map(([valueName, value]) => ({
      description: `${valueName} in ${template}`,
      prepare: (request) => request.type("json").send(template.replace(`"${PLACEHOLDER}"`, value)),
    })),
  );
}

function listMultipartCases({ properties }) {
  return Object.keys(properties).flatMap((name) =>
    Object.entries({
      NUL: (request) => request.field(name, "a\0b"),
      "a repeated field": (request) => request.field(name, ["a", "b"]),
      "a nested field": (request) => request.field(name + "[a]".repeat(3_000), "a"),
      "a huge index": (request) => request.field(`${name}[4000000000]`, "a"),
      "an empty file": (request) => request.attach(name, Buffer.of(), "a.jpg"),
      "a truncated JPEG": (request) => request.attach(name, Buffer.of(255, 216, 255, 224), "a.jpg"),
    }).map(([valueName, prepare]) => ({ description: `${valueName} as ${name}`, prepare })),
  );
}

function listBodyCases({ requestBody }, document) {
  if (!requestBody) return [];
  const contentTypeCases = BAD_CONTENT_TYPES.map((contentType) => ({
    description: `a malformed body as ${contentType}`,
    prepare: (request) => request.type(contentType).send("--x\r\n%00=%ED%A0%80&{"),
  }));
  const valueCases = Object.entries(requestBody.content).flatMap(([contentType, { schema }]) => {
    const listCases = contentType === "multipart/form-data" ? listMultipartCases : listJsonCases;
    return listCases(resolveSchema(schema, document));
  });
  return [...contentTypeCases, ...valueCases];
}

function listParameterCases(path, { parameters }) {
  return parameters.flatMap(({ name, in: location }) =>
    BAD_URL_VALUES.map((value) => {
      const description = `${value} as ${name}`;
      if (location === "path") return { description, path: path.replace(`{${name}}`, value) };
      if (location === "query") return { description, path: `${path}?${name}=${value}` };
      return { description, prepare: (request) => request.set(name, value) };
    }),
  );
}

/** Lists each route of the OpenAPI `document` with the bad requests that its schemas yield. */
export function listBadRequests(document) {
  return listOperations(document).map(({ route, method, path, operation }) => {
    const cases = [
      { description: "no input" },
      ...listParameterCases(path, operation),
      ...listBodyCases(operation, document),
    ];
    const requests = cases.map((badCase) => ({
      description: `${route} with ${badCase.description}`,
      send: (client) => {
        const request = client[method]((badCase.path ?? path).replace(/\{\w+\}/g, "0"));
        return badCase.prepare?.(request) ?? request;
      },
    }));
    return { route, requests };
  });
}
