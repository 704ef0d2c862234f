import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import type { CryptoService } from "./storage-services";

export const expoCryptoService: CryptoService = {
  createUuid: randomUUID,
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => digest(CryptoDigestAlgorithm.SHA256, bytes),
};
