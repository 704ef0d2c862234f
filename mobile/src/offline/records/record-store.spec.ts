import { and, eq, sql } from "drizzle-orm";
import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { watchQuery } from "../database/watch-query";
import { restoreTextVersion } from "./restore-text-version";
import { mistakeRecords } from "./tables/mistake.schema";

const startPhone = setUpSimulatedPhones();

async function createDocument(records, pageCount) {
  const documentId = await records.createRecord("document", { kind: "notes", title: "Biology" });
  for (let order = 0; order < pageCount; order += 1) {
    const pageId = await records.createRecord("page", { documentId, order });
    await records.createRecord("recognition", { pageId, text: "cell", lang: "en" });
  }
  return documentId;
}

test("a created record has its defaults and survives a restart", async () => {
  const phone = await startPhone();
  const id = await phone.records.createRecord("mistake", { subject: "math", myNote: "进位 😀" });
  await phone.restartApp();
  expect(await phone.records.getRecord("mistake", id)).toMatchObject({
    id,
    myNote: "进位 😀",
    mastered: false,
    tags: [],
  });
});

test("an update changes only the patched fields", async () => {
  const { records } = await startPhone();
  const id = await records.createRecord("mistake", { subject: "math", tags: ["careless"] });
  const updated = await records.updateRecord("mistake", id, { mastered: true });
  expect(updated).toMatchObject({ mastered: true, tags: ["careless"] });
});

test("an update with equal values is not an edit", async () => {
  const { records } = await startPhone();
  const id = await records.createRecord("mistake", { subject: "math" });
  const original = await records.getRecord("mistake", id);
  expect(await records.updateRecord("mistake", id, { subject: "math" })).toEqual(original);
});

test("an edit is stamped later than the version it changes when the clock goes back", async () => {
  const phone = await startPhone();
  const id = await phone.records.createRecord("mistake", { subject: "math" });
  const original = await phone.records.getRecord("mistake", id);
  phone.clockErrorMs = -86_400_000;
  const updated = await phone.records.updateRecord("mistake", id, { mastered: true });
  expect(Date.parse(updated.updatedAt)).toBeGreaterThan(Date.parse(original.updatedAt));
});

test("deleting a document deletes only its own descendants", async () => {
  const { records } = await startPhone();
  await createDocument(records, 1);
  await records.deleteRecords("document", [await createDocument(records, 2)]);
  expect(await records.countRecords("page")).toBe(1);
  expect(await records.countRecords("recognition")).toBe(1);
});

test("restoring a deletion brings back the descendants", async () => {
  const { records } = await startPhone();
  const documentId = await createDocument(records, 2);
  await records.restoreRecords(await records.deleteRecords("document", [documentId]));
  expect(await records.listChildRecords("page", documentId)).toHaveLength(2);
  expect(await records.countRecords("recognition")).toBe(2);
});

test("a failed transaction rolls back its own writes and no concurrent write", async () => {
  const { scope } = await startPhone();
  const transaction = scope.runTransaction(async ({ records }) => {
    await createDocument(records, 2);
    throw new Error("interrupted");
  });
  const concurrentWrite = scope.records.createRecord("mistake", { subject: "math" });
  await expect(transaction).rejects.toThrow("interrupted");
  await concurrentWrite;
  expect(await scope.records.countRecords("page")).toBe(0);
  expect(await scope.records.countRecords("mistake")).toBe(1);
});

test("a save on a full disk fails with its own error code", async () => {
  const { scope } = await startPhone();
  await scope.db.run(sql`pragma max_page_count = 1`);
  const save = scope.records.createRecord("mistake", {
    subject: "math",
    myNote: "x".repeat(50_000),
  });
  await expect(save).rejects.toMatchObject({ code: "DEVICE_STORAGE_FULL" });
});

test("restoring an earlier version swaps it with the current text", async () => {
  const { scope, records } = await startPhone();
  const recordId = await records.createRecord("mistake", { subject: "math", myNote: "current" });
  await records.createRecord("text_version", { recordId, field: "myNote", text: "earlier" });
  const [version] = await records.listRecords("text_version");
  await restoreTextVersion(scope, "mistake", version);
  expect(await records.getRecord("mistake", recordId)).toMatchObject({ myNote: "earlier" });
  expect(await records.listRecords("text_version")).toMatchObject([{ text: "current" }]);
});

describe("a filter on generated columns", () => {
  const where = and(eq(mistakeRecords.mastered, true), eq(mistakeRecords.subject, "physics"));

  test("returns the matching records", async () => {
    const { records } = await startPhone();
    await records.createRecord("mistake", { subject: "physics" });
    const id = await records.createRecord("mistake", { subject: "physics", mastered: true });
    expect(await records.listRecords("mistake", { where })).toMatchObject([{ id }]);
  });

  test("uses an index", async () => {
    const { scope } = await startPhone();
    const plan = await scope.db.all(
      sql`explain query plan select id from ${mistakeRecords} where ${where}`,
    );
    expect(String(plan)).toMatch(/USING (COVERING )?INDEX/);
  });
});

test("a watched query runs again only after a commit to its tables", async () => {
  const phone = await startPhone();
  const counts = [];
  watchQuery(phone.scope.database, [mistakeRecords], {
    runQuery: () => phone.records.countRecords("mistake"),
    onResult: (count) => counts.push(count),
    onError: (error) => counts.push(error),
  });
  await phone.records.createRecord("favorite", { questionId: "q1" });
  await phone.records.createRecord("mistake", { subject: "math" });
  await phone.waitUntilIdle();
  expect(counts).toEqual([0, 1]);
});

test("an app update runs only its new migration and keeps the records", async () => {
  const phone = await startPhone();
  await phone.records.createRecord("mistake", { subject: "math" });
  const { sqlite } = phone.storage;
  sqlite.migrations = [...sqlite.migrations, "create table added as select 7 as value"];
  await phone.restartApp();
  expect(await phone.scope.db.all(sql`select value from added`)).toEqual([[7]]);
  expect(await phone.records.countRecords("mistake")).toBe(1);
});
