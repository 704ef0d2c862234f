import { defineStrings } from "../define-strings";

export const shareStrings = defineStrings({
  en: {
    title: "Share this question",
    includeAnswer: "Include the answer",
    usePhoto: "Use my photo",
    shareImage: "Share image",
    copyText: "Copy text",
    fileName: "Dogear question",
    credit: "Shared from Dogear",
    figureNote: "(This question has a figure, which text can't show.)",
    labelPrefix: "{{label}}: ",
  },
  zh: {
    title: "分享这道题",
    includeAnswer: "附上答案",
    usePhoto: "使用我的照片",
    shareImage: "分享图片",
    copyText: "复制文字",
    fileName: "折角题目",
    credit: "分享自折角",
    figureNote: "（本题有图，文字中无法显示。）",
    labelPrefix: "{{label}}：",
  },
});
