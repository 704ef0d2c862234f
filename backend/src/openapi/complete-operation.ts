import { TIME_ZONE_HEADER } from "@dogear/contract";
import { errorResponseSchema } from "@dogear/contract/responses";
import { ZodType } from "zod";
import type { Operation, Parameter, Schema } from "./openapi-types";
import { createJsonContent } from "./response-schemas";
import type { RouteDescription } from "./route-descriptions";

const JSON_TYPE = "application/json";

const TIME_ZONE_PARAMETER: Parameter = {
  name: TIME_ZONE_HEADER,
  in: "header",
  description: "An IANA time zone, in which daily limits reset.",
  schema: { type: "string", default: "UTC" },
};

/** Swagger lists every header that a handler reads as required, even Authorization. */
function listParameters({ parameters = [], security = [] }: Operation): Parameter[] {
  const handlerParameters = parameters.flatMap((parameter): Parameter[] => {
    if ("$ref" in parameter || parameter.in !== "header") return [parameter];
    return parameter.name === "authorization" ? [] : [{ ...parameter, required: false }];
  });
  return security.length > 0 ? [...handlerParameters, TIME_ZONE_PARAMETER] : handlerParameters;
}

/** Swagger assumes JSON. With a file, the DTO's properties are fields of a multipart form. */
function getRequestBody(
  { requestBody }: Operation,
  { file, content }: Partial<RouteDescription>,
): Operation["requestBody"] {
  if (content) return { required: true, content };
  if (!file) return requestBody;

  const jsonContent = requestBody && "content" in requestBody ? requestBody.content : {};
  const dtoSchema = jsonContent[JSON_TYPE]?.schema;
  const fileSchema: Schema = {
    type: "object",
    properties: { [file.fieldName]: { type: "string", format: "binary" } },
    required: file.isOptional ? undefined : [file.fieldName],
  };
  const schema = { allOf: dtoSchema ? [dtoSchema, fileSchema] : [fileSchema] };
  return {
    required: true,
    content: { ...(file.isOptional && jsonContent), "multipart/form-data": { schema } },
  };
}

function getResponses(
  { responses }: Operation,
  { response }: Partial<RouteDescription>,
): Operation["responses"] {
  const [successStatus] = Object.keys(responses);
  const content = response instanceof ZodType ? createJsonContent(response) : response;
  return {
    [successStatus]: { description: "Success", content: content ?? undefined },
    default: { description: "Failure", content: createJsonContent(errorResponseSchema) },
  };
}

/** Adds to `operation` what Swagger cannot derive from its handler. */
export function completeOperation(
  operation: Operation,
  description: Partial<RouteDescription> = {},
): void {
  operation.summary = description.summary;
  operation.parameters = listParameters(operation);
  operation.requestBody = getRequestBody(operation, description);
  operation.responses = getResponses(operation, description);
}
