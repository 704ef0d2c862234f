import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpStatus,
  Logger,
  PayloadTooLargeException,
} from "@nestjs/common";
import type { Response } from "express";
import { ApiError } from "./api-error";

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

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof PayloadTooLargeException)
    return new ApiError("FILE_TOO_LARGE", error.message);
  if (!isClientError(error))
    return new ApiError(
      "INTERNAL_ERROR",
      "The request failed on the server.",
      {},
      { cause: error },
    );
  if (error.status === HttpStatus.NOT_FOUND)
    return new ApiError("NOT_FOUND", "The route does not exist.");
  if (error.status === HttpStatus.PAYLOAD_TOO_LARGE)
    return new ApiError("REQUEST_TOO_LARGE", error.message);
  return new ApiError("INVALID_REQUEST", error.message);
}

/** Sends every failure as `{statusCode, code, message}`. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = convertToApiError(error);
    if (apiError.cause) this.logger.error(apiError.cause);

    const response = host.switchToHttp().getResponse<Response>();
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
