import { SIGN_IN_CODE_LENGTH } from "@dogear/contract";

/** Reads the code from typed digits or from a whole pasted text message. */
export function extractCode(text: string): string {
  const digitGroups: string[] = text.normalize("NFKC").match(/\d+/g) ?? [];
  const completeCode = digitGroups.find((digits) => digits.length === SIGN_IN_CODE_LENGTH);
  return completeCode ?? digitGroups.join("").slice(-SIGN_IN_CODE_LENGTH);
}
