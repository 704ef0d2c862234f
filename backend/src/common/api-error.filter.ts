import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpStatus,
  PayloadTooLargeException,
} from "@nestjs/common";
import type { Response } from "express";
import { isDatabaseOutage } from "../database/database-outage";
import { ApiError } from "./api-error";
import { setResponseError } from "./request-outcome";

/** The errors of the multipart parser that Nest does not convert to a 400. They have no code. */
const MULTIPART_ERROR_PATTERN =
  /^(aborted$|Request (aborted|closed)$|(Malformed|Unsupported) content type)/;

/** Matches Nest's HttpException and the errors of Express's body parser. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    "status" in error &&
    typeof error.status === "number" &&
    error.status >= 400 &&
    error.status < 500
  );
}

function convertClientError(error: Error & { status: number }): ApiError {
  if (error.status === HttpStatus.NOT_FOUND)
    return new ApiError("NOT_FOUND", "The route does not exist.");
  if (error.status === HttpStatus.PAYLOAD_TOO_LARGE)
    return new ApiError("REQUEST_TOO_LARGE", error.message);
  return new ApiError("INVALID_REQUEST", error.message);
}

function convertToApiError(cause: unknown): ApiError {
  if (cause instanceof ApiError) return cause;
  if (cause instanceof PayloadTooLargeException)
    return new ApiError("FILE_TOO_LARGE", cause.message);
  if (isClientError(cause)) return convertClientError(cause);
  if (cause instanceof Error && MULTIPART_ERROR_PATTERN.test(cause.message))
    return new ApiError("INVALID_REQUEST", "The body is not a complete multipart form.");
  if (isDatabaseOutage(cause))
    return new ApiError("SERVICE_UNAVAILABLE", "The database is unreachable.", {}, { cause });
  return new ApiError("INTERNAL_ERROR", "The request failed on the server.", {}, { cause });
}

/** Sends every failure as `{statusCode, code, message}`. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = convertToApiError(error);
    const response = host.switchToHttp().getResponse<Response>();
    setResponseError(response, apiError);
    if (response.headersSent) {
      // A closed connection tells the client that the streamed body is incomplete.
      response.destroy();
      return;
    }
    const body = apiError.toResponse();
    if (body.retryAfterSeconds !== undefined)
      response.setHeader("Retry-After", body.retryAfterSeconds);
    response.status(body.statusCode).type("json").json(body);
  }
}
