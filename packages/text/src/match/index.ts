export type { PhotoLine, SearchQuery } from "./query";
export * from "./rank-candidates";
