import {
  ERROR_STATUS_CODES,
  type ErrorCode,
  type ErrorDetails,
  type ErrorResponse,
} from "@dogear/contract";

const BUSY_RETRY_AFTER_SECONDS = 5;

/** A failure with a stable code. `message` is for developers; the app words each code itself. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
  }

  toResponse(): ErrorResponse {
    const { code, message, details } = this;
    return { statusCode: ERROR_STATUS_CODES[code], code, message, ...details };
  }
}

export function createBusyError(message: string): ApiError {
  return new ApiError("BUSY", message, { retryAfterSeconds: BUSY_RETRY_AFTER_SECONDS });
}
