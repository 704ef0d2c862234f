import { pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { createUserIdColumn } from "../../account/users.schema";

/** A user's latest refresh token for each client id. Revoking it ends the whole authorization. */
export const appleTokens = pgTable(
  "apple_tokens",
  {
    userId: createUserIdColumn(),
    clientId: text().notNull(),
    encryptedToken: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.clientId] })],
);
