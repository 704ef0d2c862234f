import { applyReplacements, type Replacement } from "../../markup/prose";

export const CELL_SEPARATOR = " | ";

const TABLE = /\\begin\{(tabular|array)\}\{[^{}]*\}(.*?)\\end\{\1\}/gs;

const BODY_REPLACEMENTS: Replacement[] = [
  [/\\hline|\\cline ?\{[^{}]*\}|\s+/g, " "],
  [/\\text ?\{([^{}]*)\}/g, "$1"],
  [/\\multi(?:row|column)(?:\[\w\])?\{\d+\}\{[^{}]*\}\{((?:[^{}]|\{[^{}]*\})*)\}/g, "$1"],
];

function formatRow(row: string): string {
  const cells = row.split("&").map((cell) => cell.trim());
  if (cells.every((cell) => !cell)) return "";
  const optionLabel = /^([A-D])[.．]?$/.exec(cells[0])?.[1];
  if (optionLabel) return `${optionLabel}. ${cells.slice(1).join(CELL_SEPARATOR)}`;
  return cells.map((cell) => cell || "—").join(CELL_SEPARATOR);
}

/** Rewrites each LaTeX table in `prose` as one line a row, which wraps on a narrow screen. */
export function flattenTables(prose: string): string {
  return prose.replace(TABLE, (_table, _environment, body: string) => {
    const rows = applyReplacements(body, BODY_REPLACEMENTS).split("\\\\");
    return `\n${rows.map(formatRow).join("\n")}\n`;
  });
}
