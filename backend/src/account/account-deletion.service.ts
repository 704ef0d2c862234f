import { Injectable, type OnModuleInit } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { AppleTokenService } from "../auth/apple/apple-token.service";
import { SessionService } from "../auth/session.service";
import { DatabaseService } from "../database/database.service";
import { JobsService } from "../jobs/jobs.service";
import { StoredObjectsService } from "../media/stored-objects.service";
import { users } from "./users.schema";

const ERASE_USER_QUEUE = "erase-user";

@Injectable()
export class AccountDeletionService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly sessionService: SessionService,
    private readonly appleTokenService: AppleTokenService,
    private readonly jobsService: JobsService,
    private readonly storedObjectsService: StoredObjectsService,
  ) {}

  onModuleInit(): void {
    this.jobsService.registerHandler<{ userId: string }>(ERASE_USER_QUEUE, ({ userId }) =>
      this.eraseUser(userId),
    );
  }

  /** Ends every session now. Clearing `authId` makes the next sign-in create a new account. */
  deleteAccount(userId: string): Promise<void> {
    return this.database.db.transaction(async (transaction) => {
      await transaction.update(users).set({ authId: null }).where(eq(users.id, userId));
      await this.sessionService.revokeDeletedAccountSessions(userId, transaction);
      await this.appleTokenService.enqueueRevocations(userId, transaction);
      await this.jobsService.enqueueJob(ERASE_USER_QUEUE, { userId }, { transaction });
    });
  }

  private async eraseUser(userId: string): Promise<void> {
    // Every table of user data references `users` with a cascading delete.
    await this.database.db.delete(users).where(eq(users.id, userId));
    await this.storedObjectsService.deleteUserObjects(userId);
  }
}
