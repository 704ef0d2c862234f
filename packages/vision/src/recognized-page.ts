import type { Corners, Rotation } from "@dogear/contract";

export interface RecognizedCharacter {
  text: string;
  confidence: number;
  /** The character's center along its line, from 0 (left edge) to 1 (right edge). */
  position: number;
}

export interface RecognizedLine {
  /** The concatenation of `characters`. */
  text: string;
  confidence: number;
  /** In pixels of the upright page. */
  corners: Corners;
  characters: RecognizedCharacter[];
}

export interface RecognizedPage {
  /** Size of the upright page. */
  width: number;
  height: number;
  /** The rotation that made the input image upright. */
  rotation: Rotation;
  /** In reading order. */
  lines: RecognizedLine[];
}
