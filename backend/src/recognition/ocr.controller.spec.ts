import { MAX_PHOTO_BYTES } from "@dogear/contract";
import { DEV_MODELS_DIRECTORY } from "@dogear/dev-server/models/dev-models";
import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { findPostViolation } from "../../../test/production/response-validator";
import {
  createGuestClient,
  type SignedInUser,
  signInUser,
} from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";
import { PooledEngine } from "./pooled-engine";

const QUESTION = "小明有24个苹果";
const QUEUE_SIZE = 3;

// Russian data is left out, since only some machines have it.
const modelsDirectory = mkdtempSync(path.join(tmpdir(), "dogear-models-"));
cpSync(process.env.MODELS_DIR || DEV_MODELS_DIRECTORY, modelsDirectory, {
  recursive: true,
  dereference: true,
  filter: (source) => !source.endsWith("rus.traineddata"),
});
const server = setUpTestServer({
  MODELS_DIR: modelsDirectory,
  RECOGNITION_QUEUE_SIZE: String(QUEUE_SIZE),
});
let client: SignedInUser["client"];
let questionPhoto: Buffer;

beforeAll(async () => {
  ({ client } = await signInUser(server));
  questionPhoto = await renderPhoto(QUESTION, { width: 260, fontSize: 22 });
});
afterAll(() => rmSync(modelsDirectory, { recursive: true }));

function postPhoto(photo: Buffer, lang = "zh") {
  return client.post("/ocr").field("lang", lang).attach("photo", photo, "photo.jpg");
}

async function recognizeText(photo: Buffer, lang?: string) {
  return (await postPhoto(photo, lang).expect(200)).body.text;
}

async function renderTransparentText(color: string) {
  const screenshot = sharp(
    await renderPhoto(QUESTION, { condition: "clean", width: 260, fontSize: 22 }),
  );
  const { width, height } = await screenshot.metadata();
  const alpha = await screenshot.negate().toColorspace("b-w").toBuffer();
  return sharp({ create: { width, height, channels: 3, background: color } })
    .joinChannel(alpha)
    .png();
}

describe("field fault 1: turned photos", () => {
  async function searchPhoto(photo: Buffer) {
    return (await client.post("/search").attach("photo", photo, "photo.jpg").expect(200)).body;
  }

  test.each([
    [1, 0],
    [3, 180],
    [6, 270],
    [8, 90],
  ])("reads a photo with EXIF orientation %i", async (orientation, degrees) => {
    const photo = await sharp(questionPhoto)
      .rotate(degrees)
      .withMetadata({ orientation })
      .toBuffer();
    expect(await searchPhoto(photo)).toMatchObject({ ocrText: QUESTION, photoRotation: 0 });
  });

  test.each([90, 180, 270])("reads a photo turned by %i degrees without EXIF", async (degrees) => {
    const photo = await sharp(questionPhoto).rotate(degrees).toBuffer();
    expect(await searchPhoto(photo)).toMatchObject({
      ocrText: QUESTION,
      photoRotation: 360 - degrees,
    });
  });
});

describe("POST /ocr", () => {
  test.each([
    ["PNG", async () => sharp(questionPhoto).png()],
    ["WebP", async () => sharp(questionPhoto).webp()],
    ["CMYK", async () => sharp(questionPhoto).toColorspace("cmyk").jpeg()],
    ["progressive", async () => sharp(questionPhoto).jpeg({ progressive: true })],
    ["dark-mode", async () => sharp(questionPhoto).negate()],
    ["underexposed", async () => sharp(questionPhoto).linear(0.25, 0)],
    ["skewed", async () => sharp(questionPhoto).rotate(25, { background: "#ddd" })],
    ["transparent, black-text", () => renderTransparentText("black")],
    ["transparent, white-text", () => renderTransparentText("white")],
  ])("reads a %s image as it reads a plain JPEG", async (_kind, convert) => {
    expect(await recognizeText(await (await convert()).toBuffer())).toBe(QUESTION);
  });

  test.each([
    ["zh", "今天的天气很好"],
    ["en", "The weather is very nice today"],
    ["ja", "今日はとてもいい天気です"],
    ["th", "นักเรียนทำการบ้าน"],
    ["vi", "Hôm nay thời tiết rất đẹp"],
    ["fr", "Le garçon va à la fête"],
    ["de", "Das Wetter ist heute schön"],
  ])("detects and reads %s", async (lang, text) => {
    const { body } = await postPhoto(await renderPhoto(text, { width: 600 }), "auto").expect(200);
    expect(body).toMatchObject({ lang, text });
  });

  test("tells a question number from a decimal", async () => {
    const photo = await renderPhoto("3. 25+17=\n1.15+17=", { width: 300 });
    expect(await recognizeText(photo)).toBe("3. 25+17=\n1.15+17=");
  });

  test("locates lines on the photo as it was sent", async () => {
    const photo = await sharp(
      await sharp(questionPhoto).extend({ bottom: 200, extendWith: "copy" }).toBuffer(),
    )
      .rotate(90)
      .toBuffer();
    const [{ box }] = (await postPhoto(photo).expect(200)).body.lines;
    expect(box.x).toBeGreaterThan(0.7);
    expect(box.height).toBeGreaterThan(0.5);
  });

  test("returns no text for a blank page", async () => {
    expect(await recognizeText(await renderPhoto(" ", { width: 120 }), "auto")).toBe("");
  });

  test("reports a language whose data is not installed", async () => {
    const { body } = await postPhoto(questionPhoto, "ru").expect(503);
    expect(body.code).toBe("LANGUAGE_UNAVAILABLE");
  });

  test("refuses an unknown language", () => postPhoto(questionPhoto, "xx").expect(400));

  test("refuses a request without a photo", () => client.post("/ocr").expect(400));

  test("refuses a guest", () => createGuestClient(server).post("/ocr").expect(401));

  test("accepts 10 MB", async () => {
    await postPhoto(Buffer.concat([questionPhoto], MAX_PHOTO_BYTES)).expect(200);
  });

  test("refuses one byte more than 10 MB", async () => {
    const { body } = await postPhoto(Buffer.concat([questionPhoto], MAX_PHOTO_BYTES + 1)).expect(
      413,
    );
    expect(body.code).toBe("FILE_TOO_LARGE");
  });
});

describe("worker pools", () => {
  test("answers fifty simultaneous photos with their text, or with BUSY past the queue size", async () => {
    const responses = await Promise.all(Array.from({ length: 50 }, () => postPhoto(questionPhoto)));
    const outcomes = responses.map(
      ({ body, headers }) => body.text ?? `${body.code} ${headers["retry-after"]}`,
    );
    expect(new Set(outcomes)).toEqual(new Set([QUESTION, "BUSY 5"]));
    expect(outcomes.filter((outcome) => outcome === QUESTION).length).toBeGreaterThan(QUEUE_SIZE);
  });

  test("replaces a worker that has exited", async () => {
    await server.app.get(PooledEngine)["readerPool"]["pool"].threads[0].terminate();
    expect(await recognizeText(questionPhoto)).toBe(QUESTION);
  });
});

test("the response is as the OpenAPI document declares", async () => {
  const response = await postPhoto(questionPhoto);
  expect(await findPostViolation(server, "/ocr", response)).toBeNull();
});
