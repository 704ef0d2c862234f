import moment from "moment";
import { type KeyObject, sign, verify } from "node:crypto";

export type AlipayParameters = Record<string, string>;

/** Alipay's timestamps are in Beijing time and name no offset. */
const BEIJING_UTC_OFFSET = "+08:00";

function encodeSignedContent(parameters: AlipayParameters): Buffer {
  const names = Object.keys(parameters).sort();
  return Buffer.from(names.map((name) => `${name}=${parameters[name]}`).join("&"));
}

/** RSA2 is SHA256withRSA over the sorted, unescaped parameters. */
export function signParameters(parameters: AlipayParameters, privateKey: KeyObject): string {
  return sign("sha256", encodeSignedContent(parameters), privateKey).toString("base64");
}

export function hasValidSignature(
  parameters: AlipayParameters,
  signature: string,
  publicKey: KeyObject,
): boolean {
  return verify(
    "sha256",
    encodeSignedContent(parameters),
    publicKey,
    Buffer.from(signature, "base64"),
  );
}

export function formatTimestamp(time: number): string {
  return moment(time).utcOffset(BEIJING_UTC_OFFSET).format("YYYY-MM-DD HH:mm:ss");
}

export function parseTimestamp(timestamp: string): number {
  return moment(`${timestamp}${BEIJING_UTC_OFFSET}`, moment.ISO_8601).valueOf();
}

export function formatAmount(priceFen: number): string {
  return (priceFen / 100).toFixed(2);
}
