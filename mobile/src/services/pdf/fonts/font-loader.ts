import fontkit, { type Font } from "@pdf-lib/fontkit";
import { alignBytes } from "../align-bytes";

export type FontName = "latin" | "latinBold" | "cjk" | "thai";
export type FontLoader = (name: FontName) => Promise<Font>;

export function parseFont(bytes: Uint8Array): Font {
  // fontkit wraps an ArrayBuffer, but would copy a Uint8Array one byte at a time.
  return fontkit.create(alignBytes(bytes).buffer as unknown as Uint8Array);
}
