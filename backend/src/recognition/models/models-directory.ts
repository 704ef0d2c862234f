import { getTesseractFileName, type TesseractLanguage } from "@dogear/vision/multilingual";
import { MODEL_FILE_NAMES, type ModelManifest } from "@dogear/vision/ocr";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

export interface PaddleModels {
  manifest: ModelManifest;
  detection: Buffer;
  recognition: Buffer;
  dictionary: string[];
}

export function hasPaddleModels(modelsDirectory: string): boolean {
  return Object.values(MODEL_FILE_NAMES).every((fileName) =>
    existsSync(path.join(modelsDirectory, fileName)),
  );
}

export function hasTesseractData(modelsDirectory: string, language: TesseractLanguage): boolean {
  return existsSync(path.join(modelsDirectory, getTesseractFileName(language)));
}

export async function readManifest(modelsDirectory: string): Promise<ModelManifest> {
  return JSON.parse(await readFile(path.join(modelsDirectory, MODEL_FILE_NAMES.manifest), "utf8"));
}

export async function readDictionary(modelsDirectory: string): Promise<string[]> {
  return JSON.parse(
    await readFile(path.join(modelsDirectory, MODEL_FILE_NAMES.dictionary), "utf8"),
  );
}

/** Writes atomically, so that an interrupted installation leaves no partial file in use. */
export async function writeModelFile(
  modelsDirectory: string,
  fileName: string,
  content: Buffer | string,
): Promise<void> {
  await mkdir(modelsDirectory, { recursive: true });
  const temporaryPath = path.join(modelsDirectory, `${randomUUID()}.tmp`);
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, path.join(modelsDirectory, fileName));
}

export async function writePaddleModels(
  modelsDirectory: string,
  models: PaddleModels,
): Promise<void> {
  const { manifest, detection, recognition, dictionary } = MODEL_FILE_NAMES;
  // The manifest is absent until the end, so a mix of two sets never counts as installed.
  await rm(path.join(modelsDirectory, manifest), { force: true });
  await writeModelFile(modelsDirectory, detection, models.detection);
  await writeModelFile(modelsDirectory, recognition, models.recognition);
  await writeModelFile(modelsDirectory, dictionary, JSON.stringify(models.dictionary));
  await writeModelFile(modelsDirectory, manifest, JSON.stringify(models.manifest, null, 2));
}
