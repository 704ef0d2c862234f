import type { SharedFile } from "../../../device/sharing/sharing-service";
import { type BuildContext, createStageReporter, mapWithProgress } from "../build-context";
import type { Drawing } from "../layout/graphics";
import { PDFDocument, PDFName } from "../pdf-lib";
import { paintPage } from "./page-operators";
import { PdfResources } from "./pdf-resources";

export function createPdfFile(title: string, bytes: Uint8Array): SharedFile {
  return { fileName: `${title}.pdf`, mimeType: "application/pdf", bytes };
}

/** Writes a PDF whose only metadata is `title`, so the same content always gives the same bytes. */
export async function writePdf(
  title: string,
  pages: Drawing[],
  { loadFont, reportProgress }: BuildContext,
): Promise<SharedFile> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title, { showInWindowTitleBar: true });
  const { context } = document;
  const resources = new PdfResources(context, await loadFont("latin"));

  await mapWithProgress(pages, createStageReporter(reportProgress, 0, 0.5), (page) => {
    const contents = context.flateStream(paintPage(page, resources));
    const { node } = document.addPage([page.width, page.height]);
    node.set(PDFName.Contents, context.register(contents));
    node.set(PDFName.Resources, resources.finishPage());
  });
  await mapWithProgress(
    [...resources.embeddedFonts.values()],
    createStageReporter(reportProgress, 0.5, 0.6),
    (font) => font.writeObjects(),
  );
  const bytes = await document.save({ useObjectStreams: false });
  await mapWithProgress(
    resources.jpegStreams,
    createStageReporter(reportProgress, 0.6, 1),
    (stream) => stream.fillContents(bytes),
  );
  return createPdfFile(title, bytes);
}
