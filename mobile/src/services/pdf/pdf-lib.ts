// The package's ES module build crashes under Metro, because of how it imports tslib.
export {
  JpegEmbedder,
  PDFContext,
  PDFDocument,
  PDFName,
  PDFRef,
  PDFStream,
  PDFString,
  mergeUint8Arrays,
} from "pdf-lib/cjs/index.js";
