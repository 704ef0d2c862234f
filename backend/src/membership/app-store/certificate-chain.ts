import { type KeyObject, X509Certificate } from "node:crypto";
import { assertReceipt } from "../receipt-checks";

export const APP_STORE_TRUST = Symbol("AppStoreTrust");

export interface AppStoreTrust {
  isTrustedRoot(sha256Fingerprint: string): Promise<boolean>;
}

/** The SHA-256 fingerprint of "Apple Root CA - G3". */
const APPLE_ROOT_FINGERPRINT =
  "63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79";

export const appleRootTrust: AppStoreTrust = {
  isTrustedRoot: async (sha256Fingerprint) => sha256Fingerprint === APPLE_ROOT_FINGERPRINT,
};

// Apple's root also certifies developers' keys. These extensions mark the App Store's own.
export const RECEIPT_SIGNER_OID = "1.2.840.113635.100.6.11.1";
export const INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";

export interface SigningKey {
  publicKey: KeyObject;
  /** The period in which every certificate of the chain is valid, in epoch milliseconds. */
  validFrom: number;
  validTo: number;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

async function hasExtension(certificate: X509Certificate, oid: string): Promise<boolean> {
  // Node does not expose arbitrary extensions. The parser loads on demand, as it is slow to load.
  const x509 = await import("@peculiar/x509");
  return new x509.X509Certificate(certificate.toString()).getExtension(oid) !== null;
}

/** Validates the `x5c` header of an App Store JWS. */
export async function verifyCertificateChain(
  x5c: string[],
  trust: AppStoreTrust,
): Promise<SigningKey> {
  assertReceipt(x5c.length === 3, "x5c must have three certificates.");
  const chain = x5c.map((encoded) => new X509Certificate(Buffer.from(encoded, "base64")));
  const [leaf, intermediate, root] = chain;
  assertReceipt(await trust.isTrustedRoot(root.fingerprint256), "x5c ends in an untrusted root.");
  assertReceipt(
    isIssuedBy(leaf, intermediate) && isIssuedBy(intermediate, root),
    "A certificate of x5c is not issued by the next.",
  );
  assertReceipt(
    (await hasExtension(leaf, RECEIPT_SIGNER_OID)) &&
      (await hasExtension(intermediate, INTERMEDIATE_OID)),
    "x5c lacks the App Store's certificate extensions.",
  );
  return {
    publicKey: leaf.publicKey,
    validFrom: Math.max(...chain.map(({ validFrom }) => Date.parse(validFrom))),
    validTo: Math.min(...chain.map(({ validTo }) => Date.parse(validTo))),
  };
}
