import { Injectable } from "@nestjs/common";
import { JwtService } from "@nestjs/jwt";
import { eq } from "drizzle-orm";
import { ApiError } from "../common/api-error";
import { Clock } from "../common/clock";
import { DatabaseService, type Queryable } from "../database/database.service";
import { deletedAccountSessions, sessions } from "./auth.schema";

interface SessionClaims {
  sid: string;
}

/** A token is a signed session id. It is valid for as long as the session's row exists. */
@Injectable()
export class SessionService {
  constructor(
    private readonly database: DatabaseService,
    private readonly jwtService: JwtService,
    private readonly clock: Clock,
  ) {}

  /** Returns the token of the new session. */
  async createSession(userId: string, transaction: Queryable): Promise<string> {
    const [session] = await transaction
      .insert(sessions)
      .values({ userId, createdAt: this.clock.now() })
      .returning();
    return this.jwtService.sign({ sid: session.id } satisfies SessionClaims);
  }

  /** `authorization` is the value of the Authorization header. */
  async getUserId(authorization: string): Promise<string> {
    const sessionId = this.readSessionId(authorization);
    const [session] = await this.database.db
      .select({ userId: sessions.userId })
      .from(sessions)
      .where(eq(sessions.id, sessionId));
    if (session) return session.userId;

    // A phone erases its copy on ACCOUNT_DELETED, so the code requires a record of the deletion.
    // The user's absence is no proof: a restored backup also lacks the newer users.
    const isMatch = eq(deletedAccountSessions.id, sessionId);
    if (await this.database.db.$count(deletedAccountSessions, isMatch))
      throw new ApiError("ACCOUNT_DELETED", "The account is deleted.");
    throw new ApiError("UNAUTHENTICATED", "The session is revoked.");
  }

  async revokeSession(authorization: string): Promise<void> {
    const sessionId = this.readSessionId(authorization);
    await this.database.db.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async revokeDeletedAccountSessions(userId: string, transaction: Queryable): Promise<void> {
    const rows = await transaction
      .delete(sessions)
      .where(eq(sessions.userId, userId))
      .returning({ id: sessions.id });
    if (rows.length > 0) await transaction.insert(deletedAccountSessions).values(rows);
  }

  private readSessionId(authorization: string): string {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? "";
    try {
      return this.jwtService.verify<SessionClaims>(token).sid;
    } catch {
      throw new ApiError("UNAUTHENTICATED", "Authorization is not a valid bearer token.");
    }
  }
}
