import { createHash } from "node:crypto";
import { readFile, realpath } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import type { Figure } from "../figures.service";
import { RecordError } from "./import-types";

const MAX_FIGURE_EDGE_PX = 1_200;

/** Figures are public, so a record must not be able to name a file outside its own directory. */
async function resolveInsideDirectory(directory: string, relativePath: string): Promise<string> {
  const rootPath = await realpath(directory);
  const filePath = await realpath(path.resolve(rootPath, relativePath.replaceAll("\\", "/")));
  if (!filePath.startsWith(path.join(rootPath, path.sep)))
    throw new Error(`it is outside ${directory}`);
  return filePath;
}

/** Re-encodes an image upright, without metadata, and on white so that it shows in a dark theme. */
async function encodeFigure(file: Buffer): Promise<Figure> {
  const image = sharp(file);
  const format = (await image.metadata()).format === "jpeg" ? "jpeg" : "png";
  const content = await image
    .autoOrient()
    .resize(MAX_FIGURE_EDGE_PX, MAX_FIGURE_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .toFormat(format)
    .toBuffer();
  const id = createHash("sha256").update(file).digest("hex");
  return { id, mimeType: `image/${format}`, content };
}

export async function readFigure(directory: string, relativePath: string): Promise<Figure> {
  if (/^https?:/i.test(relativePath)) {
    throw new RecordError(
      `figure "${relativePath}" is a URL; save the image in ${directory} and give its file name`,
    );
  }
  try {
    return await encodeFigure(
      await readFile(await resolveInsideDirectory(directory, relativePath)),
    );
  } catch (error) {
    throw new RecordError(`figure "${relativePath}" cannot be read (${String(error)})`);
  }
}
