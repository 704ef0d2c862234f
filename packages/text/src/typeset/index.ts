export * from "./outline-formula";
export * from "./typeset-formula";
