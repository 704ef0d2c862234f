import {
  compileCondition,
  compileFormula,
  type Condition,
  type Formula,
  type Names,
} from "../expression/compile-expression";
import type { Scope } from "../expression/exact-numbers";
import { NUMBER_FORMATS, type NumberFormat } from "./number-formats";

/** `<formula>` or `<formula|format symbol>`. */
export interface Placeholder {
  kind: "placeholder";
  source: string;
  formula: Formula;
  formatName: string;
  format: NumberFormat;
  symbol: string;
}

/** `[s]` or `[is|are]`, which agrees with the previous placeholder of its line. */
interface Inflection {
  kind: "inflection";
  singular: string;
  plural: string;
}

export type TemplatePart = Placeholder | Inflection | { kind: "text"; text: string };

interface TemplateLine {
  isShown: Condition;
  parts: TemplatePart[];
}

export type Template = TemplateLine[];

const LINE_CONDITION = /^\[if ([^\]]+)\] /;
/** A `<` that is followed by a space is a less-than sign. */
const PLACEHOLDER_OR_INFLECTION = /(<[^\s<>][^<>]*>|\[(?:[a-z]+\|)?[a-z]+\])/;

export function compileTemplate(source: string, names: Names): Template {
  return source.split("\n").map((line) => {
    const conditionSource = LINE_CONDITION.exec(line)?.[1];
    const tokens = line.replace(LINE_CONDITION, "").split(PLACEHOLDER_OR_INFLECTION);
    return {
      isShown: conditionSource ? compileCondition(conditionSource, names) : () => true,
      // `split` puts the captured separators at the odd indexes.
      parts: tokens.map((token, index) =>
        index % 2 === 0 ? { kind: "text", text: token } : compileToken(token, names),
      ),
    };
  });
}

function compileToken(token: string, names: Names): Placeholder | Inflection {
  const fields = token.slice(1, -1).split("|");
  if (token.startsWith("[")) {
    const [singular, plural] = fields.length === 2 ? fields : ["", fields[0]];
    return { kind: "inflection", singular, plural };
  }
  const [source, formatSource = "decimal"] = fields;
  const [formatName, symbol = ""] = formatSource.split(" ");
  const format = NUMBER_FORMATS.get(formatName);
  if (!format) throw new Error(`unknown format "${formatName}" in ${token}`);
  const formula = compileFormula(source, names);
  return { kind: "placeholder", source, formula, formatName, format, symbol };
}

export function listPlaceholders(template: Template): Placeholder[] {
  return template.flatMap((line) => line.parts).filter((part) => part.kind === "placeholder");
}

/** Renders the lines whose condition holds, separated by newlines. */
export function renderTemplate(template: Template, scope: Scope): string {
  return template
    .filter((line) => line.isShown(scope))
    .map((line) => renderLine(line, scope))
    .join("\n");
}

function renderLine(line: TemplateLine, scope: Scope): string {
  let text = "";
  let isSingular = false;
  for (const part of line.parts) {
    if (part.kind === "placeholder") {
      const value = part.formula(scope);
      isSingular = value.equals(1);
      text += part.format(value, part.symbol);
    } else if (part.kind === "inflection") {
      text += isSingular ? part.singular : part.plural;
    } else {
      text += part.text;
    }
  }
  return text;
}
