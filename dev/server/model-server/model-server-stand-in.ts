import { LANGUAGE_NAMES } from "@dogear/backend/model-server/language-names";
import { countWords } from "@dogear/backend/translation/text-language";
import { type Language, LANGUAGES } from "@dogear/contract";
import type { StandIn } from "../stand-in";
import { type ChatReply, type ChatRequest, startChatServer } from "./chat-server";

/** A text that contains it gets an empty reply, which shows the app's error state. */
export const FAILURE_MARKER = "#fail";

const LABEL = "[STAND-IN, NOT A TRANSLATION]";

/** In the target language, because the API refuses a reply in any other. */
const TRANSLATION_NOTICES: Record<Language, string> = {
  zh: "这不是译文，因为还没有连接模型服务器。",
  en: "This is not a translation, because no model server is connected.",
  ja: "モデルサーバーが接続されていないため、これは翻訳ではありません。",
  th: "ข้อความนี้ไม่ใช่คำแปล เพราะยังไม่ได้เชื่อมต่อเซิร์ฟเวอร์โมเดล",
  vi: "Đây không phải là bản dịch vì chưa có máy chủ mô hình nào được kết nối.",
  ru: "Это не перевод, потому что сервер модели не подключён.",
  fr: "Ceci n'est pas une traduction, car aucun serveur de modèle n'est connecté.",
  de: "Dies ist keine Übersetzung, weil kein Modellserver verbunden ist.",
};

const EXPLANATION_NOTICES = {
  en: String.raw`**[STAND-IN, NOT AN EXPLANATION]**
1. No model has read this question, because no model server is connected.
2. Set MODEL_SERVER_URL and MODEL_NAME to get a real explanation.
3. Its formulas will be typeset like this: \(\frac{\triangle}{\square}\)`,
  zh: String.raw`**[STAND-IN：开发用替身，不是讲解]**
1. 还没有连接模型服务器，所以没有模型读过这道题。
2. 设置 MODEL_SERVER_URL 和 MODEL_NAME 后才有真正的讲解。
3. 讲解中的公式会这样排版：\(\frac{\triangle}{\square}\)`,
};

/** Gives each line of `input` about its own length, because the API refuses a truncated reply. */
function createTranslationNotice(input: string, language: Language): string {
  const notice = TRANSLATION_NOTICES[language];
  const lines = input.split("\n").map((line) => {
    const repeatCount = Math.max(1, Math.round(countWords(line) / countWords(notice)));
    return LABEL + ` ${notice}`.repeat(repeatCount);
  });
  return lines.join("\n");
}

export function createStandInReply({ instructions, input }: ChatRequest): ChatReply {
  if (input.includes(FAILURE_MARKER)) return { content: "" };
  const targetLang = LANGUAGES.find((language) =>
    instructions.includes(`into ${LANGUAGE_NAMES[language]}.`),
  );
  if (targetLang) return { content: createTranslationNotice(input, targetLang) };
  return { content: EXPLANATION_NOTICES[instructions.includes(LANGUAGE_NAMES.zh) ? "zh" : "en"] };
}

/** Starts a model server that has no model: each of its replies is a notice that says so. */
export function startModelServerStandIn(): Promise<StandIn> {
  return startChatServer(createStandInReply);
}
