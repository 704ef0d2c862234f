export const BYTES_PER_MB = 1_048_576;

export const MAX_PHOTO_BYTES = 10 * BYTES_PER_MB;
export const MAX_PHOTO_PIXELS = 60_000_000;
export const PHOTO_LONG_EDGE_PX = 2_000;

export const DAILY_PHOTO_SEARCH_LIMIT = 10;
export const MIN_QUESTION_LENGTH = 4;
export const MAX_SEARCH_TEXT_LENGTH = 5_000;
export const MIN_MATCH_SCORE = 0.6;
export const MAX_MATCH_COUNT = 3;
export const SIMILAR_QUESTION_COUNT = 5;

export const FREE_QUOTA_BYTES = 500 * BYTES_PER_MB;
export const MEMBER_QUOTA_BYTES = 20 * 1_024 * BYTES_PER_MB;
export const TRIAL_DAYS = 7;
export const GRACE_DAYS = 3;

export const MAX_DOCUMENT_PAGE_COUNT = 300;
export const MAX_DOCUMENT_TITLE_LENGTH = 60;

export const MAX_TRANSLATION_LENGTH = 5_000;
export const EXPLANATION_TIMEOUT_MS = 20_000;
export const MAX_FEEDBACK_LENGTH = 1_000;
