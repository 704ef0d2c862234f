import { DatabaseService } from "@dogear/backend/database/database.service";
import { searchAllowances } from "@dogear/backend/search/allowance/search-allowances.schema";
import { DAILY_PHOTO_SEARCH_LIMIT, type Rectangle } from "@dogear/contract";
import { listMistakeEntries } from "@dogear/mobile/src/services/mistakes/mistake-entry";
import { addAreasToBook, type CropSaver } from "@dogear/mobile/src/services/pick/add-areas";
import {
  dismissBacklog,
  readBacklog,
  searchBacklog,
} from "@dogear/mobile/src/services/pick/backlog";
import { searchPage } from "@dogear/mobile/src/services/pick/page-search";
import { findSolutionsHandler } from "@dogear/mobile/src/services/pick/solution-job";
import AsyncStorage from "@react-native-async-storage/async-storage";
import sharp from "sharp";
import { setUpSimulatedPhones } from "../support/simulated-phones";
import { setUpTestServer } from "../support/test-server";
import { createApiUser, expireTrials } from "../sync/sync-api";
import { FIRST_LINE, importPaperQuestions, renderPaper, SECOND_LINE } from "./paper-fixtures";

// Outside a phone, AsyncStorage needs a browser.
beforeAll(() => void jest.spyOn(AsyncStorage, "setItem").mockResolvedValue());
afterAll(() => jest.restoreAllMocks());

const server = setUpTestServer();
const startPhone = setUpSimulatedPhones(server);
let paper: Buffer;

beforeAll(async () => {
  await importPaperQuestions(server);
  paper = await renderPaper();
});

const saveCrop: CropSaver = async ({ media }, { imageKey, box }) => {
  const image = sharp(await media.readBytes(imageKey));
  const { width, height } = await image.metadata();
  const band = {
    left: 0,
    width,
    top: Math.round(box.y * height),
    height: Math.round(box.height * height),
  };
  const photoKey = await media.saveBytes(await image.extract(band).toBuffer());
  return { photoKey, thumbnailKey: photoKey };
};

/** Starts a phone whose Library holds the paper. */
async function startStudent(account: "member" | "free") {
  const { session, client } = await createApiUser(server);
  if (account === "free") expireTrials(server);
  const phone = await startPhone({ session, jobHandlers: [findSolutionsHandler] });
  const imageKey = await phone.scope.media.saveBytes(paper);
  const documentId = await phone.records.createRecord("document", { kind: "pages", title: "Quiz" });
  await phone.records.createRecord("page", { documentId, imageKey });

  async function addBoxes(...boxes: Rectangle[]) {
    await addAreasToBook(
      phone.scope,
      boxes.map((box) => ({ imageKey, box })),
      "math",
      saveCrop,
    );
    await phone.waitUntilIdle();
  }
  async function listEntries() {
    const mistakes = await phone.records.listRecords("mistake");
    const entries = await listMistakeEntries(
      phone.scope,
      mistakes.map(({ id }) => id),
    );
    return entries.sort((first, second) => first.sourceKey.localeCompare(second.sourceKey));
  }
  async function approveBacklog(searchCount: number) {
    await searchBacklog(phone.scope, await readBacklog(phone.scope), searchCount);
    await phone.waitUntilIdle();
  }
  const getRemainingCount = async () => (await client.get("/search/allowance")).body.remainingToday;
  return {
    phone,
    client,
    imageKey,
    documentId,
    addBoxes,
    listEntries,
    approveBacklog,
    getRemainingCount,
  };
}

function createSolvedEntry(questionId: string) {
  return { answer: { detail: { verdict: "same", question: { id: questionId } } } };
}

test("a found question is added with its answer, even offline", async () => {
  const { phone, imageKey, addBoxes, listEntries } = await startStudent("free");
  const { questions } = await searchPage(phone.scope, imageKey);
  phone.setOnline(false);
  await addBoxes(questions[0].box);
  expect(await listEntries()).toMatchObject([createSolvedEntry("rope")]);
});

test("adding a box three times at once makes one entry", async () => {
  const { addBoxes, listEntries } = await startStudent("free");
  await Promise.all([addBoxes(FIRST_LINE), addBoxes(FIRST_LINE), addBoxes(FIRST_LINE)]);
  expect(await listEntries()).toHaveLength(1);
});

test("an adjusted box is judged by its own text, without a second counted search", async () => {
  const { phone, imageKey, addBoxes, listEntries, getRemainingCount } = await startStudent("free");
  const { questions } = await searchPage(phone.scope, imageKey);
  await addBoxes({ ...questions[0].box, width: 0.54 });
  expect(await listEntries()).toMatchObject([{ answer: { detail: { verdict: "unsure" } } }]);
  expect(await getRemainingCount()).toBe(9);
});

test("a member's offline boxes get their solutions after a restart and a reconnect", async () => {
  const { phone, addBoxes, listEntries } = await startStudent("member");
  phone.setOnline(false);
  await addBoxes(FIRST_LINE, SECOND_LINE);
  await phone.restartApp();
  await phone.reconnectAndSync();
  expect(await listEntries()).toMatchObject([
    createSolvedEntry("rope"),
    createSolvedEntry("books"),
  ]);
});

test("a late solution keeps the typed question, and is judged against it", async () => {
  const { phone, addBoxes, listEntries } = await startStudent("member");
  const stemText = "一根绳子长42米，平均剪成6段，每段长多少米？";
  phone.setOnline(false);
  await addBoxes(FIRST_LINE);
  await phone.records.updateRecord("mistake", (await listEntries())[0].id, { stemText });
  await phone.reconnectAndSync();
  expect(await listEntries()).toMatchObject([
    { question: { text: stemText }, answer: { detail: { verdict: "differs" } } },
  ]);
});

test("a box without text leaves the backlog without a solution", async () => {
  const { phone, addBoxes, listEntries } = await startStudent("member");
  await addBoxes({ x: 0, y: 0.9, width: 1, height: 0.05 });
  expect(await listEntries()).toMatchObject([{ answer: null }]);
  expect(await readBacklog(phone.scope)).toBeNull();
});

describe("the backlog of a free account", () => {
  test("spends nothing until it is approved", async () => {
    const { phone, imageKey, addBoxes, getRemainingCount } = await startStudent("free");
    await addBoxes(FIRST_LINE, SECOND_LINE);
    expect(await readBacklog(phone.scope)).toMatchObject({ queuedCount: 0, imageKeys: [imageKey] });
    expect(await getRemainingCount()).toBe(10);
  });

  test("spends one search on all the boxes of a page", async () => {
    const { addBoxes, approveBacklog, listEntries, getRemainingCount } = await startStudent("free");
    await addBoxes(FIRST_LINE, SECOND_LINE);
    await approveBacklog(1);
    expect(await listEntries()).toMatchObject([
      createSolvedEntry("rope"),
      createSolvedEntry("books"),
    ]);
    expect(await getRemainingCount()).toBe(9);
  });

  test("searches the crops of a deleted page, and only as many as were approved", async () => {
    const { phone, documentId, addBoxes, approveBacklog, listEntries } = await startStudent("free");
    await addBoxes(FIRST_LINE, SECOND_LINE);
    await phone.records.deleteRecords("document", [documentId]);
    await approveBacklog(1);
    expect((await listEntries()).filter(({ answer }) => answer)).toHaveLength(1);
  });

  test("keeps its entries when the daily limit is reached", async () => {
    const { phone, client, addBoxes, approveBacklog, listEntries } = await startStudent("free");
    await client.post("/search/page").attach("photo", paper, "page.jpg").expect(200);
    await server.app
      .get(DatabaseService)
      .db.update(searchAllowances)
      .set({ usedCount: DAILY_PHOTO_SEARCH_LIMIT });
    await addBoxes(FIRST_LINE);
    await approveBacklog(1);
    const [{ id }] = await listEntries();
    expect(await readBacklog(phone.scope)).toMatchObject({ mistakeIds: [id], errorCode: null });
  });

  test("can be dismissed", async () => {
    const { phone, addBoxes } = await startStudent("free");
    await addBoxes(FIRST_LINE);
    await dismissBacklog(phone.scope, await readBacklog(phone.scope));
    expect(await readBacklog(phone.scope)).toBeNull();
  });
});
