import type { IdentityIssuer } from "@dogear/backend/auth/oauth/identity-issuers";
import { Access } from "@dogear/backend/common/caller";
import type { Clock } from "@dogear/backend/common/clock";
import {
  IDENTITY_PROVIDERS,
  type IdentityCredential,
  type IdentityProvider,
} from "@dogear/contract";
import { Body, Controller, HttpCode, Post } from "@nestjs/common";
import { IsIn, IsString, Matches } from "class-validator";
import { generateKeyPair, type GenerateKeyPairResult, type JWTPayload, SignJWT } from "jose";
import { TestAppleApi } from "./test-apple-api";

export const TEST_CLIENT_ID = "app.dogear.dev";
const TOKEN_LIFETIME_SECONDS = 600;

function getIssuerName(provider: IdentityProvider): string {
  return `https://${provider}.dogear.test`;
}

/** Issues identity tokens in place of Apple and Google. */
export class TestIdentityIssuer {
  private keyPair?: Promise<GenerateKeyPairResult>;

  constructor(private readonly clock: Clock) {}

  getIssuer(provider: IdentityProvider): IdentityIssuer {
    return {
      names: [getIssuerName(provider)],
      getKey: async () => (await this.getKeyPair()).publicKey,
    };
  }

  async issueToken(provider: IdentityProvider, claims: JWTPayload): Promise<string> {
    const iat = Math.floor(this.clock.now().getTime() / 1_000);
    const exp = iat + TOKEN_LIFETIME_SECONDS;
    return new SignJWT({ iss: getIssuerName(provider), aud: TEST_CLIENT_ID, iat, exp, ...claims })
      .setProtectedHeader({ alg: "RS256" })
      .sign((await this.getKeyPair()).privateKey);
  }

  /** Generated at first use, since most test servers never need it. */
  getKeyPair(): Promise<GenerateKeyPairResult> {
    return (this.keyPair ??= generateKeyPair("RS256"));
  }
}

class IssueTokenDto {
  @IsIn(IDENTITY_PROVIDERS)
  provider!: IdentityProvider;

  @Matches(/^[\w.-]{1,64}$/)
  subject!: string;

  @IsString()
  nonceHash!: string;
}

@Controller("dev/identity")
export class DevIdentityController {
  constructor(
    private readonly issuer: TestIdentityIssuer,
    private readonly appleApi: TestAppleApi,
  ) {}

  @Post()
  @HttpCode(200)
  @Access("public")
  async issueCredential(
    @Body() { provider, subject, nonceHash }: IssueTokenDto,
  ): Promise<IdentityCredential> {
    return {
      identityToken: await this.issuer.issueToken(provider, { sub: subject, nonce: nonceHash }),
      authorizationCode: provider === "apple" ? this.appleApi.issueCode(subject) : undefined,
    };
  }
}
