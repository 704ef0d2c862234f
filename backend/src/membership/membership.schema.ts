import type { Membership, MembershipState, PaidPlan, PaymentSource } from "@dogear/contract";
import { sql } from "drizzle-orm";
import {
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
} from "drizzle-orm/pg-core";
import { createUserIdColumn } from "../account/users.schema";
import type { MembershipEvent } from "./membership-event";

export const membershipEvents = pgTable(
  "membership_events",
  {
    userId: createUserIdColumn(),
    key: text().notNull(),
    event: jsonb().$type<MembershipEvent>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** The result of replaying a user's events. `state` ignores the time since the latest event. */
export const memberships = pgTable("memberships", {
  userId: createUserIdColumn().primaryKey(),
  state: text().$type<MembershipState>().notNull(),
  plan: text().$type<Membership["plan"]>(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
  source: text().$type<Membership["source"]>(),
  originalTxId: text(),
  willRenew: boolean().notNull(),
  hasRestorableTime: boolean().notNull(),
});

export const orders = pgTable(
  "orders",
  {
    id: text().primaryKey(),
    userId: createUserIdColumn(),
    plan: text().$type<PaidPlan>().notNull(),
    source: text().$type<PaymentSource>().notNull(),
    priceFen: integer().notNull(),
    status: text().$type<"pending" | "paid" | "canceled">().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    uniqueIndex("orders_pending_user_index")
      .on(table.userId)
      .where(sql`status = 'pending'`),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
