import { requestExplanation } from "@dogear/mobile/src/services/explain/request-explanation";
import { translateHandler } from "@dogear/mobile/src/services/translate/translate-job";
import {
  getRequest,
  swapLanguages,
} from "@dogear/mobile/src/services/translate/translation-request";
import {
  startTranslation,
  submitTranslation,
} from "@dogear/mobile/src/services/translate/translations";
import sharp from "sharp";
import { setUpSimulatedPhones } from "../support/simulated-phones";
import { signInUser } from "../support/test-accounts";
import { setUpScriptedModel } from "./scripted-model";

const REQUEST = { sourceLang: "auto", targetLang: "zh", text: "Good morning" } as const;

const { model, server } = setUpScriptedModel();
const startPhone = setUpSimulatedPhones(server);
let phone;

beforeEach(async () => {
  phone = await startPhone({ session: await signInUser(server), jobHandlers: [translateHandler] });
});

async function translateOnPhone(request, previous = null) {
  const { id } = await submitTranslation(phone.scope, request, previous);
  await phone.waitUntilIdle();
  return phone.records.getRecord("translation", id);
}

describe("a translation", () => {
  test("that was submitted offline is sent on reconnect, after a restart", async () => {
    model.setReply({ content: "早上好" });
    phone.setOnline(false);
    const { id } = await translateOnPhone(REQUEST);
    await phone.restartApp();
    await phone.reconnectAndSync();
    expect(await phone.records.getRecord("translation", id)).toMatchObject({
      resultText: "早上好",
      detectedLang: "en",
    });
  });

  test("that failed is not repeated automatically", async () => {
    model.setReply({ content: "" });
    await translateOnPhone(REQUEST);
    await phone.runSync();
    expect(model.requests).toHaveLength(1);
  });

  test("that is edited before its reply is canceled and replaced", async () => {
    model.deferReply();
    const first = await submitTranslation(phone.scope, REQUEST, null);
    const { closed } = await model.waitForRequest();
    model.setReply({ content: "晚安" });
    await translateOnPhone({ ...REQUEST, text: "Good night" }, first);
    await closed;
    expect(await phone.records.listRecords("translation")).toMatchObject([
      { sourceText: "Good night", resultText: "晚安" },
    ]);
  });

  test("that is edited after its reply stays among the recent ones", async () => {
    await translateOnPhone({ ...REQUEST, targetLang: "ru" }, await translateOnPhone(REQUEST));
    expect(await phone.records.countRecords("translation")).toBe(2);
  });

  test("is reversed by swapping its languages", async () => {
    model.setReply({ content: "早上好" });
    expect(swapLanguages(REQUEST, await translateOnPhone(REQUEST))).toEqual({
      sourceLang: "zh",
      targetLang: "en",
      text: "早上好",
    });
  });
});

describe("correcting the language of a photo", () => {
  async function correctLanguage(edits = {}) {
    phone.setOnline(false);
    const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: "#fff" } })
      .jpeg()
      .toBuffer();
    const misread = await startTranslation(phone.scope, {
      sourceLang: "auto",
      targetLang: "zh",
      sourceText: "npuBeT",
      isTextRecognized: true,
      photoKey: await phone.scope.media.saveBytes(photo),
    });
    return submitTranslation(
      phone.scope,
      { ...getRequest(misread), sourceLang: "ru", ...edits },
      misread,
    );
  }

  test("discards the misread text, so that the photo is read again", async () => {
    expect(await correctLanguage()).toMatchObject({ sourceText: "", photoKey: expect.any(String) });
  });

  test("keeps text that the user typed", async () => {
    expect(await correctLanguage({ text: "привет" })).toMatchObject({ sourceText: "привет" });
  });
});

describe("an explanation", () => {
  async function createSearch(ocrText: string) {
    return { id: await phone.records.createRecord("search", { ocrText }), ocrText };
  }

  test("is stored with the text that it explains", async () => {
    model.setReply({ content: "Square the side." });
    const search = await createSearch("Find the area.");
    await requestExplanation(phone.scope, search, "Find the area. The side is 5.");
    expect(await phone.records.getRecord("search", search.id)).toMatchObject({
      ocrText: "Find the area.",
      explainedText: "Find the area. The side is 5.",
      aiExplanation: "Square the side.",
    });
  });

  test("is discarded when the search's text has changed meanwhile", async () => {
    const sendReply = model.deferReply();
    const search = await createSearch("Find the area.");
    const pendingRequest = requestExplanation(phone.scope, search, search.ocrText);
    await phone.records.updateRecord("search", search.id, { ocrText: "Find the volume." });
    sendReply({ content: "Square the side." });
    await pendingRequest;
    expect(await phone.records.getRecord("search", search.id)).not.toHaveProperty("aiExplanation");
  });
});
