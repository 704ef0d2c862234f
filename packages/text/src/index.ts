export * from "./segments";
