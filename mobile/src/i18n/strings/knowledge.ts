import { defineStrings } from "../define-strings";

export const knowledgeStrings = defineStrings({
  en: { title: "Knowledge point", questions: "Practice questions" },
  zh: { title: "知识点", questions: "相关练习" },
});
