import { escapeDollarSigns, splitSegments } from "../segments";

const PREVIEW_LENGTH = 180;

/** Shortens a stem for a list row, without cutting through a formula, a word or a number. */
export function createStemPreview(stem: string): string {
  if (stem.length <= PREVIEW_LENGTH) return stem;
  const parts = splitSegments(stem)
    .filter((segment) => segment.start < PREVIEW_LENGTH)
    .map(({ kind, value, start, end }) => {
      if (kind === "math") return `$${value}$`;
      const text =
        end <= PREVIEW_LENGTH
          ? value
          : value.slice(0, PREVIEW_LENGTH - start).replace(/\s*[\w.]*$/, "");
      return escapeDollarSigns(text);
    });
  const preview = parts.join("");
  return preview === stem ? stem : `${preview}…`;
}
