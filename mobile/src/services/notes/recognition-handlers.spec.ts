import { addPage, createOcrResponse } from "../../../../test/notes/notes-phone";
import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { createRecognitionHandlers } from "./recognition-handlers";
import { enqueuePageRecognition, readRecognition, requestRecognition } from "./recognition-job";
import { writeRecognitionLanguage } from "./recognition-language";
import { readRecognitionState } from "./recognition-status";

const startPhone = setUpSimulatedPhones();
const recognizePhoto = jest.fn();
let phone;

/** Adds a page, and runs `action` while the page is being read. */
async function addPageWithInterruption(action, kind = "notes") {
  const addedPageId = addPage(phone.scope, { kind });
  recognizePhoto.mockImplementationOnce(async () => {
    await action(await addedPageId);
    return createOcrResponse("first result");
  });
  const pageId = await addedPageId;
  await phone.waitUntilIdle();
  return pageId;
}

beforeEach(async () => {
  recognizePhoto
    .mockReset()
    .mockImplementation(async (_uri, lang) =>
      createOcrResponse(`call ${recognizePhoto.mock.calls.length}`, lang),
    );
  phone = await startPhone({
    jobHandlers: createRecognitionHandlers({ recognizePhoto }),
    isOnline: false,
  });
});

test("a page of an e-book is recognized offline, with the key of its image", async () => {
  const pageId = await addPage(phone.scope, { kind: "ebook" });
  await phone.waitUntilIdle();
  const { imageKey } = await phone.records.getRecord("page", pageId);
  expect(await readRecognition(phone.scope, pageId)).toMatchObject({ text: "call 1", imageKey });
});

test("a page of notes goes before the pages of a book that were queued earlier", async () => {
  let notesPageId;
  await addPageWithInterruption(async () => {
    for (let index = 0; index < 3; index++) await addPage(phone.scope, { kind: "ebook" });
    notesPageId = await addPage(phone.scope);
  }, "ebook");
  expect(await readRecognition(phone.scope, notesPageId)).toMatchObject({ text: "call 2" });
});

test("the picked language is remembered across a restart", async () => {
  await writeRecognitionLanguage(phone.scope, "vi");
  await phone.restartApp();
  const pageId = await addPage(phone.scope);
  await phone.waitUntilIdle();
  expect(await readRecognition(phone.scope, pageId)).toMatchObject({ lang: "vi" });
});

test("an edited page keeps its language after another has been picked", async () => {
  const pageId = await addPage(phone.scope, { language: "ja" });
  await phone.waitUntilIdle();
  await writeRecognitionLanguage(phone.scope, "de");
  await phone.scope.runTransaction((transaction) => enqueuePageRecognition(transaction, pageId));
  await phone.waitUntilIdle();
  expect(await readRecognition(phone.scope, pageId)).toMatchObject({ text: "call 2", lang: "ja" });
});

test.each([
  ["is deleted", (pageId) => phone.records.deleteRecords("page", [pageId])],
  [
    "gets another image",
    (pageId) => phone.records.updateRecord("page", pageId, { imageKey: "other" }),
  ],
  ["gets another language", (pageId) => requestRecognition(phone.scope, [pageId], "th")],
])("a result is dropped when its page %s meanwhile", async (_change, changePage) => {
  const pageId = await addPageWithInterruption(changePage);
  expect(await readRecognition(phone.scope, pageId)).toBeNull();
});

test("a blank page has the status no_text", async () => {
  recognizePhoto.mockResolvedValue(createOcrResponse(""));
  const pageId = await addPage(phone.scope);
  await phone.waitUntilIdle();
  expect(await readRecognitionState(phone.scope, pageId, false)).toMatchObject({
    status: "no_text",
  });
});
