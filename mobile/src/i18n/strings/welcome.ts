import { defineStrings } from "../define-strings";

export const welcomeStrings = defineStrings({
  en: {
    skip: "Skip",
    next: "Next",
    start: "Get started",
    progress: "Page {{number}} of {{total}}",
    search: {
      title: "Snap it, see the steps",
      message:
        "Photograph a question to get its answer. If we only find a similar one, we tell you.",
    },
    mistakes: {
      title: "Never miss it twice",
      message: "Keep the ones you got wrong. Dogear brings each back just before you'd forget it.",
    },
    scan: {
      title: "Carry less in your bag",
      message:
        "Scan books, turn notes into text and translate a page. Your library opens without a network.",
    },
  },
  zh: {
    skip: "跳过",
    next: "下一步",
    start: "开始使用",
    progress: "第 {{number}} 页，共 {{total}} 页",
    search: {
      title: "拍一下，看懂每一步",
      message: "拍下题目，就能看到答案和解题步骤。只找到相似题时，我们会告诉你。",
    },
    mistakes: {
      title: "做错的题，不再错",
      message: "把做错的题收进错题本，折角会在你快忘记时安排复习。",
    },
    scan: {
      title: "书包可以轻一点",
      message: "扫描课本，把笔记转成文字，还能拍照翻译。资料库没有网络也能打开。",
    },
  },
});
