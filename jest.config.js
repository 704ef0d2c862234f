module.exports = {
  roots: ["packages", "backend/src", "mobile", "dev", "test"],
  testMatch: ["**/*.spec.ts"],
  // Each worker loads the server's modules once. Jest's own runner loads them again for every spec.
  // The child-process variant can hang, when one worker starts later than the other.
  runner: "jest-light-runner",
  globalSetup: "./test/support/jest-global-setup.js",
  setupFiles: ["./test/support/jest-register-hooks.mjs"],
  transform: {},
  maxWorkers: 2,
};
