import { isMemberState, type Membership } from "@dogear/contract";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { users } from "../account/users.schema";
import { Clock } from "../common/clock";
import { DatabaseService, type Queryable } from "../database/database.service";
import { getEventKey, type MembershipEvent } from "./membership-event";
import { membershipEvents, memberships } from "./membership.schema";
import { getStateAt, type MembershipSnapshot, replayEvents } from "./state-machine";

const NO_MEMBERSHIP: Membership = {
  state: "none",
  plan: null,
  expiresAt: null,
  source: null,
  willRenew: false,
  hasRestorableTime: false,
};

function convertToRow(snapshot: MembershipSnapshot) {
  const { state, plan, source, originalTxId, willRenew } = snapshot;
  const expiresAt = new Date(snapshot.expiresAt);
  const hasRestorableTime = snapshot.suspendedCredits.length > 0;
  return { state, plan, source, originalTxId, willRenew, expiresAt, hasRestorableTime };
}

@Injectable()
export class MembershipService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
  ) {}

  /** Inside a transaction, pass it as `db`, so that the call needs no second connection. */
  async isMember(userId: string, db: Queryable = this.database.db): Promise<boolean> {
    const { state } = await this.getMembership(userId, db);
    return isMemberState(state);
  }

  async getMembership(userId: string, db: Queryable = this.database.db): Promise<Membership> {
    const [row] = await db.select().from(memberships).where(eq(memberships.userId, userId));
    if (!row) return NO_MEMBERSHIP;
    const { plan, source, willRenew, hasRestorableTime, expiresAt } = row;
    const now = this.clock.now().getTime();
    const state = getStateAt({ state: row.state, expiresAt: expiresAt.getTime() }, now);
    return {
      state,
      plan,
      expiresAt: expiresAt.toISOString(),
      source,
      willRenew,
      hasRestorableTime,
    };
  }

  async listEvents(userId: string, db: Queryable = this.database.db): Promise<MembershipEvent[]> {
    const rows = await db
      .select()
      .from(membershipEvents)
      .where(eq(membershipEvents.userId, userId));
    return rows.map((row) => row.event);
  }

  /** Returns the events that were not recorded before. Records nothing for a deleted user. */
  async recordEvents(
    userId: string,
    events: MembershipEvent[],
    transaction: Queryable,
  ): Promise<MembershipEvent[]> {
    // The row lock makes concurrent replays for one user run one after another.
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for("no key update");
    if (!user || events.length === 0) return [];

    const insertedRows = await transaction
      .insert(membershipEvents)
      .values(events.map((event) => ({ userId, key: getEventKey(event), event })))
      .onConflictDoNothing()
      .returning();
    const row = convertToRow(replayEvents(await this.listEvents(userId, transaction)));
    await transaction
      .insert(memberships)
      .values({ userId, ...row })
      .onConflictDoUpdate({ target: memberships.userId, set: row });
    return insertedRows.map(({ event }) => event);
  }
}
