export const CAUSE_TAGS = ["careless", "concept", "method", "misread"] as const;
export type CauseTag = (typeof CAUSE_TAGS)[number];

export const MAX_TAG_LENGTH = 30;

export function isCauseTag(tag: string): tag is CauseTag {
  return CAUSE_TAGS.some((cause) => cause === tag);
}

/**
 * Splits typed text at commas. A name that equals a known tag or its label, whatever the case or
 * width, becomes that tag.
 */
export function parseTags(text: string, knownTags: { tag: string; label: string }[]): string[] {
  const tagsByName = new Map(
    knownTags.flatMap(({ tag, label }) => [tag, label].map((name) => [name.toLowerCase(), tag])),
  );
  const names = text
    .normalize("NFKC")
    .split(/[,;、]/)
    .map((name) =>
      name
        .replace(/^[\s#]+/, "")
        .replace(/\s+/g, " ")
        .trim(),
    );
  return [
    ...new Set(names.filter(Boolean).map((name) => tagsByName.get(name.toLowerCase()) ?? name)),
  ];
}

export function toggleTag(tags: string[], tag: string): string[] {
  return tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag];
}
