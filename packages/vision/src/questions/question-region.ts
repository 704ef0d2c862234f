import type { Rectangle } from "@dogear/contract";
import type { RecognizedLine } from "../recognized-page";

export interface QuestionRegion {
  /** The printed number, such as `3`, `(2)` or `三`. */
  label: string | null;
  /** In fractions of the photo as it was before `page.rotation`. */
  box: Rectangle;
  /** The question's text without its number, including any part in the next column. */
  lines: RecognizedLine[];
  hasFigure: boolean;
}
