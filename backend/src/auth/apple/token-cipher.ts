import { Injectable } from "@nestjs/common";
import { compactDecrypt, CompactEncrypt } from "jose";
import { hkdfSync } from "node:crypto";
import { AuthSettings } from "../auth.settings";

/** Encrypts the tokens in tables and jobs, so that the database and its backups reveal none. */
@Injectable()
export class TokenCipher {
  private readonly key: Uint8Array;

  constructor({ AUTH_SECRET }: AuthSettings) {
    this.key = new Uint8Array(hkdfSync("sha256", AUTH_SECRET, "", "apple-tokens", 32));
  }

  encryptToken(token: string): Promise<string> {
    return new CompactEncrypt(new TextEncoder().encode(token))
      .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
      .encrypt(this.key);
  }

  async decryptToken(encryptedToken: string): Promise<string> {
    const { plaintext } = await compactDecrypt(encryptedToken, this.key);
    return new TextDecoder().decode(plaintext);
  }
}
