/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS_CODES = {
  INVALID_REQUEST: 400,
  DEVICE_ID_REQUIRED: 400,
  EMPTY_FILE: 400,
  TEXT_TOO_LONG: 400,
  SAME_LANGUAGE: 400,
  INVALID_PHONE: 400,
  CODE_INCORRECT: 400,
  CODE_EXPIRED: 400,
  CODE_ATTEMPTS_EXCEEDED: 400,
  INVALID_IDENTITY_TOKEN: 400,
  INVALID_RECEIPT: 400,
  UNAUTHENTICATED: 401,
  NOT_FOUND: 404,
  RECEIPT_ALREADY_USED: 409,
  PURCHASE_PENDING: 409,
  QUOTA_EXCEEDED: 413,
  FILE_TOO_LARGE: 413,
  REQUEST_TOO_LARGE: 413,
  UNREADABLE_IMAGE: 415,
  TRUNCATED_IMAGE: 415,
  NO_QUESTION_FOUND: 422,
  DAILY_LIMIT_REACHED: 429,
  AI_LIMIT_REACHED: 429,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  BUSY: 503,
  SERVICE_UNAVAILABLE: 503,
  STORAGE_UNAVAILABLE: 503,
  SMS_UNAVAILABLE: 503,
  SIGN_IN_UNAVAILABLE: 503,
  BILLING_UNAVAILABLE: 503,
  EXPLANATION_UNAVAILABLE: 503,
  TRANSLATION_UNAVAILABLE: 503,
  LANGUAGE_UNAVAILABLE: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export interface ErrorDetails {
  /** Set with QUOTA_EXCEEDED. */
  usedBytes?: number;
  quotaBytes?: number;
  /** Set with CODE_INCORRECT. */
  remainingAttempts?: number;
  /** Also sent as the Retry-After header. */
  retryAfterSeconds?: number;
}

export interface ErrorResponse extends ErrorDetails {
  statusCode: number;
  code: ErrorCode;
  message: string;
}
