import { defineStrings } from "../define-strings";

export const historyStrings = defineStrings({
  en: {
    title: "History",
    photoSearch: "Photo search",
    deleteOne: "Delete this search",
    deleted: "Search deleted",
    clearAll: "Clear all",
    clear: {
      title: "Clear your history?",
      message:
        "Every search is removed, including any still waiting. Your mistake book and favorites stay.",
      confirm: "Clear history",
    },
    empty: {
      title: "No searches yet",
      message: "Questions you search are kept here, and open even without a network.",
    },
    status: {
      same: "Same question",
      solved: "Solved",
      differs: "Similar only",
      unsure: "Needs a check",
      noMatch: "No match",
      searching: "Searching",
      noQuestion: "No question found",
      limitReached: "Daily limit reached",
      unsent: "Not searched yet",
    },
  },
  zh: {
    title: "搜索记录",
    photoSearch: "拍照搜题",
    deleteOne: "删除这条记录",
    deleted: "记录已删除",
    clearAll: "清空",
    clear: {
      title: "清空搜索记录吗？",
      message: "所有记录都会删除，包括还在等待的搜索。错题本和收藏不受影响。",
      confirm: "清空记录",
    },
    empty: {
      title: "还没有搜索记录",
      message: "搜过的题都在这里，离线也能看。",
    },
    status: {
      same: "找到原题",
      solved: "已解答",
      differs: "仅有相似题",
      unsure: "需要核对",
      noMatch: "没有匹配",
      searching: "搜索中",
      noQuestion: "没有找到题目",
      limitReached: "今日次数已用完",
      unsent: "尚未搜索",
    },
  },
});
