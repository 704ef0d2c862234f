import { defineStrings } from "../define-strings";

export const explainStrings = defineStrings({
  en: {
    title: "AI explanation",
    offer: {
      title: "Still stuck?",
      message:
        "AI can explain your own question. It is generated, not from the bank, so it may be wrong.",
      action: "Ask AI to explain",
    },
    tips: {
      title: "AI sees only the text below",
      numbers: "Check every number and sign.",
      working: "Delete your own working, and any other question.",
      figure: "Add any figure's data, such as AB = 5 cm.",
    },
    textLabel: "Question to explain",
    methodOnlyHint: "Missing data? You get the method only.",
    submit: "Explain this question",
    writing: "Writing, up to 20 seconds",
    explainedText: "The question it explains",
    disabled: {
      NO_QUESTION_FOUND: "Type the question first.",
      TEXT_TOO_LONG: "That's too long. Keep just one question.",
      NETWORK_UNAVAILABLE: "You're offline. Connect to get an explanation.",
    },
  },
  zh: {
    title: "AI 讲解",
    offer: {
      title: "还是不会做？",
      message: "可以让 AI 讲讲你这道题。讲解由 AI 生成，非题库内容，可能有错。",
      action: "请 AI 讲解",
    },
    tips: {
      title: "AI 只能看到下面的文字",
      numbers: "核对每一个数字和符号。",
      working: "删掉你自己的解题过程和别的题目。",
      figure: "补上图表里的条件，如 AB = 5 cm。",
    },
    textLabel: "要讲解的题目",
    methodOnlyHint: "条件不全时，只讲解题方法。",
    submit: "讲解这道题",
    writing: "正在生成，最多 20 秒",
    explainedText: "讲解的题目",
    disabled: {
      NO_QUESTION_FOUND: "请先输入题目。",
      TEXT_TOO_LONG: "内容太长了，请只保留一道题。",
      NETWORK_UNAVAILABLE: "当前没有网络，联网后才能讲解。",
    },
  },
});
