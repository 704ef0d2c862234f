import {
  IDENTITY_PROVIDERS,
  type IdentityProvider,
  type OAuthSignInRequest,
} from "@dogear/contract";
import { Inject, Injectable } from "@nestjs/common";
import { lt } from "drizzle-orm";
import { errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { createHash } from "node:crypto";
import { ApiError } from "../../common/api-error";
import { Clock } from "../../common/clock";
import { DatabaseService } from "../../database/database.service";
import { usedNonces } from "../auth.schema";
import { AuthSettings } from "../auth.settings";
import { IDENTITY_ISSUERS, type IdentityIssuer, type IdentityIssuers } from "./identity-issuers";

interface IdentityClaims {
  sub: string;
  aud: string;
  exp: number;
  nonce: string;
}

interface Identity {
  subject: string;
  clientId: string;
}

/** Distinguishes an issuer that is unreachable from a token that names an unknown key. */
function createKeyResolver(issuer: IdentityIssuer): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await issuer.getKey(header, token);
    } catch (cause) {
      if (cause instanceof errors.JWKSNoMatchingKey) throw cause;
      if (cause instanceof errors.JWKSMultipleMatchingKeys) throw cause;
      throw new ApiError("SIGN_IN_UNAVAILABLE", "The issuer's keys did not load.", {}, { cause });
    }
  };
}

@Injectable()
export class IdentityTokenService {
  constructor(
    @Inject(IDENTITY_ISSUERS) private readonly issuers: IdentityIssuers,
    private readonly database: DatabaseService,
    private readonly settings: AuthSettings,
    private readonly clock: Clock,
  ) {}

  listProviders(): IdentityProvider[] {
    return IDENTITY_PROVIDERS.filter((provider) => this.listClientIds(provider).length > 0);
  }

  /** Consumes the token and returns its subject and audience. */
  async verifyToken({ provider, identityToken, nonce }: OAuthSignInRequest): Promise<Identity> {
    if (!this.listProviders().includes(provider))
      throw new ApiError("SIGN_IN_UNAVAILABLE", `No client id is configured for ${provider}.`);
    const claims = await this.readClaims(provider, identityToken);
    if (claims.nonce !== createHash("sha256").update(nonce).digest("hex"))
      throw new ApiError("INVALID_IDENTITY_TOKEN", "nonce does not match identityToken.");
    await this.consumeNonce(claims);
    return { subject: claims.sub, clientId: claims.aud };
  }

  private listClientIds(provider: IdentityProvider): string[] {
    const { APPLE_CLIENT_IDS, GOOGLE_CLIENT_IDS } = this.settings;
    const clientIds = provider === "apple" ? APPLE_CLIENT_IDS : GOOGLE_CLIENT_IDS;
    return clientIds?.match(/[^,\s]+/g) ?? [];
  }

  private async readClaims(provider: IdentityProvider, token: string): Promise<IdentityClaims> {
    const issuer = this.issuers[provider];
    try {
      const { payload } = await jwtVerify<IdentityClaims>(token, createKeyResolver(issuer), {
        algorithms: ["RS256"],
        issuer: issuer.names,
        audience: this.listClientIds(provider),
        requiredClaims: ["sub", "exp", "nonce"],
        currentDate: this.clock.now(),
      });
      return payload;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError("INVALID_IDENTITY_TOKEN", `identityToken is invalid: ${error.message}.`);
    }
  }

  private async consumeNonce({ nonce, exp }: IdentityClaims): Promise<void> {
    const { db } = this.database;
    await db.delete(usedNonces).where(lt(usedNonces.expiresAt, this.clock.now()));
    const { rowCount } = await db
      .insert(usedNonces)
      .values({ nonceHash: nonce, expiresAt: new Date(exp * 1_000) })
      .onConflictDoNothing();
    if (rowCount === 0)
      throw new ApiError("INVALID_IDENTITY_TOKEN", "identityToken was already used.");
  }
}
