export * from "./typeset-formula";
