const FIGURE_REFERENCES = [
  /[如见看读据][上下左右]?图(?!书)|[上下左右附该]图(?![书象像])|(?<![地试意企])图(?:中|示|所示|[\s(（]*[\d①-⑳甲乙])/,
  /(?:示意|统计|展开|三视|直方|茎叶|框|电路|装置|流程)图|阴影|涂色部分/,
  /[上下左右][面边方]的?.{0,6}(?:图(?!书)|钟面|数轴|物体)|\(单位:[^)]*\)[.。\s]*$/,
  // "Which of these shapes" needs no figure when the options name the shapes.
  /下列.{0,6}图(?!书|[^]*\nA\. ?[\u4e00-\u9fff])/,
  /\b(?:the|this|each|following|adjoining|accompanying) (?:figure|diagram|net|pictogram)s?\b(?! out)/i,
  /\b(?:figure|diagram|picture|graph|chart|grid|map|shape|image|drawing|number line|clock)s? (?:below|above|shows?|on the (?:left|right))\b/i,
  /\b(?:following|in the|from the) (?:picture|graph|chart|shape|image)s?\b|\bas shown\b|\bshaded\b|\bfig(?:\.|ure) ?\d/i,
];

/** A question that asks for a measurement and gives no quantity must take them from a figure. */
const MEASUREMENT_REQUEST =
  /(?:求|计算).{0,12}(?:面积|体积|容积|周长|度数)|(?:面积|体积|容积|周长).{0,4}多少|多少[平立]方|\b(?:find|what is|work out|calculate) (?:the|its) (?:area|perimeter|volume)/i;
const GIVEN_QUANTITY = /(?<!\()\d|\d(?!\))/;

/** True when folded `text` points to a figure, whose numbers a text comparison cannot check. */
export function hasFigureReference(text: string): boolean {
  if (MEASUREMENT_REQUEST.test(text) && !GIVEN_QUANTITY.test(text)) return true;
  return FIGURE_REFERENCES.some((pattern) => pattern.test(text));
}
