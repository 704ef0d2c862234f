import { Inject, Injectable } from "@nestjs/common";
import { SignJWT } from "jose";
import { z } from "zod";
import { Clock } from "../../common/clock";
import { LoggableError } from "../../common/logging/loggable-error";
import { AuthSettings } from "../auth.settings";
import { parseApplePrivateKey } from "./apple-private-key";

export const APPLE_ORIGIN = "https://appleid.apple.com";
export const APPLE_API_URL = Symbol("AppleApiUrl");

/** Shorter than the 30 seconds that a job gets at shutdown. */
const REQUEST_TIMEOUT_MS = 10_000;
const CLIENT_SECRET_LIFETIME_SECONDS = 600;

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string().regex(/^[a-z_]{1,32}$/) });

export class AppleApiError extends LoggableError {
  constructor(
    status: number,
    readonly code: string | undefined,
  ) {
    super(`Apple responded with status ${status}.`);
  }
}

/** A client of the Sign in with Apple REST API. */
@Injectable()
export class AppleApiService {
  constructor(
    @Inject(APPLE_API_URL) private readonly apiUrl: string,
    private readonly settings: AuthSettings,
    private readonly clock: Clock,
  ) {}

  /** Returns the refresh token. A native sign-in has no `redirect_uri` to repeat. */
  async exchangeCode(clientId: string, code: string): Promise<string> {
    const fields = { grant_type: "authorization_code", code };
    return tokenResponseSchema.parse(await this.postForm("/auth/token", clientId, fields))
      .refresh_token;
  }

  /** Apple also accepts a token that is already revoked, so a repeat is safe. */
  async revokeToken(clientId: string, token: string): Promise<void> {
    await this.postForm("/auth/revoke", clientId, { token, token_type_hint: "refresh_token" });
  }

  private async postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<unknown> {
    const clientSecret = await this.createClientSecret(clientId);
    const response = await fetch(this.apiUrl + path, {
      method: "POST",
      body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
      redirect: "error",
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    // A revocation has no body, and an outage's may be HTML.
    const body: unknown = await response.json().catch(() => null);
    if (response.ok) return body;
    throw new AppleApiError(response.status, errorResponseSchema.safeParse(body).data?.error);
  }

  private createClientSecret(clientId: string): Promise<string> {
    const { APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = this.settings;
    const privateKey = parseApplePrivateKey(APPLE_PRIVATE_KEY);
    if (!privateKey) throw new LoggableError("APPLE_PRIVATE_KEY is not set.");
    const iat = Math.floor(this.clock.now().getTime() / 1_000);
    const exp = iat + CLIENT_SECRET_LIFETIME_SECONDS;
    return new SignJWT({ iss: APPLE_TEAM_ID, sub: clientId, aud: APPLE_ORIGIN, iat, exp })
      .setProtectedHeader({ alg: "ES256", kid: APPLE_KEY_ID })
      .sign(privateKey);
  }
}
