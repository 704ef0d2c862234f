import { installPaddleModels } from "@dogear/backend/recognition/models/install-models";
import { PADDLE_SOURCE } from "@dogear/backend/recognition/models/model-sources";
import {
  hasTesseractData,
  readDictionary,
  readManifest,
} from "@dogear/backend/recognition/models/models-directory";
import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { create as createTar } from "tar";
import { ensureModels } from "./dev-models";

const RECOGNITION_CONFIG = `Global:
  model_name: PP-OCRv6_small_rec
PostProcess:
  name: CTCLabelDecode
  character_dict:
  - '!'
  - ''''
  - \\
  - '0'
  - n
  - \u3000
  - 题
`;

const publishedFiles = new Map<string, Buffer>();
const publisher = createServer((request, response) => {
  const file = publishedFiles.get(request.url);
  response.writeHead(file ? 200 : 404).end(file);
});
let workDirectory: string;
let modelsDirectory: string;

beforeAll(() => once(publisher.listen(0, "127.0.0.1"), "listening"));
afterAll(() => once(publisher.close(), "close"));
beforeEach(async () => {
  workDirectory = await mkdtemp(path.join(tmpdir(), "dogear-models-"));
  modelsDirectory = path.join(workDirectory, "models");
  jest.spyOn(console, "log").mockImplementation();
  jest.spyOn(console, "warn").mockImplementation();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await rm(workDirectory, { recursive: true });
});

function publishFile(content: Buffer) {
  const urlPath = `/${randomUUID()}`;
  publishedFiles.set(urlPath, content);
  const sha256 = createHash("sha256").update(content).digest("hex");
  return {
    url: `http://127.0.0.1:${publisher.address().port}${urlPath}`,
    byteCount: content.length,
    sha256,
  };
}

async function publishArchive(modelName: string) {
  await mkdir(path.join(workDirectory, modelName));
  await writeFile(path.join(workDirectory, modelName, "inference.onnx"), `${modelName} weights`);
  await writeFile(path.join(workDirectory, modelName, "inference.yml"), RECOGNITION_CONFIG);
  return publishFile(await createTar({ cwd: workDirectory }, [modelName]).concat());
}

async function publishModels() {
  const paddle = {
    manifest: PADDLE_SOURCE.manifest,
    detectionArchive: await publishArchive("det"),
    recognitionArchive: await publishArchive("rec"),
  };
  return { paddle, russian: publishFile(Buffer.from("Russian data")) };
}

describe("installPaddleModels", () => {
  test("extracts both models under their fixed names", async () => {
    await installPaddleModels(modelsDirectory, (await publishModels()).paddle, jest.fn());
    expect(await readFile(path.join(modelsDirectory, "detection.onnx"), "utf8")).toBe(
      "det weights",
    );
    expect(await readFile(path.join(modelsDirectory, "recognition.onnx"), "utf8")).toBe(
      "rec weights",
    );
  });

  test("takes the dictionary from inference.yml", async () => {
    await installPaddleModels(modelsDirectory, (await publishModels()).paddle, jest.fn());
    expect(await readDictionary(modelsDirectory)).toEqual([
      "!",
      "'",
      "\\",
      "0",
      "n",
      "\u3000",
      "题",
    ]);
  });

  test("reports progress", async () => {
    const reportProgress = jest.fn();
    await installPaddleModels(modelsDirectory, (await publishModels()).paddle, reportProgress);
    expect(reportProgress).toHaveBeenCalledWith(expect.stringContaining("100%"));
  });

  test("installs nothing when a hash differs", async () => {
    const { paddle } = await publishModels();
    paddle.recognitionArchive.sha256 = "0".repeat(64);
    await expect(installPaddleModels(modelsDirectory, paddle, jest.fn())).rejects.toThrow(
      "SHA-256",
    );
    expect(existsSync(modelsDirectory)).toBe(false);
  });
});

describe("ensureModels", () => {
  test("falls back to the packaged models when the download fails", async () => {
    const sources = await publishModels();
    sources.paddle.detectionArchive.url += "-missing";
    await ensureModels(modelsDirectory, sources);
    expect((await readManifest(modelsDirectory)).name).toBe("PP-OCRv4");
    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining("PP-OCRv4"));
    expect(hasTesseractData(modelsDirectory, "ru")).toBe(true);
  });

  test("falls back to the packaged models when the downloaded ones cannot read", async () => {
    await ensureModels(modelsDirectory, await publishModels());
    expect((await readManifest(modelsDirectory)).name).toBe("PP-OCRv4");
    expect(console.warn).toHaveBeenCalledWith(expect.stringContaining("detection.onnx"));
  });
});
