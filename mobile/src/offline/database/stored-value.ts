import { eq } from "drizzle-orm";
import type { Database } from "./local-database";
import { storedValues } from "./stored-values.schema";

/** One named JSON value in a scope's database. It does not sync. */
export class StoredValue<Value extends NonNullable<unknown>> {
  constructor(private readonly name: string) {}

  async readValue(db: Database): Promise<Value | undefined> {
    const row = await db.select().from(storedValues).where(eq(storedValues.name, this.name)).get();
    return row?.value as Value | undefined;
  }

  async writeValue(db: Database, value: Value): Promise<void> {
    await db
      .insert(storedValues)
      .values({ name: this.name, value })
      .onConflictDoUpdate({ target: storedValues.name, set: { value } });
  }

  async deleteValue(db: Database): Promise<void> {
    await db.delete(storedValues).where(eq(storedValues.name, this.name));
  }
}
