import { type InterfaceLanguage, SCHOOL_GRADES, type Subject } from "@dogear/contract";

/** Reduces a label to a form that ignores its case, width, spacing and punctuation. */
function normalizeLabel(label: string): string {
  return label
    .normalize("NFKC")
    .toLowerCase()
    .replace(/(?<=.)\(.*\)|[^\p{L}\p{N}]/gu, "");
}

/** Returns a function that finds the key which a label spells, or is a synonym of. */
function createLookup<Key extends string>(synonymsByKey: Record<Key, string[]>) {
  const keyByLabel = new Map<string, Key>();
  for (const key in synonymsByKey) {
    for (const label of [key, ...synonymsByKey[key]]) keyByLabel.set(normalizeLabel(label), key);
    keyByLabel.set(key, key);
  }
  return (label: string) => keyByLabel.get(label) ?? keyByLabel.get(normalizeLabel(label));
}

export const OPTION_FIELDS = ["A", "B", "C", "D", "E", "F"] as const;

function listOptionHeaders(label: string): string[] {
  return [`option ${label}`, `choice ${label}`, `选项${label}`, `${label}选项`];
}

export const findField = createLookup({
  id: ["question id", "编号", "题目编号"],
  subject: ["学科", "科目"],
  gradeBand: ["grade", "band", "年级", "学段"],
  language: ["lang", "语言"],
  stem: ["question", "question text", "problem", "题干", "题目"],
  options: ["choices", "选项"],
  A: listOptionHeaders("A"),
  B: listOptionHeaders("B"),
  C: listOptionHeaders("C"),
  D: listOptionHeaders("D"),
  E: listOptionHeaders("E"),
  F: listOptionHeaders("F"),
  answer: ["correct answer", "答案", "正确答案", "参考答案"],
  explanation: ["solution", "steps", "analysis", "解析", "解答", "答案解析"],
  knowledgePoints: ["knowledge point", "topic", "topics", "知识点", "考点"],
  imageUrls: ["image url", "image", "images", "figure", "figures", "图片", "配图"],
  familyId: [],
});

export type Field = NonNullable<ReturnType<typeof findField>>;

export const findSubject = createLookup<Subject>({
  math: ["maths", "mathematics", "数学"],
  chinese: ["语文"],
  english: ["英语"],
  physics: ["物理"],
  chemistry: ["化学"],
  biology: ["生物", "生物学"],
  history: ["历史"],
  geography: ["地理"],
  politics: ["政治", "思想政治", "道德与法治"],
  science: ["科学"],
});

export const findLanguage = createLookup<InterfaceLanguage>({
  zh: ["zh-CN", "zh-Hans", "cn", "chinese", "中文", "汉语"],
  en: ["en-US", "en-GB", "english", "英文", "英语"],
});

const CHINESE_NUMERALS = [
  "一",
  "二",
  "三",
  "四",
  "五",
  "六",
  "七",
  "八",
  "九",
  "十",
  "十一",
  "十二",
];
const CHINESE_STAGES: Record<string, string> = { P: "小", J: "初", S: "高" };

function listGradeNames(grade: string, index: number): string[] {
  const stageName = CHINESE_STAGES[grade[0]] + CHINESE_NUMERALS[Number(grade[1]) - 1];
  const year = index + 1;
  return [stageName, `${CHINESE_NUMERALS[index]}年级`, `${year}年级`, `grade ${year}`, `${year}`];
}

const findGrade = createLookup<string>({
  ...Object.fromEntries(SCHOOL_GRADES.map((grade, index) => [grade, listGradeNames(grade, index)])),
  "P1-P6": ["primary", "小学"],
  "J1-J3": ["junior", "初中"],
  "S1-S3": ["senior", "高中"],
});

/** Converts a label such as `p3`, `初二` or `J1 – J3` to a band. Unknown parts stay as they are. */
export function normalizeGradeBand(label: string): string {
  return label
    .split(/[-–—~～－至到]| to /)
    .map((part) => findGrade(part) ?? part)
    .join("-");
}
