import sharp from "sharp";

const FRAME_SIZE = { width: 1200, height: 1600 };
/** Chromium would play a JPEG at 30 frames a second, which takes most of a core. */
const FRAMES_PER_SECOND = 4;

/** BT.601 with limited range. */
const RGB_TO_YUV_MATRIX: sharp.Matrix3x3 = [
  [0.257, 0.504, 0.098],
  [-0.148, -0.291, 0.439],
  [0.439, -0.368, -0.071],
];
const YUV_OFFSETS = [16, 128, 128];

/** Encodes `photo`, fitted into a portrait 3:4 frame, as a Y4M video of one frame. */
export async function encodeCameraVideo(photo: Buffer): Promise<Buffer> {
  const { width, height } = FRAME_SIZE;
  const pixels = await sharp(photo)
    .resize({ width, height, fit: "contain", background: "#ECE9E2" })
    .removeAlpha()
    .recomb(RGB_TO_YUV_MATRIX)
    .linear([1, 1, 1], YUV_OFFSETS)
    .raw()
    .toBuffer();
  const extractPlane = (channel: 0 | 1 | 2, planeWidth: number) =>
    sharp(pixels, { raw: { width, height, channels: 3 } })
      .resize({ width: planeWidth, kernel: "nearest" })
      .extractChannel(channel)
      .raw()
      .toBuffer();
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${width} H${height} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420\nFRAME\n`),
    await extractPlane(0, width),
    await extractPlane(1, width / 2),
    await extractPlane(2, width / 2),
  ]);
}
