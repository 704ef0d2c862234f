export type ScannerParamList = {
  Scan: { mode: "pages" | "ebook" | "notes" | "translate" };
};

export const scannerScreens = { Scan: () => () => null };
