import type { Font, Subset } from "@pdf-lib/fontkit";
import { mergeUint8Arrays } from "../pdf-lib";

const LONG_OFFSETS_VERSION = 1;

/**
 * Creates a subset whose `loca` table has 32-bit offsets. For a small subset fontkit would choose
 * halved 16-bit offsets, which corrupt every glyph after the first one of odd length.
 */
export function createFontSubset(font: Font): Subset {
  let locaTable: object | undefined;
  return Object.defineProperty(font.createSubset(), "loca", {
    get: () => locaTable,
    set: (table: object) => {
      locaTable = { ...table, version: LONG_OFFSETS_VERSION };
    },
  });
}

export function encodeFontSubset(subset: Subset): Promise<Uint8Array> {
  return new Promise((resolve) => {
    const chunks: Uint8Array[] = [];
    subset
      .encodeStream()
      .on("data", (chunk) => chunks.push(chunk))
      .on("end", () => resolve(mergeUint8Arrays(chunks)));
  });
}
