import { i18n } from "../../../i18n";
import {
  centerLines,
  concatenateLines,
  createGap,
  createRule,
  type Line,
} from "../../pdf/layout/lines";
import type { Block } from "../../pdf/layout/pagination";
import { layOutLabel, layOutPlainText } from "../../pdf/layout/text-layout";
import type { TextStyle } from "../../pdf/layout/text-style";

const TITLE_FONT_SIZE = 20;
const BLANK_WIDTHS = { name: 150, date: 100 };
const RULE_WIDTHS = { blank: 0.5, header: 1 };
const GAPS = { label: 6, fields: 36, aboveFields: 14, aboveRule: 12, belowRule: 18 };

function layOutNameLine(style: TextStyle): Line[] {
  const fields = (["name", "date"] as const).map((field) => {
    const label = layOutLabel(i18n.t(`export:print.${field}`), style);
    const blank = createRule(BLANK_WIDTHS[field], RULE_WIDTHS.blank, style.color);
    return concatenateLines([label, blank], GAPS.label);
  });
  return centerLines([concatenateLines(fields, GAPS.fields)], style.width);
}

export function layOutHeader(
  { title, hasNameLine }: { title: string; hasNameLine: boolean },
  style: TextStyle,
): Block {
  const titleLines = layOutPlainText(title, { ...style, size: TITLE_FONT_SIZE, isBold: true });
  const lines = [
    ...centerLines(titleLines, style.width),
    ...(hasNameLine ? [createGap(GAPS.aboveFields), ...layOutNameLine(style)] : []),
    createGap(GAPS.aboveRule),
    createRule(style.width, RULE_WIDTHS.header, style.color),
  ];
  return { lines, gapAfter: GAPS.belowRule };
}
