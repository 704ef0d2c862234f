import type { ErrorCode, Rectangle } from "@dogear/contract";

/** A temporary image file, with its upright size in pixels. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export const WHOLE_PHOTO: Rectangle = { x: 0, y: 0, width: 1, height: 1 };

export class PhotoError extends Error {
  constructor(
    readonly code: Extract<ErrorCode, "EMPTY_FILE" | "FILE_TOO_LARGE" | "UNREADABLE_IMAGE">,
    message: string,
  ) {
    super(message);
  }
}
