import type { Clock } from "@dogear/backend/common/clock";
import type { Environment } from "@dogear/backend/common/settings";
import { jwtVerify } from "jose";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingMessage } from "node:http";
import { text } from "node:stream/consumers";
import { listenOnLoopback } from "../listen-on-loopback";

const TEAM_ID = "TESTTEAM01";
const KEY_ID = "TESTKEY001";

type Form = Partial<Record<string, string>>;

interface Reply {
  status: number;
  body?: object;
}

interface IssuedToken {
  subject: string;
  refreshToken: string;
  isRevoked: boolean;
}

function createErrorReply(error: string): Reply {
  return { status: 400, body: { error } };
}

/** Serves `/auth/token` and `/auth/revoke` of the Sign in with Apple REST API on loopback. */
export class TestAppleApi {
  /** While false, every request gets a 503. */
  isAvailable = true;
  private readonly keyPair = generateKeyPairSync("ec", { namedCurve: "P-256" });
  private readonly subjectsByCode = new Map<string, string>();
  private readonly tokens: IssuedToken[] = [];

  private readonly server = createServer((request, response) => {
    this.handleRequest(request).then(
      ({ status, body }) =>
        response
          .writeHead(status, { "content-type": "application/json" })
          .end(JSON.stringify(body)),
      () => response.destroy(),
    );
  });

  constructor(
    private readonly clientId: string,
    private readonly clock: Clock,
  ) {}

  getEnvironment(): Environment {
    const privateKey = this.keyPair.privateKey.export({ type: "pkcs8", format: "der" });
    return {
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: privateKey.toString("base64"),
    };
  }

  /** Returns the server's URL. */
  async startServer(): Promise<string> {
    return `http://${await listenOnLoopback(this.server)}`;
  }

  async stopServer(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, "close");
  }

  issueCode(subject: string): string {
    const code = randomUUID();
    this.subjectsByCode.set(code, subject);
    return code;
  }

  findToken(subject: string): IssuedToken | undefined {
    return this.tokens.findLast((token) => token.subject === subject);
  }

  private async handleRequest(request: IncomingMessage): Promise<Reply> {
    const form: Form = Object.fromEntries(new URLSearchParams(await text(request)));
    if (!this.isAvailable) return { status: 503 };
    if (!request.headers["content-type"]?.startsWith("application/x-www-form-urlencoded"))
      return createErrorReply("invalid_request");
    if (!(await this.isValidClient(form))) return createErrorReply("invalid_client");
    if (request.url === "/auth/token") return this.exchangeCode(form);
    return request.url === "/auth/revoke" ? this.revokeToken(form) : { status: 404 };
  }

  private async isValidClient({
    client_id: clientId,
    client_secret: clientSecret = "",
  }: Form): Promise<boolean> {
    const result = await jwtVerify(clientSecret, this.keyPair.publicKey, {
      algorithms: ["ES256"],
      issuer: TEAM_ID,
      audience: "https://appleid.apple.com",
      subject: this.clientId,
      requiredClaims: ["iat", "exp"],
      currentDate: this.clock.now(),
    }).catch(() => null);
    return clientId === this.clientId && result?.protectedHeader.kid === KEY_ID;
  }

  private exchangeCode({ grant_type: grantType, code = "" }: Form): Reply {
    if (grantType !== "authorization_code") return createErrorReply("unsupported_grant_type");
    const subject = this.subjectsByCode.get(code);
    if (!subject) return createErrorReply("invalid_grant");
    this.subjectsByCode.delete(code);
    const refreshToken = randomUUID();
    this.tokens.push({ subject, refreshToken, isRevoked: false });
    const accessToken = { access_token: randomUUID(), token_type: "Bearer", expires_in: 3_600 };
    return { status: 200, body: { ...accessToken, refresh_token: refreshToken } };
  }

  /** As at Apple, an unknown token also gets a 200. */
  private revokeToken({ token, token_type_hint: tokenType }: Form): Reply {
    if (!token || tokenType !== "refresh_token") return createErrorReply("invalid_request");
    const issuedToken = this.tokens.find(({ refreshToken }) => refreshToken === token);
    if (issuedToken) issuedToken.isRevoked = true;
    return { status: 200 };
  }
}
