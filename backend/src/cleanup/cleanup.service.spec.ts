import { TRIAL_DAYS } from "@dogear/contract";
import { days, hours } from "@nestjs/throttler";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { signInUser } from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";
import { GUEST_KEY_PREFIX } from "../common/caller";
import { DatabaseService } from "../database/database.service";
import { aiAllowances } from "../model-server/ai-allowances.schema";
import { AiLimitService } from "../model-server/ai-limit.service";
import { AllowanceService } from "../search/allowance/allowance.service";
import { searchAllowances } from "../search/allowance/search-allowances.schema";
import { CleanupService } from "./cleanup.service";

const server = setUpTestServer();

function createGuest() {
  return { key: GUEST_KEY_PREFIX + randomUUID(), userId: null, timeZone: "Asia/Tokyo" };
}

function countSearch(caller) {
  const request = { caller, photo: Buffer.alloc(0) };
  return server.app.get(AllowanceService).runCountedSearch(request, async () => ({}));
}

function countAiCall(caller) {
  return server.app.get(AiLimitService).countCall(caller);
}

function runCleanupAfter(durationMs: number) {
  server.clock.advanceTime(durationMs);
  return server.app.get(CleanupService).deleteExpiredData();
}

describe.each([
  ["search", searchAllowances, countSearch],
  ["AI", aiAllowances, countAiCall],
])("the cleanup of the %s limit", (_name, table, countRequest) => {
  async function findRow({ key }) {
    const { db } = server.app.get(DatabaseService);
    const [row] = await db.select().from(table).where(eq(table.callerKey, key));
    return row;
  }

  test("deletes a guest's row a week after its day ends", async () => {
    const guest = createGuest();
    await countRequest(guest);
    await runCleanupAfter(days(6));
    expect(await findRow(guest)).toBeDefined();
    await runCleanupAfter(days(2) + hours(1));
    expect(await findRow(guest)).toBeUndefined();
  });

  test("keeps a user's row", async () => {
    const { user } = await signInUser(server);
    const caller = { key: `user:${user.id}`, userId: user.id, timeZone: "UTC" };
    server.clock.advanceTime(days(TRIAL_DAYS));
    await countRequest(caller);
    await runCleanupAfter(days(30));
    expect(await findRow(caller)).toBeDefined();
  });

  test("does not let a change of time zone shorten a guest's next day", async () => {
    const guest = createGuest();
    await countRequest(guest);
    const firstDayEnd = (await findRow(guest)).endsAt.getTime();
    // One hour after midnight in Tokyo, it is one hour before midnight in Bangkok.
    await runCleanupAfter(firstDayEnd + hours(1) - server.clock.now().getTime());
    await countRequest({ ...guest, timeZone: "Asia/Bangkok" });
    expect((await findRow(guest)).endsAt.getTime() - firstDayEnd).toBe(hours(26));
  });
});
