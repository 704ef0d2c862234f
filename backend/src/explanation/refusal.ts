/** What the prompt tells the model to reply when it declines. */
export const REFUSAL_MARKER = "NOT_SCHOOLWORK";

/** Models also decline in their own words. */
const REFUSAL_PHRASES = [
  /\bI(?: can['’]?t| cannot| won['’]t| will not|(?: am|['’]m) (?:unable|not able) to) (?:help|assist|answer|provide|comply|fulfill?|do|explain|discuss|continue|solve)\b/i,
  /(?:我|抱歉|对不起)[^。\n]{0,16}(?:无法|不能|没法)[^。，\n]{0,8}(?:回答|解答|提供|帮|协助|满足|处理|讨论)/,
];
const NUMBERED_STEP = /^\s*(?:\d[.)、．]|[(（]\d[)）]|Step \d|第.步|步骤)/im;

/** A reply with steps is no refusal: "I cannot answer without the figure" can precede a method. */
export function isRefusal(reply: string): boolean {
  if (reply.includes(REFUSAL_MARKER)) return true;
  const [firstLine] = reply.split("\n");
  return REFUSAL_PHRASES.some((phrase) => phrase.test(firstLine)) && !NUMBERED_STEP.test(reply);
}
