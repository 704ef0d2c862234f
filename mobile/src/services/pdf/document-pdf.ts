import { fitSize, type OcrLine, type Rectangle, type Rotation } from "@dogear/contract";
import type { SharedFile } from "../../device/sharing/sharing-service";
import { type BuildContext, createStageReporter, mapWithProgress } from "./build-context";
import { inspectPagePhoto, type PagePhoto } from "./jpeg-image";
import type { Drawing, Graphic } from "./layout/graphics";
import { PAPER_SIZES } from "./layout/paper-sizes";
import { writePdf } from "./writer/write-pdf";

/** A page has its photo's proportions, and the long edge of A4. */
const PAGE_BOUNDS = { width: PAPER_SIZES.a4.height, height: PAPER_SIZES.a4.height };

export interface DocumentPage extends PagePhoto {
  /** The searchable text. Boxes are fractions of the JPEG as it is stored, before `rotation`. */
  lines?: OcrLine[];
}

/** Rotates a rectangle, in fractions of a photo, together with that photo. */
function rotateBox(box: Rectangle, rotation: Rotation): Rectangle {
  const { x, y, width, height } = box;
  const [right, bottom] = [1 - x - width, 1 - y - height];
  const boxesByRotation = {
    0: box,
    90: { x: bottom, y: x, width: height, height: width },
    180: { x: right, y: bottom, width, height },
    270: { x: y, y: right, width: height, height: width },
  };
  return boxesByRotation[rotation];
}

async function layOutDocumentPage(page: DocumentPage, pageIndex: number): Promise<Drawing> {
  const { image, rotation, ...photoSize } = await inspectPagePhoto(page, pageIndex);
  const { width, height } = fitSize(photoSize, PAGE_BOUNDS);
  const textLayer = (page.lines ?? []).map((line): Graphic => {
    const box = rotateBox(line.box, rotation);
    return {
      kind: "hiddenText",
      text: line.text,
      x: box.x * width,
      y: box.y * height,
      width: box.width * width,
      height: box.height * height,
    };
  });
  const photo: Graphic = { kind: "image", x: 0, y: 0, width, height, image, rotation };
  return { width, height, graphics: [photo, ...textLayer] };
}

/** Builds a PDF of scanned pages. The JPEGs are embedded as they are. */
export async function buildDocumentPdf(
  document: { title: string; pages: DocumentPage[] },
  { loadFont, reportProgress }: BuildContext,
): Promise<SharedFile> {
  const pages = await mapWithProgress(
    document.pages,
    createStageReporter(reportProgress, 0, 0.4),
    layOutDocumentPage,
  );
  const reportWriting = createStageReporter(reportProgress, 0.4, 1);
  return writePdf(document.title, pages, { loadFont, reportProgress: reportWriting });
}
