import {
  getTesseractFileName,
  listPaddleLanguages,
  TESSERACT_LANGUAGES,
} from "@dogear/vision/multilingual";
import { MODEL_FILE_NAMES } from "@dogear/vision/ocr";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { type BundledFileName, SERVER_ONLY_LANGUAGES } from "../src/device/recognizer/protocol";
import { bundlePage, bundleScript } from "./bundle-page";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/generated");

type FileContents = Partial<Record<BundledFileName, Buffer>>;

function readModelFiles(modelsDirectory: string): FileContents {
  const readModelFile = (fileName: string) => {
    const filePath = path.join(modelsDirectory, fileName);
    if (!existsSync(filePath)) throw new Error(`${filePath} is missing. Run \`npm run models\`.`);
    return readFileSync(filePath);
  };
  const dictionary = readModelFile(MODEL_FILE_NAMES.dictionary);
  const files: FileContents = {
    dictionary,
    manifest: readModelFile(MODEL_FILE_NAMES.manifest),
    detection_model: readModelFile(MODEL_FILE_NAMES.detection),
    recognition_model: readModelFile(MODEL_FILE_NAMES.recognition),
  };
  const paddleLanguages = listPaddleLanguages(JSON.parse(dictionary.toString()));
  for (const language of TESSERACT_LANGUAGES) {
    if (paddleLanguages.includes(language) || SERVER_ONLY_LANGUAGES.includes(language)) continue;
    files[`tesseract_${language}`] = readModelFile(getTesseractFileName(language));
  }
  return files;
}

async function buildRuntimeFiles(): Promise<FileContents> {
  // onnxruntime-web does not export its binaries, which lie beside its entry point.
  const runtimeDirectory = path.dirname(require.resolve("onnxruntime-web"));
  return {
    page: await bundlePage(),
    model_worker: await bundleScript("model.worker.ts"),
    onnx_runtime: readFileSync(path.join(runtimeDirectory, "ort-wasm-simd.wasm")),
    tesseract_worker: readFileSync(require.resolve("tesseract.js/dist/worker.min.js")),
    tesseract_core: readFileSync(
      require.resolve("tesseract.js-core/tesseract-core-simd-lstm.wasm.js"),
    ),
  };
}

/** Metro bundles only statically imported assets, and the set of files depends on the weights. */
function createIndexModule(fileNames: string[]): Buffer {
  const imports = fileNames.map((name) => `import ${name} from "./${name}.bin";\n`).join("");
  const fields = fileNames.join(", ");
  return Buffer.from(
    `${imports}\nexport const assetModuleIds: Record<string, number> = { ${fields} };\n`,
  );
}

/** An unchanged file keeps its modification time, so Metro does not hash it again. */
function writeChangedFile(fileName: string, content: Buffer): void {
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  if (!existsSync(filePath) || !readFileSync(filePath).equals(content))
    writeFileSync(filePath, content);
}

/** Writes the recognizer's page, runtimes and models as assets of the app. */
export async function buildRecognizerAssets(modelsDirectory: string): Promise<void> {
  const files = { ...readModelFiles(modelsDirectory), ...(await buildRuntimeFiles()) };
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeChangedFile(`${name}.bin`, content);
  writeChangedFile("recognizer-assets.ts", createIndexModule(Object.keys(files)));
}
