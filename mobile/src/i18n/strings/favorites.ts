import { defineStrings } from "../define-strings";

export const favoritesStrings = defineStrings({
  en: {
    favorite: "Favorite",
    added: "Added to Favorites",
    removed: "Removed from Favorites",
    recentExports: "Recent exports",
    hasFigure: "Figure",
    downloading: "This question will download when you're online.",
    unavailable: "This question is no longer in the bank.",
    guest: {
      title: "Collect good questions",
      message: "Sign in to save questions and print them as a worksheet.",
    },
    empty: {
      title: "No favorites yet",
      message: "Tap the star on a result to keep it here, ready for a worksheet.",
    },
  },
  zh: {
    favorite: "收藏",
    added: "已收藏",
    removed: "已取消收藏",
    recentExports: "最近导出",
    hasFigure: "有图",
    downloading: "联网后会下载这道题。",
    unavailable: "题库里已经没有这道题了。",
    guest: {
      title: "把好题收集起来",
      message: "登录后可以收藏题目，并打印成练习卷。",
    },
    empty: {
      title: "还没有收藏",
      message: "在搜索结果里点一下星标，题目就会留在这里，随时组成练习卷。",
    },
  },
});
