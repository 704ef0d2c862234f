import {
  getTesseractFileName,
  TESSERACT_CODES,
  TESSERACT_LANGUAGES,
} from "@dogear/vision/multilingual";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { Parser } from "tar";
import { parse as parseYaml } from "yaml";
import { z } from "zod";
import { downloadFile, type ProgressReporter } from "./download-file";
import type { PaddleSource, RemoteFile } from "./model-sources";
import { hasTesseractData, writeModelFile, writePaddleModels } from "./models-directory";

const recognitionConfigSchema = z.object({
  PostProcess: z.object({ character_dict: z.array(z.string()) }),
});

function extractFile(archive: Buffer, fileName: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const parser = new Parser({
      filter: (entryPath) => path.posix.basename(entryPath) === fileName,
      onReadEntry: (entry) => resolve(entry.concat()),
    });
    parser.on("error", reject);
    parser.on("end", () => reject(new Error(`The archive has no file named ${fileName}.`)));
    parser.end(archive);
  });
}

function parseDictionary(configFile: Buffer): string[] {
  // The failsafe schema keeps entries such as 0 and ~ as strings.
  const config: unknown = parseYaml(configFile.toString(), { schema: "failsafe" });
  return recognitionConfigSchema.parse(config).PostProcess.character_dict;
}

/** Replaces the installed PP-OCR models, but only after both downloads are verified. */
export async function installPaddleModels(
  modelsDirectory: string,
  source: PaddleSource,
  reportProgress: ProgressReporter,
): Promise<void> {
  const detectionArchive = await downloadFile(source.detectionArchive, reportProgress);
  const recognitionArchive = await downloadFile(source.recognitionArchive, reportProgress);
  await writePaddleModels(modelsDirectory, {
    manifest: source.manifest,
    detection: await extractFile(detectionArchive, "inference.onnx"),
    recognition: await extractFile(recognitionArchive, "inference.onnx"),
    dictionary: parseDictionary(await extractFile(recognitionArchive, "inference.yml")),
  });
}

export async function installRussianData(
  modelsDirectory: string,
  source: RemoteFile,
  reportProgress: ProgressReporter,
): Promise<void> {
  if (hasTesseractData(modelsDirectory, "ru")) return;
  await writeModelFile(
    modelsDirectory,
    getTesseractFileName("ru"),
    await downloadFile(source, reportProgress),
  );
}

/** Unpacks the missing data of the languages that come with tesseract.js's npm packages. */
export async function installPackagedTesseractData(modelsDirectory: string): Promise<void> {
  for (const language of TESSERACT_LANGUAGES) {
    if (language === "ru" || hasTesseractData(modelsDirectory, language)) continue;
    const fileName = getTesseractFileName(language);
    await writeModelFile(
      modelsDirectory,
      fileName,
      await readPackagedTesseractData(TESSERACT_CODES[language]),
    );
  }
}

async function readPackagedTesseractData(code: string): Promise<Buffer> {
  const filePath = require.resolve(
    `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`,
  );
  return gunzipSync(await readFile(filePath));
}
