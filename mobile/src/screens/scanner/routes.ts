import type { DocumentKind } from "@dogear/contract";
import { DocumentScreen } from "../document/DocumentScreen";
import { PageEditorScreen } from "../document/page-editor/PageEditorScreen";
import { ReaderScreen } from "../reader/ReaderScreen";
import { AdjustCornersScreen } from "./corners/AdjustCornersScreen";
import { RetakePageScreen } from "./RetakePageScreen";
import { ScanScreen } from "./ScanScreen";

export type ScannerParamList = {
  /** `documentId` appends to that document. `nextScreen` opens in place of a new document. */
  Scan: { mode: DocumentKind | "translate"; documentId?: string; nextScreen?: "PickQuestions" };
  RetakePage: { pageId: string };
  AdjustCorners: { pageId: string };
  Document: { documentId: string };
  PageEditor: { documentId: string; pageId: string };
  /** Without `pageId`, it opens at the stored reading position. */
  Reader: { documentId: string; pageId?: string };
};

export const scannerScreens = {
  Scan: () => ScanScreen,
  RetakePage: () => RetakePageScreen,
  AdjustCorners: () => AdjustCornersScreen,
  Document: () => DocumentScreen,
  PageEditor: () => PageEditorScreen,
  Reader: () => ReaderScreen,
};
