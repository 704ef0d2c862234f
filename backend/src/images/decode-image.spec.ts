import { MersenneTwister19937, Random } from "random-js";
import sharp from "sharp";
import { decodeImage, reencodeImage } from "./decode-image";

function createImage(width: number, height: number, background = "white") {
  return sharp({ create: { width, height, channels: 3, background } });
}

function createNoiseImage() {
  const random = new Random(MersenneTwister19937.seed(1));
  const pixels = Uint8Array.from({ length: 100 * 100 * 3 }, () => random.integer(0, 255));
  return sharp(pixels, { raw: { width: 100, height: 100, channels: 3 } });
}

describe("decodeImage", () => {
  test("refuses an empty file", async () => {
    await expect(decodeImage(Buffer.alloc(0))).rejects.toMatchObject({ code: "EMPTY_FILE" });
  });

  test.each([
    ["text", "not an image"],
    ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])("refuses a %s file", async (_kind, content) => {
    await expect(decodeImage(Buffer.from(content))).rejects.toMatchObject({
      code: "UNREADABLE_IMAGE",
    });
  });

  test.each(["jpeg", "png", "webp"] as const)("refuses a truncated %s", async (format) => {
    const file = await createNoiseImage().toFormat(format).toBuffer();
    for (const byteCount of [40, file.length >> 1])
      await expect(decodeImage(file.subarray(0, byteCount))).rejects.toMatchObject({
        code: "TRUNCATED_IMAGE",
      });
  });

  test("refuses more than 60 megapixels from the header alone", async () => {
    const file = await createImage(16, 16).jpeg().toBuffer();
    const frameHeaderIndex = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(8_000, frameHeaderIndex + 5);
    file.writeUInt16BE(7_501, frameHeaderIndex + 7);
    await expect(decodeImage(file)).rejects.toMatchObject({ code: "FILE_TOO_LARGE" });
  });

  test("reduces the long edge to 2,000 px", async () => {
    const image = await decodeImage(await createImage(4_000, 100).jpeg().toBuffer());
    expect([image.width, image.height]).toEqual([2_000, 50]);
  });

  test.each([
    ["grayscale", () => createImage(2, 1).toColorspace("b-w").png()],
    ["grayscale with alpha", () => createImage(2, 1).toColorspace("b-w").ensureAlpha().png()],
    ["16-bit", () => createImage(2, 1).toColorspace("rgb16").png()],
  ])("converts %s pixels to 8-bit RGB", async (_kind, encode) => {
    const { data } = await decodeImage(await encode().toBuffer());
    expect([...data]).toEqual(Array(6).fill(255));
  });
});

describe("reencodeImage", () => {
  test("applies the EXIF orientation and removes the EXIF data", async () => {
    const file = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const metadata = await sharp(await reencodeImage(file)).metadata();
    expect([metadata.width, metadata.height, metadata.exif]).toEqual([20, 40, undefined]);
  });
});
