export * from "./language-support";
export * from "./multilingual-engine";
export { recognizeText, recognizeTextInLanguage } from "./recognize-text";
export * from "./tesseract-line-reader";
