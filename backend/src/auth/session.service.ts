import { Injectable } from "@nestjs/common";
import { JwtService } from "@nestjs/jwt";
import { eq } from "drizzle-orm";
import { ApiError } from "../common/api-error";
import { Clock } from "../common/clock";
import { DatabaseService, type Queryable } from "../database/database.service";
import { sessions } from "./auth.schema";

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
    const [session] = await this.database.db
      .select({ userId: sessions.userId })
      .from(sessions)
      .where(eq(sessions.id, this.readSessionId(authorization)));
    if (!session) throw new ApiError("UNAUTHENTICATED", "The session is revoked.");
    return session.userId;
  }

  async revokeSession(authorization: string): Promise<void> {
    const sessionId = this.readSessionId(authorization);
    await this.database.db.delete(sessions).where(eq(sessions.id, sessionId));
  }

  async revokeAllSessions(userId: string, transaction: Queryable): Promise<void> {
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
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
