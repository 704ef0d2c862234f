import { listSettingsClasses } from "@dogear/backend/settings-classes";
import { getMetadataStorage } from "class-validator";
import { readdirSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const EXAMPLE_ENTRIES = [...readFileSync(".env.example", "utf8").matchAll(/^(?:# )?(\w+)=(.*)$/gm)];

function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => path.resolve(directory, filePath));
}

function findVariableNames(filePaths: string[], pattern: RegExp) {
  return filePaths.flatMap((filePath) => readFileSync(filePath, "utf8").match(pattern) ?? []);
}

function listDeclaredClasses() {
  return listFiles("backend/src", /\.settings\.ts$/)
    .flatMap((filePath) => Object.values(createRequire(__filename)(filePath)))
    .filter((exported) => typeof exported === "function");
}

function listPropertyNames(settingsClass) {
  return getMetadataStorage()
    .getTargetValidationMetadatas(settingsClass, "", true, false)
    .map(({ propertyName }) => propertyName);
}

test(".env.example lists exactly the settings of the server, Compose and the app's build", () => {
  const appFiles = ["mobile/index.ts", ...listFiles("mobile/src", /\.tsx?$/)];
  const expectedNames = [
    ...listDeclaredClasses().flatMap(listPropertyNames),
    ...findVariableNames(["docker-compose.yml"], /(?<=\$\{)\w+/g),
    ...findVariableNames(appFiles, /EXPO_PUBLIC_\w+/g),
  ];
  expect(new Set(EXAMPLE_ENTRIES.map(([, name]) => name))).toEqual(new Set(expectedNames));
});

test("each value in .env.example is that setting's default", () => {
  const defaults = listDeclaredClasses()
    .flatMap((settingsClass) => Object.entries(new settingsClass()))
    .map(([name, value]) => `# ${name}=${value}`);
  const linesWithValue = EXAMPLE_ENTRIES.filter(([, , value]) => value).map(([line]) => line);
  expect(defaults).toEqual(expect.arrayContaining(linesWithValue));
});

test("the check at start covers every class of settings", () => {
  const checkedClasses = [
    ...listSettingsClasses({}, {}),
    ...listSettingsClasses({}, { S3_ENDPOINT: "http://storage" }),
  ];
  expect(new Set(checkedClasses)).toEqual(new Set(listDeclaredClasses()));
});
