import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { createRecord, importRecords } from "../../../../test/support/bank-records";
import { createGuestClient } from "../../../../test/support/test-accounts";
import { setUpTestServer } from "../../../../test/support/test-server";
import { loadCurriculum } from "../load-curriculum";
import { BATCH_SIZE } from "./bank-import.service";

const server = setUpTestServer();
const OTHER_SOURCE = { name: "Other", license: null };

async function searchIds(text) {
  const { body } = await createGuestClient(server).post("/search").send({ text });
  return body.matches.map(({ question }) => question.id);
}

async function getQuestion(id) {
  return (await createGuestClient(server).get(`/questions/${id}`)).body.question;
}

function importStems(stemById, options) {
  const records = Object.entries(stemById).map(([id, stem]) => createRecord({ id, stem }));
  return importRecords(server, records, options);
}

async function listRejections(records, options) {
  const onRejected = jest.fn();
  await importRecords(server, records, { onRejected, ...options });
  return onRejected.mock.calls.map(([{ message }]) => message);
}

describe("the index", () => {
  it("finds a very short question", async () => {
    await importStems({ short: "$7+8=$" });
    expect(await searchIds("7+8=")).toEqual(["short"]);
  });

  it("finds one question among hundreds that differ only in their numbers", async () => {
    const createStem = (index) =>
      `An orchard has ${10 + (index % 25)} rows of trees, and each of those rows holds ${10 + Math.floor(index / 25)} pear trees. How many trees grow there?`;
    const records = Array.from({ length: 500 }, (_, index) =>
      createRecord({ id: `orchard-${index}`, stem: createStem(index) }),
    );
    await importRecords(server, records);
    expect((await searchIds(createStem(487)))[0]).toBe("orchard-487");
  });
});

describe("importing again", () => {
  it("leaves unchanged questions alone", async () => {
    await importStems({ repeated: "How many legs do three cats have?" });
    const counts = await importStems({ repeated: "How many legs do three cats have?" });
    expect(counts).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
  });

  it("finds an edited question by its new stem only, under the same id", async () => {
    await importStems({ edited: "Count the wheels of four tricycles." });
    await importStems({ edited: "A baker fills boxes with muffins." });
    expect(await searchIds("A baker fills boxes with muffins.")).toEqual(["edited"]);
    expect(await searchIds("Count the wheels of four tricycles.")).toEqual([]);
  });

  it("completes an interrupted import", async () => {
    const record = createRecord({ id: "before", stem: "This one precedes the failure." });
    const skipped = { location: "line 2", rejection: "unexplained", message: "" };
    const firstBatch = [record, ...Array(BATCH_SIZE - 1).fill(skipped)];
    const onProgress = () => {
      throw new Error("Interrupted");
    };
    const entries = [...firstBatch, createRecord({ id: "after", stem: "This one comes later." })];

    await expect(importRecords(server, entries, { onProgress })).rejects.toThrow("Interrupted");
    expect(await importRecords(server, entries)).toMatchObject({ unchanged: 1, added: 1 });
  });

  it("adds a question once when two imports run at the same time", async () => {
    const stems = { concurrent: "Two imports carry this question." };
    const results = await Promise.all([importStems(stems), importStems(stems)]);
    expect(results.map(({ added }) => added).sort()).toEqual([0, 1]);
  });
});

describe("replacing a source", () => {
  const options = { source: { name: "Replaced", license: null }, replacesSource: true };
  const kept = { kept: "Seven swans swim across a lake." };
  const dropped = { dropped: "Nine violins play in an orchestra." };

  beforeEach(async () => {
    await importStems({ ...kept, ...dropped }, options);
    await importStems(kept, options);
  });

  it("withdraws a dropped question from search", async () => {
    expect(await searchIds(dropped.dropped)).toEqual([]);
  });

  it("still opens a withdrawn question by its id", async () => {
    expect((await getQuestion("dropped")).stem).toBe(dropped.dropped);
  });

  it("restores a question that returns", async () => {
    await importStems(dropped, options);
    expect(await searchIds(dropped.dropped)).toEqual(["dropped"]);
  });

  it("withdraws nothing when a record is invalid", async () => {
    await importStems({ ...dropped, kept: "" }, options);
    expect(await searchIds(kept.kept)).toEqual(["kept"]);
  });
});

describe("duplicates", () => {
  it("resolves a duplicate's id to the first question", async () => {
    await importStems({ first: "计算：$3\\times 4$ 等于（ ）。", second: "计算 3×4 等于" });
    expect((await getQuestion("second")).id).toBe("first");
  });

  it.each([
    ["$5\\times10^4$", "$5\\times104$"],
    ["1.6", "16"],
    ["1, 6", "16"],
    ["$(1+2)\\times3$", "$1+2\\times3$"],
  ])("keeps %s apart from %s", async (first, second) => {
    const stems = {
      [`${first}a`]: `${first}: use ${first}`,
      [`${first}b`]: `${first}: use ${second}`,
    };
    expect(await importStems(stems)).toMatchObject({ added: 2 });
  });

  it("keeps the duplicates' content when the first question is rewritten", async () => {
    const stem = "Share twelve plums among three bowls.";
    await importStems({ original: stem, copy: stem });
    await importStems({ lateCopy: stem, original: "Something else entirely." });
    expect((await getQuestion("copy")).stem).toBe(stem);
    expect((await getQuestion("lateCopy")).stem).toBe(stem);
  });

  it("merges duplicates again after both get the same edit", async () => {
    await importStems({ left: "A stem with a typoo.", right: "A stem with a typoo." });
    await importStems({ left: "A stem with a typo." });
    await importStems({ right: "A stem with a typo." });
    expect((await getQuestion("right")).id).toBe("left");
  });

  it("keeps equal stems apart when their answers differ", async () => {
    const records = ["5", "6"].map((answer) =>
      createRecord({ id: answer, stem: "看图列式", answer }),
    );
    expect(await importRecords(server, records)).toMatchObject({ added: 2 });
  });
});

describe("id conflicts", () => {
  it("rejects an id that an earlier record used", async () => {
    const records = ["One stem.", "Another stem."].map((stem) =>
      createRecord({ id: "twice", stem }),
    );
    expect(await listRejections(records)).toEqual([expect.stringContaining("earlier record")]);
  });

  it("does not let another source overwrite an unrelated question", async () => {
    await importStems({ 1: "Find the perimeter of a square." });
    await importStems({ 1: "Name the capital city of France." }, { source: OTHER_SOURCE });
    expect((await getQuestion("1")).stem).toBe("Find the perimeter of a square.");
  });

  it("accepts a revision from a renamed file", async () => {
    await importStems({ 2: "Find the volume of a cube with edges of 3 cm." });
    const revision = { 2: "Find the volume of a cube with edges of 4 cm." };
    expect(await importStems(revision, { source: OTHER_SOURCE })).toMatchObject({ updated: 1 });
  });
});

describe("invalid records", () => {
  it.each([
    [{ gradeBand: "P9" }, 'gradeBand "P9" is not a grade'],
    [{ answer: " " }, "answer is empty"],
    [{ stem: "a\0b" }, "stem contains NUL"],
    [{ stem: "a".repeat(20_001) }, "stem is longer than 20000 characters"],
  ])("names the cause of fault %#", async (fields, expectedMessage) => {
    const record = createRecord({ id: "invalid", stem: "A stem.", ...fields });
    expect(await listRejections([record])).toEqual([expect.stringContaining(expectedMessage)]);
  });

  it("refuses a figure outside the file's directory", async () => {
    const figureDirectory = path.join(server.mediaDirectory, "bank");
    await mkdir(figureDirectory);
    await writeFile(path.join(server.mediaDirectory, "private.png"), "");
    const record = createRecord({ id: "outside", stem: "A stem.", imageUrls: ["../private.png"] });
    const messages = await listRejections([record], { figureDirectory });
    expect(messages).toEqual([expect.stringContaining("is outside")]);
  });
});

it("reads the curriculum only on the first load of a version", async () => {
  const listRecords = jest.fn(() => [createRecord({ id: "own", stem: "One of our own." })]);
  expect(await loadCurriculum(server.app, {}, listRecords)).toMatchObject({ added: 1 });
  expect(await loadCurriculum(server.app, {}, listRecords)).toBeNull();
  expect(listRecords).toHaveBeenCalledTimes(1);
});
