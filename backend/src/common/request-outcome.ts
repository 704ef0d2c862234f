import type { ErrorCode } from "@dogear/contract";
import type { Request, Response } from "express";
import type { ApiError } from "./api-error";

/** The conventional status of a request whose connection closed before the response ended. */
const CONNECTION_CLOSED_STATUS = 499;

/** What logs and metrics record of a request. No field holds the caller's input. */
export interface RequestOutcome {
  method: string;
  /** The route's pattern, such as `/media/:key`. */
  route: string;
  status: number;
  code?: ErrorCode;
}

export function setResponseError(response: Response, error: ApiError): void {
  response.locals.error = error;
}

export function getResponseError(response: Response): ApiError | undefined {
  return response.locals.error;
}

function getRoutePattern(request: Request): string {
  const pattern: string | undefined = request.route?.path;
  // Nest mounts a module's middleware on a wildcard route.
  return pattern && !pattern.includes("*") ? pattern : "unmatched";
}

/** Call it once `response` has finished or closed. */
export function getRequestOutcome(request: Request, response: Response): RequestOutcome {
  return {
    method: request.method,
    route: getRoutePattern(request),
    status: response.writableEnded ? response.statusCode : CONNECTION_CLOSED_STATUS,
    code: getResponseError(response)?.code,
  };
}
