import type { SignInMethod, SignInResponse } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { randomUUID } from "node:crypto";
import { convertToUser } from "../account/convert-to-user";
import { users } from "../account/users.schema";
import { Clock } from "../common/clock";
import { DatabaseService } from "../database/database.service";
import { MembershipService } from "../membership/membership.service";
import { type AppleGrant, AppleTokenService } from "./apple/apple-token.service";
import { SessionService } from "./session.service";

@Injectable()
export class SignInService {
  constructor(
    private readonly database: DatabaseService,
    private readonly sessionService: SessionService,
    private readonly membershipService: MembershipService,
    private readonly appleTokenService: AppleTokenService,
    private readonly clock: Clock,
  ) {}

  /** Starts a session for a verified `subject`. The first one creates the user and the trial. */
  signInUser(
    method: SignInMethod,
    subject: string,
    appleGrant?: AppleGrant,
  ): Promise<SignInResponse> {
    const authId = `${method}:${subject}`;
    const newUserId = randomUUID();
    const now = this.clock.now();
    return this.database.db.transaction(async (transaction) => {
      // Of several racing first sign-ins, one inserts. The others lock and return its row.
      const [user] = await transaction
        .insert(users)
        .values({ id: newUserId, authId, createdAt: now, trialGrantedAt: now })
        .onConflictDoUpdate({ target: users.authId, set: { authId } })
        .returning();
      const trialGranted = user.id === newUserId;
      if (trialGranted) {
        const trial = { type: "trial", occurredAt: now.getTime() } as const;
        await this.membershipService.recordEvents(user.id, [trial], transaction);
      }
      if (appleGrant)
        await this.appleTokenService.enqueueExchange(user.id, appleGrant, transaction);
      const token = await this.sessionService.createSession(user.id, transaction);
      return { token, user: convertToUser(user), trialGranted };
    });
  }
}
