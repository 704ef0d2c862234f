export * from "./image";
export { findConnectedComponents } from "./ocr/connected-components";
export * from "./recognized-page";
export { clampValue, getMedian } from "./statistics";
