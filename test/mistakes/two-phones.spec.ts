import { addFavorite, removeFavorite } from "@dogear/mobile/src/services/favorites/favorites";
import { loadFavoritePage } from "@dogear/mobile/src/services/favorites/list-favorites";
import { trimMediaCache } from "@dogear/mobile/src/offline/media/trim-media-cache";
import {
  downloadFigureHandler,
  loadFigureKey,
} from "@dogear/mobile/src/services/figures/figure-store";
import { storedFigures } from "@dogear/mobile/src/services/figures/figures.schema";
import { attachMatch, createMistake } from "@dogear/mobile/src/services/mistakes/create-mistake";
import { getMistakeEntry } from "@dogear/mobile/src/services/mistakes/mistake-entry";
import { prefetchSavedQuestions } from "@dogear/mobile/src/services/mistakes/prefetch-saved-questions";
import {
  downloadQuestionHandler,
  loadQuestion,
} from "@dogear/mobile/src/services/mistakes/question-store";
import { gradeMistake } from "@dogear/mobile/src/services/review/reviews";
import path from "node:path";
import sharp from "sharp";
import { createRecord, importRecords } from "../support/bank-records";
import { setUpSimulatedPhones } from "../support/simulated-phones";
import { setUpTestServer } from "../support/test-server";
import { createApiUser, createChange } from "../sync/sync-api";
import { createMatchAnswer } from "./answer-fixtures";

const server = setUpTestServer();
const startPhone = setUpSimulatedPhones(server);
const jobHandlers = [downloadFigureHandler, downloadQuestionHandler];
let user, phoneA, phoneB, detail;

beforeAll(async () => {
  const figure = sharp({ create: { width: 8, height: 8, channels: 3, background: "red" } });
  await figure.toFile(path.join(server.mediaDirectory, "figure.png"));
  const fields = { knowledgePoints: ["Area"], imageUrls: ["figure.png"] };
  const records = [
    createRecord({ id: "square", stem: "Find the area of the shaded square.", ...fields }),
    createRecord({ id: "circle", stem: "What area does the circle cover?", ...fields }),
  ];
  await importRecords(server, records, { figureDirectory: server.mediaDirectory });
});

beforeEach(async () => {
  user = await createApiUser(server);
  detail = (await user.client.get("/questions/square").expect(200)).body;
  phoneA = await startPhone({ ...user, jobHandlers, isOnline: false });
  phoneB = await startPhone({ ...user, jobHandlers, isOnline: false });
});

/** Each phone in turn goes online, syncs, prefetches and goes offline again. */
async function syncInOrder(...phones) {
  for (const phone of phones) {
    await phone.reconnectAndSync();
    await prefetchSavedQuestions(phone.scope);
    await phone.waitUntilIdle();
    phone.setOnline(false);
  }
}

async function listFavorites(phone, subject = null) {
  return (await loadFavoritePage(phone.scope, subject, 10)).entries;
}

describe("favorites", () => {
  test("one question favorited on two offline phones ends as one favorite", async () => {
    await addFavorite(phoneA.scope, detail);
    await addFavorite(phoneB.scope, detail);
    await syncInOrder(phoneA, phoneB, phoneA);
    for (const phone of [phoneA, phoneB])
      expect(await phone.records.countRecords("favorite")).toBe(1);
  });

  test("a record with only a questionId gets its question and subject", async () => {
    await user.pushChanges(createChange("favorite", { questionId: "square" }));
    await syncInOrder(phoneA);
    expect(await listFavorites(phoneA, "math")).toMatchObject([{ detail }]);
  });

  describe("that another client saved under its own id", () => {
    beforeEach(async () => {
      await user.pushChanges(createChange("favorite", { questionId: "square" }));
      await addFavorite(phoneA.scope, detail);
      await syncInOrder(phoneA);
    });

    test("are listed once", async () => {
      expect(await listFavorites(phoneA)).toHaveLength(1);
    });

    test("are removed together", async () => {
      await removeFavorite(phoneA.scope, "square");
      expect(await listFavorites(phoneA)).toEqual([]);
    });
  });
});

describe("a second phone that is offline", () => {
  beforeEach(async () => {
    await createMistake(phoneA.records, { subject: "math", answer: { kind: "question", detail } });
    await syncInOrder(phoneA, phoneB);
  });

  test("has the figure of a mistake", async () => {
    const [{ mediaKey }] = await phoneB.scope.db.select().from(storedFigures);
    expect((await sharp(await phoneB.scope.media.readBytes(mediaKey)).metadata()).width).toBe(8);
  });

  test("gets an evicted figure of a mistake back", async () => {
    const [{ mediaKey }] = await phoneB.scope.db.select().from(storedFigures);
    await trimMediaCache(phoneB.scope, 0);
    await syncInOrder(phoneB);
    expect(await phoneB.scope.media.findLocalFile(mediaKey)).toBeDefined();
  });

  test("has a similar question to try", async () => {
    expect((await loadQuestion(phoneB.scope, detail.similar[0].id)).question.id).toBe("circle");
  });
});

describe("a figure in a full cache", () => {
  let phone, mediaKey;

  beforeEach(async () => {
    phone = await startPhone({ ...user, jobHandlers });
    mediaKey = await loadFigureKey(phone.scope, detail.question.imageUrls[0]);
    await trimMediaCache(phone.scope, 0);
  });

  test("is evicted", async () => {
    expect(await phone.scope.media.findLocalFile(mediaKey)).toBeUndefined();
  });

  test("is downloaded again when it is shown", async () => {
    await loadFigureKey(phone.scope, detail.question.imageUrls[0]);
    expect((await sharp(await phone.scope.media.readBytes(mediaKey)).metadata()).width).toBe(8);
  });
});

test("a mistake with only a questionId gets its question", async () => {
  const change = createChange("mistake", { subject: "math", questionId: "square" });
  await user.pushChanges(change);
  await syncInOrder(phoneA);
  expect(await getMistakeEntry(phoneA.scope, change.id)).toMatchObject({
    question: { text: detail.question.stem },
    answer: { kind: "question", detail },
  });
});

test("a question that the bank lacks is requested only once", async () => {
  await user.pushChanges(createChange("favorite", { questionId: "withdrawn" }));
  const requestedUrls = [];
  phoneA.transport = (sendRequest, { url }) => {
    requestedUrls.push(url);
    return sendRequest();
  };
  await syncInOrder(phoneA, phoneA);
  expect(requestedUrls.filter((url) => url.includes("withdrawn"))).toHaveLength(1);
});

test("a later match and review on one phone leave a note typed on another", async () => {
  const mistakeId = await createMistake(phoneA.records, { subject: "math" });
  await syncInOrder(phoneA, phoneB);
  await phoneB.records.updateRecord("mistake", mistakeId, { myNote: "Read it twice" });
  await attachMatch(phoneA.records, mistakeId, {
    recognizedText: "",
    answer: createMatchAnswer("same"),
  });
  await gradeMistake(phoneA.scope, mistakeId, 3);

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(await getMistakeEntry(phoneA.scope, mistakeId)).toMatchObject({
    myNote: "Read it twice",
    answer: { kind: "match" },
  });
});
