/** Recognition is rarely wrong at or above this confidence. */
export const MIN_CLEAR_CONFIDENCE = 0.9;
/** Below this confidence, a reading says little about what is printed. */
export const MIN_LEGIBLE_CONFIDENCE = 0.7;
