import { deriveRecordId } from "@dogear/contract";
import { createOcrResponse } from "../../../../test/notes/notes-phone";
import { setUpSimulatedPhones } from "../../../../test/support/simulated-phones";
import { waitUntil } from "../../../../test/support/wait-until";
import { PageTextEditor } from "./page-text-editor";
import { editPageText, hasUnseenText, replaceWithRecognition } from "./text/page-text";

const startPhone = setUpSimulatedPhones();
let phone;
let pageId;
let editor;

const getState = () => editor.store.getState();
const typeText = (text) => editor.updateContent((content) => editPageText(content, text));
const readStoredText = async () => (await phone.records.getRecord("page", pageId)).ocrText;
const listEarlierTexts = async () =>
  (await phone.records.listChildRecords("text_version", pageId)).map(({ text }) => text);

async function storeRecognition(text) {
  phone.clockErrorMs += 1_000;
  const id = deriveRecordId("recognition", pageId);
  await phone.records.createRecord("recognition", { pageId, ...createOcrResponse(text) }, id);
  await phone.waitUntilIdle();
}

async function storeTextOfOtherPhone(ocrText) {
  await phone.records.updateRecord("page", pageId, { ocrText });
  await phone.waitUntilIdle();
}

beforeEach(async () => {
  phone = await startPhone();
  const documentId = await phone.records.createRecord("document", {
    kind: "notes",
    title: "Biology",
  });
  pageId = await phone.records.createRecord("page", { documentId });
  editor = new PageTextEditor(phone.scope, pageId);
  editor.watchPage();
  await phone.waitUntilIdle();
});

test("an untouched page shows its latest recognition", async () => {
  await storeRecognition("first");
  await storeRecognition("second");
  expect(getState().content.text).toBe("second");
});

test("typed text is saved without being asked", async () => {
  typeText("mine");
  await waitUntil(readStoredText);
  expect(await readStoredText()).toBe("mine");
});

test("a keystroke during a save is not reverted", async () => {
  typeText("m");
  const save = editor.saveEdits();
  await Promise.resolve();
  typeText("mi");
  await save;
  await phone.waitUntilIdle();
  await editor.saveEdits();
  expect([getState().content.text, await readStoredText()]).toEqual(["mi", "mi"]);
});

test("a late recognition is offered, and leaves unsaved typing alone", async () => {
  typeText("mine");
  await storeRecognition("late");
  await editor.saveEdits();
  expect(await readStoredText()).toBe("mine");
  expect(hasUnseenText(getState().content, getState().recognition)).toBe(true);
});

test("the recognition that was edited is not offered again", async () => {
  await storeRecognition("teh cell");
  typeText("the cell");
  await editor.saveEdits();
  expect(hasUnseenText(getState().content, getState().recognition)).toBe(false);
});

test("a repeated recognition does not displace a highlight", async () => {
  const highlights = [{ start: 4, end: 8 }];
  await storeRecognition("the cell");
  editor.updateContent((content) => ({ ...content, highlights }));
  await editor.saveEdits();
  await storeRecognition("inside the cell");
  expect(getState().content).toMatchObject({ text: "the cell", highlights });
});

test("text from another phone appears when nothing is unsaved", async () => {
  typeText("mine");
  await editor.saveEdits();
  await storeTextOfOtherPhone("theirs");
  expect(getState().content.text).toBe("theirs");
});

test("text from another phone that a save replaces is kept as an earlier version", async () => {
  typeText("mine");
  await storeTextOfOtherPhone("theirs");
  await editor.saveEdits();
  expect([await readStoredText(), await listEarlierTexts()]).toEqual(["mine", ["theirs"]]);
});

test("successive saves create no earlier version", async () => {
  for (const text of ["m", "mi", "mine"]) {
    typeText(text);
    await editor.saveEdits();
  }
  expect(await listEarlierTexts()).toEqual([]);
});

test("typed text that the student replaces with a recognition is kept as an earlier version", async () => {
  typeText("mine");
  await storeRecognition("late");
  await editor.replaceContent((content) => replaceWithRecognition(content, getState().recognition));
  expect([await readStoredText(), await listEarlierTexts()]).toEqual(["late", ["mine"]]);
});

test("a failed save is reported, and the next one stores the text", async () => {
  const error = new Error("The disk is full.");
  jest.spyOn(phone.records, "updateRecord").mockRejectedValueOnce(error);
  typeText("mine");
  expect([await editor.saveEdits(), getState().saveError]).toEqual([false, error]);
  expect([await editor.saveEdits(), await readStoredText()]).toEqual([true, "mine"]);
});
