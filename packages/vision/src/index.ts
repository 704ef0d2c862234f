export * from "./image";
export * from "./recognized-page";
