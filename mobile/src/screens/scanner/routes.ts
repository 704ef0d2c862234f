import type { DocumentKind } from "@dogear/contract";

export type ScannerParamList = {
  /** With `documentId`, the pages are appended to that document. */
  Scan: { mode: DocumentKind | "translate"; documentId?: string };
  RetakePage: { pageId: string };
  AdjustCorners: { pageId: string };
  Document: { documentId: string };
  PageEditor: { documentId: string; pageId: string };
  /** Without `pageId`, it opens at the stored reading position. */
  Reader: { documentId: string; pageId?: string };
};

export const scannerScreens = {
  Scan: () => () => null,
  RetakePage: () => () => null,
  AdjustCorners: () => () => null,
  Document: () => () => null,
  PageEditor: () => () => null,
  Reader: () => () => null,
};
