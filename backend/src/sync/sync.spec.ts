import { MAX_RECORD_LENGTH } from "@dogear/contract";
import { startDevServer } from "@dogear/dev-server/start-dev-server";
import { randomUUID } from "node:crypto";
import { createUserClient } from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";
import { backUpRecords, createApiUser, createChange, YEAR_MS } from "../../../test/sync/sync-api";

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await createApiUser(server);
});

const getTime = (hour) => new Date(Date.UTC(2024, 0, 1, hour));
const createMistake = (myNote = "", time = getTime(9)) =>
  createChange("mistake", { subject: "math", myNote }, time);
const editMistake = ({ id }, myNote, time) => ({ ...createMistake(myNote, time), id });
const deleteRecord = ({ type, id }, updatedAt = getTime(10)) => ({
  type,
  id,
  updatedAt,
  deleted: true,
});
const createPages = ({ id: documentId }, length) =>
  Array.from({ length }, (_, order) => createChange("page", { documentId, order }, getTime(9)));

async function listLiveRecords(type) {
  const changes = await user.pullChanges();
  return changes.flatMap((change) =>
    change.type === type && !change.deleted ? { id: change.id, ...change.data } : [],
  );
}

describe("a push", () => {
  const createdAt = getTime(8).toISOString();

  test.each(
    Object.entries({
      search: { photoKey: "", ocrText: "2x=4", matchedQuestionIds: ["q1"], createdAt },
      mistake: {
        photoKey: "",
        stemText: "1+1",
        myNote: "",
        subject: "math",
        tags: [],
        mastered: true,
      },
      favorite: { userId: randomUUID(), questionId: "q1", createdAt },
      document: { kind: "ebook", title: "物理", pageCount: 1, bytes: 10 },
      page: { documentId: randomUUID(), order: 0, corners: Array(8).fill(0.5), highlights: [] },
      translation: { sourceLang: "auto", targetLang: "vi", sourceText: "Hi", resultText: "Chào" },
    }),
  )("of a %s with only the documented fields is pulled unchanged", async (type, data) => {
    const change = createChange(type, data);
    await user.pushChanges(change);
    expect(await user.pullChanges()).toEqual([expect.objectContaining(change)]);
  });

  test("keeps NUL and half an emoji in text", async () => {
    await user.pushChanges(createMistake("a\0b\ud83d"));
    expect(await listLiveRecords("mistake")).toMatchObject([{ myNote: "a\0b\ud83d" }]);
  });

  test("commits the valid changes beside refused ones", async () => {
    const { refused } = await user.pushChanges(
      null,
      { ...createMistake(), id: "not-a-uuid" },
      createChange("unknown", {}),
      createChange("document", { kind: "notes", title: "x".repeat(61) }),
      createMistake("x".repeat(MAX_RECORD_LENGTH)),
      createMistake("valid"),
    );
    expect(refused.map(({ index }) => index)).toEqual([0, 1, 2, 3, 4]);
    expect(await user.pullChanges()).toMatchObject([{ data: { myNote: "valid" } }]);
  });

  test("changes nothing when it is repeated", async () => {
    const mistake = createMistake("once");
    await user.pushChanges(mistake);
    const { cursor } = await user.pullPage();
    await user.pushChanges(mistake);
    expect(await user.pullChanges(cursor)).toEqual([]);
  });

  test("without a list of changes is an invalid request", async () => {
    await user.client.post("/sync").send({ changes: "none" }).expect(400);
  });

  test("can neither read nor overwrite another user's record", async () => {
    const mistake = createMistake("private");
    await user.pushChanges(mistake);
    const otherUser = await createApiUser(server);
    expect(await otherUser.pullChanges((await user.pullPage()).cursor)).toEqual([]);
    await otherUser.pushChanges(editMistake(mistake, "overwritten", getTime(10)));
    expect(await user.pullChanges()).toMatchObject([{ data: { myNote: "private" } }]);
  });
});

describe("a conflict", () => {
  test("goes to the later updatedAt", async () => {
    const later = createMistake("later", getTime(10));
    await user.pushChanges(later);
    await user.pushChanges(editMistake(later, "earlier", getTime(9)));
    expect(await listLiveRecords("mistake")).toMatchObject([{ myNote: "later" }]);
  });

  test("keeps the replaced text as a version", async () => {
    const later = createMistake("later", getTime(10));
    await user.pushChanges(later);
    await user.pushChanges(editMistake(later, "earlier", getTime(9)));
    expect(await listLiveRecords("text_version")).toMatchObject([
      { recordId: later.id, field: "myNote", text: "earlier" },
    ]);
  });

  test("at one updatedAt has the same winner in either order", async () => {
    const [first, second] = [createMistake("a"), createMistake("b")];
    await user.pushChanges(first, second);
    await user.pushChanges(editMistake(first, "b"), editMistake(second, "a"));
    expect(await listLiveRecords("mistake")).toMatchObject([{ myNote: "b" }, { myNote: "b" }]);
  });

  test("with a time a year ahead is won by the next edit", async () => {
    const mistake = createMistake("wrong clock", new Date(Date.now() + YEAR_MS));
    await user.pushChanges(mistake);
    await user.pushChanges(editMistake(mistake, "next", new Date(Date.now() + 1)));
    expect(await listLiveRecords("mistake")).toMatchObject([{ myNote: "next" }]);
  });

  test("between a deletion and an older edit leaves a tombstone without data", async () => {
    const mistake = createMistake();
    await user.pushChanges(deleteRecord(mistake));
    await user.pushChanges(mistake);
    expect(await user.pullChanges()).toEqual([
      expect.objectContaining({ deleted: true, data: {} }),
    ]);
  });
});

describe("a cursor", () => {
  test("pages through every record once", async () => {
    const mistakes = Array.from({ length: 1_100 }, () => createMistake());
    await user.pushChanges(...mistakes);
    expect((await user.pullPage()).hasMore).toBe(true);
    expect((await user.pullChanges()).map(({ id }) => id)).toEqual(mistakes.map(({ id }) => id));
  });

  test("ends a page early when its records are large", async () => {
    await user.pushChanges(...[1, 2, 3].map(() => createMistake("x".repeat(300_000))));
    expect((await user.pullPage()).changes).toHaveLength(2);
    expect(await user.pullChanges()).toHaveLength(3);
  });

  test("skips nothing while two server instances commit concurrently", async () => {
    const { databaseUrl: DATABASE_URL, mediaDirectory: MEDIA_DIR } = server;
    const secondServer = await startDevServer({ PORT: "0", DATABASE_URL, MEDIA_DIR });
    const batches = Array.from({ length: 20 }, (_, index) =>
      Array.from({ length: index % 3 ? 1 : 50 }, () => createMistake()),
    );
    const pushes = batches.map((changes, index) =>
      createUserClient(index % 2 ? server : secondServer, user.session.token)
        .post("/sync")
        .send({ changes }),
    );
    let isPushing = true;
    const allPushes = Promise.all(pushes).finally(() => (isPushing = false));
    const pages = [await user.pullPage()];
    while (isPushing) pages.push(await user.pullPage(pages.at(-1).cursor));
    await allPushes.finally(() => secondServer.stop());

    const finalChanges = await user.pullChanges(pages.at(-1).cursor);
    const pulled = [...pages.flatMap(({ changes }) => changes), ...finalChanges];
    const listSortedIds = (changes) => changes.map(({ id }) => id).sort();
    expect(listSortedIds(pulled)).toEqual(listSortedIds(batches.flat()));
  });

  test("from before a restored backup is reset, even after newer pushes", async () => {
    const restoreBackup = await backUpRecords(server);
    await user.pushChanges(createMistake("lost"));
    const { cursor } = await user.pullPage();
    await restoreBackup();
    await user.pushChanges(createMistake("first"));
    await user.pushChanges(createMistake("second"));
    expect(await user.pullPage(cursor)).toMatchObject({
      isCursorReset: true,
      changes: [{ data: { myNote: "first" } }, { data: { myNote: "second" } }],
    });
  });

  test("that is malformed is an invalid request", async () => {
    await user.client.get("/sync?since=yesterday").expect(400);
  });
});

describe("pages", () => {
  const createDocument = () =>
    createChange("document", { kind: "ebook", title: "Physics" }, getTime(9));
  const countPages = (pages, { id }) => pages.filter((page) => page.documentId === id).length;

  test("added to a deleted document survive in one recovered document", async () => {
    const document = createDocument();
    await user.pushChanges(document, deleteRecord(document));
    for (const page of createPages(document, 2)) await user.pushChanges(page);
    const documents = await listLiveRecords("document");
    expect(documents).toMatchObject([
      { kind: "ebook", title: "Physics", recoveryReason: "deleted" },
    ]);
    expect(countPages(await listLiveRecords("page"), documents[0])).toBe(2);
  });

  test("deleted with their document are not recovered", async () => {
    const document = createDocument();
    const records = [document, ...createPages(document, 2)];
    await user.pushChanges(...records);
    await user.pushChanges(...records.map((record) => deleteRecord(record)));
    expect(await listLiveRecords("document")).toEqual([]);
  });

  test("beyond 300 continue in further documents", async () => {
    const document = createDocument();
    await user.pushChanges(document, ...createPages(document, 602));
    const pages = await listLiveRecords("page");
    const documents = await listLiveRecords("document");
    expect(documents.map((item) => [countPages(pages, item), item.recoveryReason])).toEqual([
      [300, undefined],
      [300, "page_limit"],
      [2, "page_limit"],
    ]);
  });
});
