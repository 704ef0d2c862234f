export * from "./paragraphs";
export * from "./words";
export * from "./stem-preview";
