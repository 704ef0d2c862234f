import {
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { createUserIdColumn } from "../account/users.schema";

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The random ids of the sessions that an account's deletion ended, without a link to the user. */
export const deletedAccountSessions = pgTable("deleted_account_sessions", {
  id: uuid().primaryKey(),
});

/** One row for each code sent in the last 24 hours. The SMS limits count these rows. */
export const phoneCodes = pgTable(
  "phone_codes",
  {
    id: bigserial({ mode: "number" }).primaryKey(),
    phoneHash: text().notNull(),
    deviceHash: text().notNull(),
    addressHash: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    isUsed: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.phoneHash),
    index().on(table.deviceHash),
    index().on(table.addressHash),
    index().on(table.createdAt),
  ],
);

/** The nonces of accepted identity tokens, kept until those tokens expire. */
export const usedNonces = pgTable("used_nonces", {
  nonceHash: text().primaryKey(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
