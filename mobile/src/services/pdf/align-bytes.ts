/** Returns `bytes` at the start of their buffer, for parsers that ignore a view's offset. */
export function alignBytes(bytes: Uint8Array): Uint8Array {
  return bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes);
}
