import Ajv from "ajv";
import supertest from "supertest";

/** The document allows later fields, but a field that is sent today must be in it. */
function forbidUnknownProperties(_key, schema) {
  return schema?.type === "object" ? { additionalProperties: false, ...schema } : schema;
}

/** Returns a function that describes how a response departs from `document`, or returns null. */
export function createResponseValidator(document) {
  const components = JSON.parse(JSON.stringify(document.components), forbidUnknownProperties);
  const ajv = new Ajv({ extendRefs: true }).addSchema({ components }, "document");

  return function findViolation({ content = {} }, { type, text, body }) {
    const [mediaType, { schema } = {}] =
      Object.entries(content).find(([name]) => type.startsWith(name.replace("*", ""))) ?? [];
    if (Object.keys(content).length === 0) return text === "" ? null : "The body is not empty.";
    if (!mediaType) return `The media type "${type}" is not declared.`;
    if (mediaType !== "application/json") return null;
    return ajv.validate(`document${schema.$ref}`, body) ? null : JSON.stringify(ajv.errors);
  };
}

/** Checks one response of `POST path` against the document that `server` publishes. */
export async function findPostViolation(server, path: string, response) {
  const { body: document } = await supertest(server.url).get("/openapi.json");
  return createResponseValidator(document)(document.paths[path].post.responses[200], response);
}
