const swcOptions = {
  jsc: {
    target: "es2022",
    parser: { syntax: "typescript", decorators: true },
    transform: { legacyDecorator: true, decoratorMetadata: true, useDefineForClassFields: false },
  },
};

module.exports = {
  roots: ["packages", "backend/src", "mobile", "dev", "test"],
  testMatch: ["**/*.spec.ts"],
  testEnvironment: "./test/support/jest-environment.js",
  globalSetup: "./test/support/jest-global-setup.js",
  transform: { "\\.[jt]s$": ["@swc/jest", swcOptions] },
  // jose ships only ES modules.
  transformIgnorePatterns: ["/node_modules/(?!jose/)", "/test/support/jest-"],
  testTimeout: 60_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: "1GB",
};
