import { readFileSync } from "node:fs";
import path from "node:path";

const IMPORT_SPECIFIER = /(?:from |import ?\(?)"([^"]+)"/g;

/** Returns every file and package that `entryPath` imports, directly or not. */
function listDependencies(entryPath: string): string[] {
  const dependencies = new Set([require.resolve(entryPath)]);
  // A Set's iterator also visits the items that are added during the loop.
  for (const filePath of dependencies) {
    if (!path.isAbsolute(filePath)) continue;
    for (const [, specifier] of readFileSync(filePath, "utf8").matchAll(IMPORT_SPECIFIER)) {
      const isRelative = specifier.startsWith(".");
      dependencies.add(
        isRelative ? require.resolve(path.join(filePath, "..", specifier)) : specifier,
      );
    }
  }
  return [...dependencies];
}

function listBankDependencies(entryPath: string): string[] {
  const bankDirectory = path.join(__dirname, "../bank/");
  return listDependencies(entryPath).filter(
    (dependency) =>
      dependency.startsWith(bankDirectory) || dependency.startsWith("@dogear/curriculum"),
  );
}

test("no import leads from the explanation module to the bank", () => {
  expect(listBankDependencies("./explanation.module")).toEqual([]);
});

test("the same check finds the bank's tables behind the search module", () => {
  expect(listBankDependencies("../search/search.module")).toContain(
    require.resolve("../bank/bank.schema"),
  );
});
