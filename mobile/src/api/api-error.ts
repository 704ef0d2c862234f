import {
  ERROR_STATUS_CODES,
  type ErrorCode,
  type ErrorDetails,
  type ErrorResponse,
} from "@dogear/contract";
import { AxiosError, type AxiosResponse } from "axios";

/** The codes of a request that got no response. */
export type NetworkErrorCode = "NETWORK_UNAVAILABLE" | "NETWORK_TIMEOUT" | "REQUEST_CANCELED";
export type ApiErrorCode = ErrorCode | NetworkErrorCode | "DEVICE_STORAGE_FULL";

/** A failed request or save. `message` is for developers; screens word `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isTokenRejection(error: unknown): boolean {
  return hasErrorCode(error, "UNAUTHENTICATED", "ACCOUNT_DELETED");
}

/** Returns the code of an ApiError, and INTERNAL_ERROR for any other error. */
export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : "INTERNAL_ERROR";
}

function isServerErrorCode(code: unknown): code is ErrorCode {
  return typeof code === "string" && code in ERROR_STATUS_CODES;
}

/** Tests whether the same operation should be repeated later, without the user's action. */
export function isTransientErrorCode(code: ApiErrorCode): boolean {
  // Each attempt counts toward the AI limit, so only the user repeats it.
  if (code === "TRANSLATION_UNAVAILABLE") return false;
  // The server lacks the language until its operator installs it.
  if (code === "LANGUAGE_UNAVAILABLE") return false;
  return !isServerErrorCode(code) || code === "RATE_LIMITED" || ERROR_STATUS_CODES[code] >= 500;
}

function readErrorBody({ data, headers }: AxiosResponse): Partial<ErrorResponse> {
  if (!String(headers["content-type"]).includes("json")) return {};
  // A download asks for bytes, so axios leaves its error body undecoded.
  const isBinary = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
  return isBinary ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : { ...data };
}

export function convertAxiosError(error: AxiosError): ApiError {
  if (error.code === AxiosError.ERR_CANCELED)
    return new ApiError("REQUEST_CANCELED", error.message);
  if (error.code === AxiosError.ETIMEDOUT) return new ApiError("NETWORK_TIMEOUT", error.message);
  if (!error.response) return new ApiError("NETWORK_UNAVAILABLE", error.message);

  const { statusCode, code, message = error.message, ...details } = readErrorBody(error.response);
  // A response without one of our codes comes from a proxy in front of the API.
  return new ApiError(isServerErrorCode(code) ? code : "SERVICE_UNAVAILABLE", message, details);
}
