import { LANGUAGES } from "@dogear/contract";
import { findPostViolation } from "../../../test/production/response-validator";
import { signInUser } from "../../../test/support/test-accounts";
import { setUpScriptedModel } from "../../../test/translate/scripted-model";

const SENTENCES = {
  zh: "我妹妹每天早上骑自行车上学。",
  en: "My sister rides her bike to school every morning.",
  ja: "妹は毎朝自転車で学校に行きます。",
  th: "น้องสาวของฉันขี่จักรยานไปโรงเรียนทุกเช้า",
  vi: "Em gái tôi đạp xe đến trường mỗi sáng.",
  ru: "Моя сестра каждое утро ездит в школу на велосипеде.",
  fr: "Ma sœur va à l'école à vélo tous les matins.",
  de: "Meine Schwester fährt jeden Morgen mit dem Rad zur Schule.",
};
const LONG_PARAGRAPH = Array(40).fill(SENTENCES.en).join(" ");

const { model, server } = setUpScriptedModel();
let client;

beforeAll(async () => {
  ({ client } = await signInUser(server));
});

async function postTranslate(fields) {
  const request = { sourceLang: "auto", targetLang: "vi", text: SENTENCES.en, ...fields };
  return (await client.post("/translate").send(request)).body;
}

function translateSentences(text: string) {
  return text.replaceAll(SENTENCES.en, SENTENCES.vi);
}

test.each(LANGUAGES)("auto detects %s", async (language) => {
  const targetLang = language === "ru" ? "en" : "ru";
  expect((await postTranslate({ targetLang, text: SENTENCES[language] })).sourceLang).toBe(
    language,
  );
});

test("auto detects Vietnamese whose accents are separate code points", async () => {
  const text = SENTENCES.vi.normalize("NFD");
  expect((await postTranslate({ targetLang: "en", text })).sourceLang).toBe("vi");
});

test.each(LANGUAGES)("the stand-in's reply in %s says that it is one", async (targetLang) => {
  const text = targetLang === "en" ? SENTENCES.fr : LONG_PARAGRAPH;
  expect((await postTranslate({ targetLang, text })).resultText).toMatch(/^\[STAND-IN/);
});

test.each([
  ["one language on both sides", { sourceLang: "vi" }, "SAME_LANGUAGE"],
  ["text that is detected as the target", { text: SENTENCES.vi }, "SAME_LANGUAGE"],
  ["5,001 characters", { text: "字".repeat(5_001) }, "TEXT_TOO_LONG"],
  ["text without words", { text: " 2x + 3 = 7 " }, "NO_TEXT_FOUND"],
  ["an unsupported script", { text: "안녕하세요 여러분" }, "UNSUPPORTED_LANGUAGE"],
  ["auto as the target", { targetLang: "auto" }, "INVALID_REQUEST"],
])("%s is refused without calling the model", async (_name, fields, expectedCode) => {
  expect((await postTranslate(fields)).code).toBe(expectedCode);
  expect(model.requests).toEqual([]);
});

test("an emoji counts as one of the 5,000 characters", async () => {
  expect((await postTranslate({ text: "你好😀。".repeat(1_250) })).sourceLang).toBe("zh");
});

describe("the lines of a text are kept", () => {
  const text = [LONG_PARAGRAPH, "", SENTENCES.en, "2x + 3 = 7", SENTENCES.en].join("\n");

  test("across batches", async () => {
    model.createReply = ({ input }) => ({ content: translateSentences(input) });
    expect((await postTranslate({ text })).resultText).toBe(translateSentences(text));
  });

  test("when the model merges them", async () => {
    model.createReply = ({ input }) => ({
      content: translateSentences(input).replaceAll("\n", " "),
    });
    expect((await postTranslate({ text })).resultText).toBe(translateSentences(text));
  });
});

test.each([
  ["that hit the token limit", { content: "Em gái tôi đạp xe", finishReason: "length" }],
  ["in another language", { content: SENTENCES.fr }],
  ["with an added note", { content: `${SENTENCES.vi}\n\nGhi chú: đây là bản dịch.` }],
])("a reply %s is an error", async (_name, reply) => {
  model.setReply(reply);
  expect((await postTranslate({})).code).toBe("TRANSLATION_UNAVAILABLE");
});

test("one failed batch fails the whole text", async () => {
  model.createReply = ({ input }) => ({
    content: model.requests.length === 2 ? input : translateSentences(input),
  });
  expect((await postTranslate({ text: LONG_PARAGRAPH })).code).toBe("TRANSLATION_UNAVAILABLE");
});

test("the response is as the OpenAPI document declares", async () => {
  const response = await client.post("/translate").send({ targetLang: "vi", text: SENTENCES.en });
  expect(await findPostViolation(server, "/translate", response)).toBeNull();
});
