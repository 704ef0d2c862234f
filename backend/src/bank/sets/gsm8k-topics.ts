const DEFAULT_POINT_ID = "math-multi-step-problems";

/** GSM8K has no topic labels. The first rule that matches names the hardest idea in a problem. */
export const POINT_RULES: [pointId: string, stemPattern: RegExp][] = [
  ["math-simple-probability", /probability|\bchances?\b/i],
  ["math-cuboids", /\bvolume\b.*\b(?:feet|inches|meters)|cubic/i],
  ["math-perimeter", /perimeter/i],
  ["math-rectangle-area", /\barea of|square (?:f[eo]+t|inch|meter|yard)/i],
  ["math-interest-and-tax", /^(?=.*%).*\b(?:interest|tax(?:es)?)\b/i],
  ["math-discount-and-profit", /discount|% off|profit/i],
  ["math-percentages", /%|percent/i],
  ["math-ratios", /\bratio\b/i],
  ["math-averages", /(?:the|their|his|her) average(?! speed)[^.;]*[.?]$/i],
  ["math-age-problems", /how old|years (?:older|younger)|as old as|\bages\b/i],
  [
    "math-speed-distance-time",
    /\bspeed\b|\bmph\b|(?:miles|meters|km|feet)(?: per | an |\/)(?:h|min|sec)/i,
  ],
  [
    "math-fraction-problems",
    /\d\/\d|\b(?:a|one|two|three)[ -](?:third|fourth|fifth|sixth|quarter)s? (?:of|as|the)\b/i,
  ],
  ["math-times-as-many", /(?:times|twice|thrice|half) (?:as|the|more|that|what)\b/i],
  ["math-earning-and-saving", /^(?=.*\$).*\b(?:earn|sav(?:e|ing)|salary|allowance|wage)/i],
  ["math-money-and-shopping", /[$£€]|\b(?:dollars?|cents?)\b/i],
  ["math-fraction-problems", /\bhalf of (?:the|his|her|them|it|what)\b/i],
  [
    "math-comparison-problems",
    /\b(?:more|fewer|less|longer|shorter|taller|heavier|lighter)\b[^.?]{0,30} than\b/i,
  ],
];

export function findWordProblemPointId(stem: string): string {
  return POINT_RULES.find(([, pattern]) => pattern.test(stem))?.[0] ?? DEFAULT_POINT_ID;
}
