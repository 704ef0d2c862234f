import {
  INTERMEDIATE_OID,
  RECEIPT_SIGNER_OID,
} from "@dogear/backend/membership/app-store/certificate-chain";
import { type webcrypto, X509Certificate } from "node:crypto";

const DER_NULL = new Uint8Array([0x05, 0x00]);

export interface CertifiedKey {
  name: string;
  privateKey: webcrypto.CryptoKey;
  certificate: X509Certificate;
}

/** The signer, its intermediate and the root, in the order of an `x5c` header. */
export type CertificateChain = [CertifiedKey, CertifiedKey, CertifiedKey];

interface CertificateOptions {
  name: string;
  isAuthority: boolean;
  /** Absent for a self-signed certificate. */
  issuer?: CertifiedKey;
  markerOid?: string;
}

export async function createCertifiedKey(options: CertificateOptions): Promise<CertifiedKey> {
  const { name, isAuthority, issuer, markerOid } = options;
  const x509 = await import("@peculiar/x509");
  const algorithm = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
  const { publicKey, privateKey } = await crypto.subtle.generateKey(algorithm, false, ["sign"]);
  const certificate = await x509.X509CertificateGenerator.create(
    {
      subject: name,
      issuer: issuer?.name ?? name,
      notBefore: new Date("2020-01-01"),
      notAfter: new Date("2200-01-01"),
      signingAlgorithm: algorithm,
      publicKey,
      signingKey: issuer?.privateKey ?? privateKey,
      extensions: [
        new x509.BasicConstraintsExtension(isAuthority),
        ...(markerOid ? [new x509.Extension(markerOid, false, DER_NULL)] : []),
      ],
    },
    crypto,
  );
  return { name, privateKey, certificate: new X509Certificate(certificate.toString("pem")) };
}

/** Creates a chain with the structure of the App Store's, under a new root. */
export async function createCertificateChain(): Promise<CertificateChain> {
  const root = await createCertifiedKey({ name: "CN=Dogear Test Root", isAuthority: true });
  const intermediate = await createCertifiedKey({
    name: "CN=Dogear Test Intermediate",
    isAuthority: true,
    issuer: root,
    markerOid: INTERMEDIATE_OID,
  });
  const signer = await createCertifiedKey({
    name: "CN=Dogear Test Store",
    isAuthority: false,
    issuer: intermediate,
    markerOid: RECEIPT_SIGNER_OID,
  });
  return [signer, intermediate, root];
}
