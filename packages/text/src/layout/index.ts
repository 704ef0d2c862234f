export * from "./paragraphs";
export * from "./words";
