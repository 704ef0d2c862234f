// The package's root exports only the types of this module, so the app never evaluates its schemas.
export * from "./account";
export * from "./bank";
export * from "./generation";
export * from "./geometry";
export * from "./media";
export * from "./membership";
export * from "./recognition";
export * from "./search";
export * from "./status";
export * from "./sync";
