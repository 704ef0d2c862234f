/** Each canonical character, with the variants that NFKC does not map to it. */
const VARIANTS = {
  "-": "−–—‐‑‒―",
  "×": "*∗✕✖⨯·⋅•∙",
  "/": "⁄∕",
  "≤": "⩽≦",
  "≥": "⩾≧",
  "°": "∘˚",
  "△": "Δ∆",
  "~": "∼〜",
  "≅": "≌",
  "'": "′’‘`",
  '"': "“”",
  ",": "、",
  ":": "∶",
  "[": "【〔",
  "]": "】〕",
};

const CANONICAL_CHARACTERS = new Map(
  Object.entries(VARIANTS).flatMap(([canonical, variants]) =>
    Array.from(variants, (variant) => [variant, canonical] as const),
  ),
);
const VARIANT = new RegExp(`[${Object.values(VARIANTS).join("")}]`, "g");

/** Maps full-width forms and typographic variants to one canonical character. Keeps case. */
export function foldCharacters(text: string): string {
  return text
    .normalize("NFKC")
    .replace(VARIANT, (variant) => CANONICAL_CHARACTERS.get(variant) ?? variant);
}
