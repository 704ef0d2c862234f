import { createHash } from "node:crypto";
import type { Wording } from "../data/definitions";
import { computeIfDefined, type Scope } from "../expression/exact-numbers";
import type { Family } from "./compile-family";
import type { Variant } from "./compile-variant";
import { sampleParameters } from "./sample-parameters";
import { renderWording, workFamily } from "./work-family";

export interface FamilyQuestion {
  /** Depends only on the family's id, the variant's id and the parameters' names and values. */
  id: string;
  scope: Scope;
  zh: Wording;
  en: Wording;
}

const QUESTIONS_PER_FAMILY = 72;
const ID_HASH_LENGTH = 12;

/** Lists the bank's questions of `family`. Throws if one of them fails the family's check. */
export function expandFamily(family: Family): FamilyQuestion[] {
  const maxCount = Math.ceil(QUESTIONS_PER_FAMILY / family.variants.length);
  return family.variants.flatMap((variant) => expandVariant(family, variant, maxCount));
}

export function expandVariant(
  family: Family,
  variant: Variant,
  maxCount: number,
): FamilyQuestion[] {
  const questionsByKey = new Map<string, FamilyQuestion>();
  for (const parameters of sampleParameters(family, variant)) {
    const scope = workFamily(family, variant, parameters);
    if (!scope || !computeIfDefined(() => family.passesBankFilter(scope))) continue;
    const zh = renderWording(variant, "zh", scope);
    const en = renderWording(variant, "en", scope);
    if (!zh || !en) continue;

    const key = `${variant.id}: ${formatParameters(parameters)}`;
    if (!family.passesCheck(scope)) throw new Error(`check: fails for variant ${key}`);
    const hash = createHash("sha256").update(key).digest("hex").slice(0, ID_HASH_LENGTH);
    questionsByKey.set(key, { id: `${family.id}-${hash}`, scope, zh, en });
    if (questionsByKey.size === maxCount) break;
  }
  if (questionsByKey.size === 0) throw new Error(`bank: variant ${variant.id} has no question`);
  return [...questionsByKey.values()];
}

function formatParameters(parameters: Scope): string {
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${value.toFraction()}`)
    .sort()
    .join(", ");
}
