import type { Request, RequestHandler, Response } from "express";
import { randomUUID } from "node:crypto";
import type { Level } from "pino";
import { pinoHttp } from "pino-http";
import { getRequestOutcome, getResponseError } from "../request-outcome";
import type { ServerSettings } from "../server.settings";
import { createLoggerOptions } from "./logger-options";
import { serializeError } from "./serialize-error";

const REQUEST_ID_HEADER = "x-request-id";

/** An id from the client is ignored, because it could hold anything. */
function assignRequestId(_request: Request, response: Response): string {
  const requestId = randomUUID();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  return requestId;
}

function getLogLevel(_request: Request, response: Response): Level {
  const hasServerFailure = response.statusCode >= 500 && getResponseError(response)?.cause;
  return hasServerFailure ? "error" : "info";
}

function createLogEntry(request: Request, response: Response, durationMs: number): object {
  const err = getResponseError(response)?.cause;
  return { ...getRequestOutcome(request, response), durationMs, err };
}

/** Logs one line for each request, without its URL, headers, body or address. */
export function createRequestLogger(settings: ServerSettings): RequestHandler {
  return pinoHttp<Request, Response>({
    ...createLoggerOptions(settings),
    serializers: { err: serializeError, req: () => undefined },
    wrapSerializers: false,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: "requestId" },
    genReqId: assignRequestId,
    customLogLevel: getLogLevel,
    customSuccessObject: (request, response, { responseTime }) =>
      createLogEntry(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      createLogEntry(request, response, responseTime),
  });
}
