import { deriveRecordId, MAX_RECORD_LENGTH, sortPages } from "@dogear/contract";
import { outbox } from "@dogear/mobile/src/offline/sync/outbox.schema";
import { eq } from "drizzle-orm";
import { createNetworkError, reliableTransport } from "../support/simulated-phone";
import { setUpSimulatedPhones } from "../support/simulated-phones";
import { setUpTestServer } from "../support/test-server";
import { runSimulation } from "./simulation/run-simulation";
import { backUpRecords, createApiUser, DAY_MS, HOUR_MS, YEAR_MS } from "./sync-api";

const server = setUpTestServer();
const startPhone = setUpSimulatedPhones(server);
let user, phoneA, phoneB, mistakeId;

beforeEach(async () => {
  user = await createApiUser(server);
  phoneA = await startPhone(user);
  mistakeId = await phoneA.records.createRecord("mistake", { subject: "math" });
  await phoneA.runSync();
  phoneB = await startPhone(user);
});

const typeNote = (phone, myNote) => phone.records.updateRecord("mistake", mistakeId, { myNote });
const readNote = async (phone) => (await phone.records.getRecord("mistake", mistakeId)).myNote;
const listEarlierTexts = async (phone) =>
  (await phone.records.listRecords("text_version")).map(({ text }) => text);

function advanceTime(durationMs) {
  server.clock.advanceTime(durationMs);
  phoneA.clockErrorMs += durationMs;
  phoneB.clockErrorMs += durationMs;
}

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.reconnectAndSync();
}

function disconnectPhones() {
  phoneA.setOnline(false);
  phoneB.setOnline(false);
}

/** `earlierPhone` types "earlier" offline, and `laterPhone` types "later" an hour afterwards. */
async function typeConflictingNotes(earlierPhone, laterPhone) {
  disconnectPhones();
  await typeNote(earlierPhone, "earlier");
  advanceTime(HOUR_MS);
  await typeNote(laterPhone, "later");
  advanceTime(HOUR_MS);
}

describe("edits", () => {
  test("an edit uploaded after another phone's sync still reaches that phone", async () => {
    phoneA.setOnline(false);
    await typeNote(phoneA, "at 09:00");
    advanceTime(HOUR_MS);
    await phoneB.records.createRecord("favorite", { questionId: "q1" });
    await phoneB.runSync();
    advanceTime(HOUR_MS);
    await syncInOrder(phoneA, phoneB);
    expect(await readNote(phoneB)).toBe("at 09:00");
  });

  test("work done in airplane mode survives a restart and uploads on reconnect", async () => {
    phoneA.setOnline(false);
    await typeNote(phoneA, "offline");
    await phoneA.restartApp();
    expect(await readNote(phoneA)).toBe("offline");
    await phoneA.reconnectAndSync();
    expect(await user.pullChanges()).toMatchObject([{ data: { myNote: "offline" } }]);
  });

  test.each(["first", "last"])(
    "a conflict keeps both texts when its winner syncs %s",
    async (order) => {
      await typeConflictingNotes(phoneA, phoneB);
      await syncInOrder(order === "first" ? phoneB : phoneA, phoneB, phoneA);
      expect(await readNote(phoneA)).toBe("later");
      expect(await listEarlierTexts(phoneA)).toEqual(["earlier"]);
    },
  );

  test("saving an open editor keeps the text that arrived meanwhile", async () => {
    await typeNote(phoneB, "from B");
    await syncInOrder(phoneB, phoneA);
    await phoneA.records.updateRecord("mistake", mistakeId, { myNote: "from A" }, { myNote: "" });
    expect(await listEarlierTexts(phoneA)).toEqual(["from B"]);
  });

  test("typing on after a lost reply is not a conflict", async () => {
    phoneA.transport = async (sendRequest, { method }) => {
      const response = await sendRequest();
      if (method === "post") throw createNetworkError();
      return response;
    };
    await typeNote(phoneA, "carry");
    await phoneA.runSync();
    await typeNote(phoneA, "carry the one");
    phoneA.transport = reliableTransport;
    await syncInOrder(phoneA, phoneB);
    expect(await readNote(phoneB)).toBe("carry the one");
    expect(await listEarlierTexts(phoneB)).toEqual([]);
  });

  test("a record that the server refuses stays on the phone and blocks nothing", async () => {
    phoneA.setOnline(false);
    await typeNote(phoneA, "refused");
    await phoneA.scope.db.update(outbox).set({ data: {} }).where(eq(outbox.id, mistakeId));
    await phoneA.records.createRecord("favorite", { questionId: "q1" });
    await syncInOrder(phoneA, phoneB);
    expect(await phoneB.records.countRecords("favorite")).toBe(1);
    expect(await readNote(phoneA)).toBe("refused");
  });

  test("a record too large for a request blocks nothing", async () => {
    await typeNote(phoneA, "x".repeat(10 * MAX_RECORD_LENGTH));
    await phoneA.records.createRecord("favorite", { questionId: "q1" });
    await syncInOrder(phoneA, phoneB);
    expect(await phoneB.records.countRecords("favorite")).toBe(1);
  });

  test("one question favorited on two offline phones is one favorite", async () => {
    disconnectPhones();
    for (const { records } of [phoneA, phoneB]) {
      await records.createRecord(
        "favorite",
        { questionId: "q1" },
        deriveRecordId("favorite", "q1"),
      );
    }
    await syncInOrder(phoneA, phoneB);
    expect(await phoneB.records.countRecords("favorite")).toBe(1);
  });

  test("a restored backup gets back the edits and deletions made since", async () => {
    const favoriteId = await phoneA.records.createRecord("favorite", { questionId: "q1" });
    await phoneA.runSync();
    const restoreBackup = await backUpRecords(server);
    await typeNote(phoneA, "after the backup");
    await phoneA.records.deleteRecords("favorite", [favoriteId]);
    await phoneA.runSync();
    await restoreBackup();
    await syncInOrder(phoneB, phoneA, phoneB);
    expect(await readNote(phoneB)).toBe("after the backup");
    expect(await phoneB.records.countRecords("favorite")).toBe(0);
  });
});

describe("a wrong clock", () => {
  test("a year ahead does not beat the next edit", async () => {
    phoneA.clockErrorMs += YEAR_MS;
    await typeNote(phoneA, "wrong clock");
    await syncInOrder(phoneA, phoneB);
    await typeNote(phoneB, "next");
    await syncInOrder(phoneB, phoneA);
    expect(await readNote(phoneA)).toBe("next");
  });

  test("a year ahead does not win a conflict for an earlier edit", async () => {
    phoneA.clockErrorMs += YEAR_MS;
    await typeConflictingNotes(phoneA, phoneB);
    await syncInOrder(phoneB, phoneA);
    expect(await readNote(phoneA)).toBe("later");
  });

  test("a year ahead does not keep its record at the top of a list", async () => {
    phoneA.clockErrorMs += YEAR_MS;
    await phoneA.records.createRecord("search", { ocrText: "first" });
    await syncInOrder(phoneA, phoneB);
    advanceTime(HOUR_MS);
    await phoneB.records.createRecord("search", { ocrText: "second" });
    expect(await phoneB.records.listRecords("search")).toMatchObject([
      { ocrText: "second" },
      { ocrText: "first" },
    ]);
  });

  test("a year behind does not lose a conflict for a later edit", async () => {
    phoneB.clockErrorMs -= YEAR_MS;
    await typeConflictingNotes(phoneA, phoneB);
    await syncInOrder(phoneB, phoneA);
    expect(await readNote(phoneA)).toBe("later");
  });
});

describe("a document", () => {
  let documentId, pageIds;
  const addPage = (phone, order) => phone.records.createRecord("page", { documentId, order });

  beforeEach(async () => {
    documentId = await phoneA.records.createRecord("document", { kind: "notes", title: "Cells" });
    pageIds = [await addPage(phoneA, 0), await addPage(phoneA, 1)];
    await syncInOrder(phoneA, phoneB);
    disconnectPhones();
  });

  test("stays deleted when a phone that was reading it returns months later", async () => {
    await phoneA.records.deleteRecords("document", [documentId]);
    await phoneA.reconnectAndSync();
    advanceTime(200 * DAY_MS);
    await phoneB.records.createRecord("reading_position", { documentId, pageId: pageIds[1] });
    await syncInOrder(phoneB, phoneA);
    expect(await phoneA.records.countRecords("document")).toBe(0);
    expect(await phoneB.records.countRecords("document")).toBe(0);
  });

  test("deleted on one phone is recovered with the page that another added", async () => {
    const addedPageId = await addPage(phoneB, 2);
    await phoneA.records.deleteRecords("document", [documentId]);
    await syncInOrder(phoneB, phoneA);
    const [document] = await phoneA.records.listRecords("document");
    expect(document).toMatchObject({ title: "Cells", recoveryReason: "deleted" });
    expect(await phoneA.records.listRecords("page")).toMatchObject([
      { id: addedPageId, documentId: document.id },
    ]);
  });

  test("is not recovered when its deletion spans several requests", async () => {
    for (let order = 2; order < 300; order += 1) await addPage(phoneA, order);
    await phoneA.reconnectAndSync();
    await phoneA.records.deleteRecords("document", [documentId]);
    await phoneA.runSync();
    expect(await phoneA.records.countRecords("document")).toBe(0);
  });

  test("reordered on one phone ends with the page that another added", async () => {
    const addedPageId = await addPage(phoneB, 2);
    await phoneA.records.updateRecord("document", documentId, { pageOrder: pageIds.toReversed() });
    await syncInOrder(phoneA, phoneB);
    const { pageOrder } = await phoneB.records.getRecord("document", documentId);
    const pages = sortPages(await phoneB.records.listChildRecords("page", documentId), pageOrder);
    expect(pages.map(({ id }) => id)).toEqual([pageIds[1], pageIds[0], addedPageId]);
  });
});

test.each([1, 2, 3])(
  "three phones with faults converge and lose nothing (seed %i)",
  async (seed) => {
    expect((await runSimulation(server, seed)).violations).toEqual([]);
  },
);
