export * from "./fold-characters";
export * from "./normalize";
export * from "./options";
export { convertQueryToPlainText, convertToPlainText } from "./plain-text";
export * from "./segments";
export { getShingleHashes } from "./shingles";
