const CHINESE_NUMERAL = /[零〇一二两三四五六七八九十百千万亿半]/;
const ENGLISH_NUMBER_WORD =
  /\b(?:zero|one|once|tw[oeil]|thr[ei][ec]|thir[dt]|four|forty|fi(?:ve|ft|rst)|second|six|seven|eight|nin[et]|ten(?:th)?s?\b|eleven|hundred|thousand|[mb]illion|hal[fv]|quarter|double|triple|dozen)/i;
const CHINESE_DECIDING_WORD =
  /[不没无非最多少大小加减乘除和差积商增正负奇偶长短宽高低快慢对错前后左右内外升降米克吨元角分时秒]/;
const ENGLISH_DECIDING_WORD =
  /\b(?:no[rt]?|none|never|neither|cannot|except|more|most|less|least|few\w*|\w+est|older|lower|last|(?:in|de)creas\w+|m(?:ax|in)\w*|sum|difference|product|quotient|odd|even|true|false|(?:in)?correct|before|after|area|perimeter|\w*met(?:er|re)s?|\w*grams?|[ckm]?[mgl])\b/i;

export function hasNumberWord(text: string): boolean {
  return CHINESE_NUMERAL.test(text) || ENGLISH_NUMBER_WORD.test(text);
}

/**
 * True when `text` has a word that is known to change an answer. Any other changed word also rules
 * out `same`; this list only makes a verdict stricter.
 */
export function hasDecidingWord(text: string): boolean {
  return (
    hasNumberWord(text) || CHINESE_DECIDING_WORD.test(text) || ENGLISH_DECIDING_WORD.test(text)
  );
}
