import { Injectable, Logger, type OnModuleInit } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { users } from "../../account/users.schema";
import { Clock } from "../../common/clock";
import { DatabaseService, type Queryable } from "../../database/database.service";
import { JobsService } from "../../jobs/jobs.service";
import { AppleApiError, AppleApiService } from "./apple-api.service";
import { appleTokens } from "./apple-tokens.schema";
import { TokenCipher } from "./token-cipher";

const EXCHANGE_CODE_QUEUE = "exchange-apple-code";
const REVOKE_TOKEN_QUEUE = "revoke-apple-token";
const CODE_LIFETIME_MS = 5 * 60_000;

export interface AppleGrant {
  clientId: string;
  authorizationCode: string;
}

interface ExchangeJob {
  userId: string;
  clientId: string;
  encryptedCode: string;
  expiresAtMs: number;
}

interface RevocationJob {
  clientId: string;
  encryptedToken: string;
}

/** Keeps the token that an account's deletion must revoke. Only its jobs call Apple. */
@Injectable()
export class AppleTokenService implements OnModuleInit {
  private readonly logger = new Logger(AppleTokenService.name);

  constructor(
    private readonly appleApi: AppleApiService,
    private readonly cipher: TokenCipher,
    private readonly database: DatabaseService,
    private readonly jobsService: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerHandler(EXCHANGE_CODE_QUEUE, (job: ExchangeJob) =>
      this.exchangeCode(job),
    );
    this.jobsService.registerHandler(REVOKE_TOKEN_QUEUE, (job: RevocationJob) =>
      this.revokeToken(job),
    );
  }

  async enqueueExchange(userId: string, grant: AppleGrant, transaction: Queryable): Promise<void> {
    const job: ExchangeJob = {
      userId,
      clientId: grant.clientId,
      encryptedCode: await this.cipher.encryptToken(grant.authorizationCode),
      expiresAtMs: this.clock.now().getTime() + CODE_LIFETIME_MS,
    };
    await this.jobsService.enqueueJob(EXCHANGE_CODE_QUEUE, job, { transaction });
  }

  /** `transaction` must already have cleared the user's `authId`; see `storeToken`. */
  async enqueueRevocations(userId: string, transaction: Queryable): Promise<void> {
    const jobs: RevocationJob[] = await transaction
      .delete(appleTokens)
      .where(eq(appleTokens.userId, userId))
      .returning({ clientId: appleTokens.clientId, encryptedToken: appleTokens.encryptedToken });
    for (const job of jobs)
      await this.jobsService.enqueueJob(REVOKE_TOKEN_QUEUE, job, { transaction });
  }

  private async exchangeCode({
    userId,
    clientId,
    encryptedCode,
    expiresAtMs,
  }: ExchangeJob): Promise<void> {
    if (this.clock.now().getTime() > expiresAtMs)
      return this.logger.error("An Apple authorization code expired before it was exchanged.");
    try {
      const token = await this.appleApi.exchangeCode(
        clientId,
        await this.cipher.decryptToken(encryptedCode),
      );
      await this.storeToken(userId, {
        clientId,
        encryptedToken: await this.cipher.encryptToken(token),
      });
    } catch (error) {
      if (!(error instanceof AppleApiError) || error.code !== "invalid_grant") throw error;
      this.logger.warn({ err: error }, "Apple refused an authorization code. It is not retried.");
    }
  }

  private storeToken(userId: string, token: RevocationJob): Promise<void> {
    return this.database.db.transaction(async (transaction) => {
      // The lock orders this with a deletion: either that finds the row, or this sees the deletion.
      const [user] = await transaction
        .select()
        .from(users)
        .where(eq(users.id, userId))
        .for("share");
      if (!user?.authId)
        return this.jobsService.enqueueJob(REVOKE_TOKEN_QUEUE, token, { transaction });
      await transaction
        .insert(appleTokens)
        .values({ userId, ...token })
        .onConflictDoUpdate({ target: [appleTokens.userId, appleTokens.clientId], set: token });
    });
  }

  private async revokeToken({ clientId, encryptedToken }: RevocationJob): Promise<void> {
    await this.appleApi.revokeToken(clientId, await this.cipher.decryptToken(encryptedToken));
  }
}
