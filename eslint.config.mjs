import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.spec.ts", "test/**"];

/** Forbids imports of `forbiddenLayers` from `layers`, all of them directories of mobile/src. */
function restrictMobileLayers(layers, forbiddenLayers) {
  const toPath = (layer) => `./mobile/src/${layer}`;
  return { target: layers.map(toPath), from: forbiddenLayers.map(toPath) };
}

const importZones = [
  { target: ["./mobile", "./backend", "./packages"], from: ["./dev", "./test", "./bench"] },
  { target: "./packages", from: ["./mobile", "./backend"] },
  { target: "./mobile", from: "./backend" },
  { target: "./backend", from: "./mobile" },
  restrictMobileLayers(["services", "offline", "stores"], ["screens", "navigation", "components"]),
  restrictMobileLayers(
    ["api", "device"],
    ["screens", "navigation", "components", "services", "offline", "stores"],
  ),
  restrictMobileLayers(
    ["components", "theme", "i18n"],
    ["screens", "navigation", "services", "offline", "stores", "api"],
  ),
];

/** Chromium and Node have these, so no test would notice their absence. */
const MISSING_ON_PHONES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
  { object: "WebAssembly" },
  { object: "Buffer" },
  ...["getRandomValues", "randomUUID", "subtle"].map((property) => ({
    object: "crypto",
    property,
  })),
].map((restriction) => ({ ...restriction, message: "It cannot be relied on in Hermes." }));

export default defineConfig(
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/generated/",
    ".data/",
    "test-results/",
    "playwright-report/",
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-extraneous-class": ["error", { allowWithDecorator: true }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  { files: ["**/*.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["{mobile,backend,packages}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: {
      "import/resolver": { node: { extensions: [".ts", ".tsx"] } },
      "import/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-imports": ["error", { patterns: ["@dogear/dev-*"] }],
      "no-restricted-globals": ["error", "__DEV__"],
    },
  },
  {
    files: [
      "mobile/src/**/*.{ts,tsx}",
      "packages/{contract/src,text/src,vision/src/edges}/**/*.ts",
    ],
    ignores: TEST_FILES,
    rules: { "no-restricted-properties": ["error", ...MISSING_ON_PHONES] },
  },
  {
    files: ["{mobile,dev/app}/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message: "Import lucide-react-native/icons/<name>: the index bundles every icon.",
            },
          ],
        },
      ],
    },
  },
);
