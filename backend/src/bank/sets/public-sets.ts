import type { QuestionSource } from "@dogear/contract";
import type { ImportEntry } from "../import/import-types";
import { readGaokao } from "./gaokao";
import { readGsm8k } from "./gsm8k";
import { readTalScq5k } from "./tal-scq5k";

export interface PublicSet {
  source: QuestionSource;
  /** `owner/name` on GitHub. */
  repository: string;
  commit: string;
  /** Reads a copy of the repository. */
  readEntries: (directory: string) => AsyncIterable<ImportEntry>;
}

export const PUBLIC_SETS = {
  "tal-scq5k": {
    source: { name: "TAL-SCQ5K", license: "MIT" },
    repository: "math-eval/TAL-SCQ5K",
    commit: "8a66d6e14c65",
    readEntries: readTalScq5k,
  },
  gsm8k: {
    source: { name: "GSM8K", license: "MIT" },
    repository: "openai/grade-school-math",
    commit: "3101c7d50724",
    readEntries: readGsm8k,
  },
  "gaokao-bench": {
    source: { name: "GAOKAO-Bench", license: "Apache-2.0" },
    repository: "OpenLMLab/GAOKAO-Bench",
    commit: "6dbb24f8d843",
    readEntries: (directory) => readGaokao("gaokao-bench", directory),
  },
  "gaokao-mm": {
    source: { name: "GAOKAO-MM", license: "Apache-2.0" },
    repository: "OpenMOSS/GAOKAO-MM",
    commit: "76d5193c8965",
    readEntries: (directory) => readGaokao("gaokao-mm", directory),
  },
} satisfies Record<string, PublicSet>;

export type PublicSetName = keyof typeof PUBLIC_SETS;

export function isPublicSetName(name: string): name is PublicSetName {
  return Object.hasOwn(PUBLIC_SETS, name);
}
