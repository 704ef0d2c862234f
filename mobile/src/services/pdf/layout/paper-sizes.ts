export const PAPER_SIZE_NAMES = ["a4", "letter"] as const;
export type PaperSize = (typeof PAPER_SIZE_NAMES)[number];

/** In points. */
export const PAPER_SIZES = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};
