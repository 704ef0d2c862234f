import { defineStrings } from "../define-strings";

export const homeStrings = defineStrings({
  en: {
    greeting: "Hello",
    greetingWithName: "Hello, {{name}}",
    tagline: "Stuck on something?",
    snap: "Snap a question",
    snapDescription: "Get the answer, step by step",
    searchesLeft_one: "{{count}} search left today",
    searchesLeft_other: "{{count}} searches left today",
    unlimitedSearches: "Unlimited searches",
    typeQuestion: "Type a question",
    recentSearches: "Recent searches",
    seeAll: "See all",
    tools: { pages: "Scan pages", ebook: "E-book", notes: "Notes to text", translate: "Translate" },
  },
  zh: {
    greeting: "你好",
    greetingWithName: "你好，{{name}}",
    tagline: "遇到难题了吗？",
    snap: "拍照搜题",
    snapDescription: "答案和步骤都有",
    searchesLeft_other: "今天还可搜 {{count}} 次",
    unlimitedSearches: "搜题不限次数",
    typeQuestion: "输入题目",
    recentSearches: "最近搜索",
    seeAll: "查看全部",
    tools: { pages: "扫描试卷", ebook: "电子书", notes: "笔记转文字", translate: "拍照翻译" },
  },
});
