import { register } from "node:module";

// jest-light-runner loads each spec with import().
register("./jest-module-hooks.mjs", import.meta.url);
