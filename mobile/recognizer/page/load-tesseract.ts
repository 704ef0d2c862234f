import {
  createTesseractLineReader,
  TESSERACT_CODES,
  TESSERACT_PARAMETERS,
  type TesseractLanguage,
} from "@dogear/vision/multilingual";
import type { LineReader } from "@dogear/vision/ocr";
import { createWorker, OEM, type Worker, type WorkerOptions } from "tesseract.js";
import { takeFile, takeScriptUrl } from "./received-files";

function startWorker(language: TesseractLanguage, options: Partial<WorkerOptions>) {
  // tesseract.js reports a failure to load a language only to `errorHandler`.
  return new Promise<Worker>((resolve, reject) => {
    const workerOptions = { ...options, errorHandler: reject };
    createWorker(TESSERACT_CODES[language], OEM.LSTM_ONLY, workerOptions).then(resolve, reject);
  });
}

export function loadTesseractReaders(
  language: TesseractLanguage,
  workerCount: number,
): Promise<LineReader[]> {
  // tesseract.js needs `corePath` to end in "js", and appends a file name to `langPath`.
  // A fragment allows both, since it is ignored when a blob URL is resolved.
  const options = {
    workerPath: takeScriptUrl("tesseract_worker"),
    corePath: `${takeScriptUrl("tesseract_core")}#.js`,
    langPath: `${URL.createObjectURL(takeFile(`tesseract_${language}`))}#`,
    workerBlobURL: false,
    gzip: false,
    cacheMethod: "none",
  };
  const loadReader = async () => {
    const worker = await startWorker(language, options);
    await worker.setParameters(TESSERACT_PARAMETERS);
    return createTesseractLineReader(
      async (imageFile) => (await worker.recognize(new Blob([imageFile as BlobPart]))).data,
    );
  };
  return Promise.all(Array.from({ length: workerCount }, loadReader));
}
