import { createPrivateKey, type KeyObject } from "node:crypto";

/** Parses the base64 content of a `.p8` file. Returns null unless it is a key for ES256. */
export function parseApplePrivateKey(base64Key = ""): KeyObject | null {
  try {
    const key = createPrivateKey({
      key: Buffer.from(base64Key, "base64"),
      format: "der",
      type: "pkcs8",
    });
    return key.asymmetricKeyDetails?.namedCurve === "prime256v1" ? key : null;
  } catch {
    return null;
  }
}
