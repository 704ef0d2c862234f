import { MAX_PHOTO_BYTES, MAX_SEARCH_TEXT_LENGTH } from "@dogear/contract";
import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import sharp from "sharp";
import { createGuestClient } from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";
import { BankImportService } from "../bank/import/bank-import.service";

const STEMS = {
  equation: "解方程$2x+3=7$",
  rope: "一根绳子长48米，平均剪成6段，每段长多少米？",
  power: "地球上某种昆虫约有$5\\times10^4$只，这个数是多少？",
  powerNearDuplicate: "地球上某种昆虫约有$5\\times104$只，这个数是多少？",
  decimal: "一袋大米重1.6千克，5袋大米重多少千克？",
  decimalNearDuplicate: "一袋大米重16千克，5袋大米重多少千克？",
  illustrated: "Find the area of the triangle in square centimeters.",
};

const server = setUpTestServer();

function searchText(text: unknown) {
  return createGuestClient(server).post("/search").send({ text });
}

function searchPhoto(photo: Buffer, client = createGuestClient(server)) {
  return client.post("/search").attach("photo", photo, "photo.jpg");
}

beforeAll(async () => {
  const records = Object.entries(STEMS).map(([id, stem]) => ({
    id,
    stem,
    subject: "math" as const,
    gradeBand: "P5",
    language: "zh" as const,
    answer: "8",
    explanation: "先找出题目中的数量关系。\n再列式计算，并检查结果。",
    knowledgePoints: ["应用题"],
    imageUrls: id === "illustrated" ? ["/figures/triangle"] : [],
  }));
  await server.app
    .get(BankImportService)
    .importRecords(records, { source: { name: "Test", license: null } });
});

describe("photo search", () => {
  test("returns the recognized text and the worked answer", async () => {
    const { body } = await searchPhoto(await renderPhoto(`7. ${STEMS.rope}`)).expect(200);
    expect(body).toMatchObject({
      ocrText: expect.stringContaining("绳子长48米"),
      remainingToday: 9,
    });
    expect(body.matches).toMatchObject([
      {
        score: 1,
        verdict: "same",
        question: { id: "rope", answer: "8", explanation: expect.stringContaining("列式") },
        knowledgePoints: expect.arrayContaining([
          expect.objectContaining({ name: expect.any(String) }),
        ]),
        similar: expect.arrayContaining([expect.objectContaining({ id: "equation" })]),
      },
    ]);
  });

  test("marks a changed number in the recognized text", async () => {
    const { body } = await searchPhoto(await renderPhoto(STEMS.rope.replace("48", "42")));
    const start = body.ocrText.indexOf("42");
    expect(body.matches[0]).toMatchObject({
      verdict: "differs",
      differences: { query: [{ start, end: start + 2 }] },
    });
  });

  test("reads a sideways photo and reports its rotation", async () => {
    const { body } = await searchPhoto(await renderPhoto(STEMS.rope, { rotation: 90 }));
    expect(body).toMatchObject({ photoRotation: 270, matches: [{ question: { id: "rope" } }] });
  });

  test("ranks the central question above its neighbors", async () => {
    const photo = await renderPhoto(`4. ${STEMS.decimal}\n5. ${STEMS.rope}\n6. ${STEMS.equation}`);
    const { body } = await searchPhoto(photo);
    expect(body.matches[0]).toMatchObject({ verdict: "same", question: { id: "rope" } });
  });

  test.each(["power", "decimal"] as const)(
    "does not call the near-duplicate of the %s question the same",
    async (id) => {
      const { body } = await searchPhoto(await renderPhoto(STEMS[id]));
      expect(body.matches).toMatchObject([
        { question: { id } },
        { question: { id: `${id}NearDuplicate` }, verdict: expect.not.stringMatching("same") },
      ]);
    },
  );
});

describe("text search", () => {
  test("treats spaced full-width text as its plain form", async () => {
    const { body } = await searchText("解 方 程 ２ｘ＋３＝７").expect(200);
    expect(body.matches).toMatchObject([{ score: 1, verdict: "same" }]);
    expect(body.matches).toEqual((await searchText("解方程2x+3=7")).body.matches);
  });

  test("is at best unsure of a question with an image", async () => {
    const { body } = await searchText(STEMS.illustrated);
    expect(body.matches).toMatchObject([{ verdict: "unsure", reason: "figure" }]);
  });

  test("computes the solution of an equation that the bank lacks", async () => {
    const { body } = await searchText("5x-4=31");
    expect(body.solution).toMatchObject({
      answer: expect.stringMatching(/x ?= ?7/),
      needsConfirmation: false,
    });
  });

  test("words the steps of bare math in the caller's language", async () => {
    const { body } = await searchText("5x-4=31").set("Accept-Language", "zh-CN");
    expect(body.solution.steps[0]).toMatch(/\p{Script=Han}/u);
  });

  test("returns no match for a question that the bank lacks", async () => {
    const { body } = await searchText("Why is the sky blue?").expect(200);
    expect(body).toMatchObject({ matches: [], solution: null });
  });

  test("accepts text of the maximum length", async () => {
    await searchText("1".repeat(MAX_SEARCH_TEXT_LENGTH)).expect(200);
  });

  test.each([
    ["longer text", "1".repeat(MAX_SEARCH_TEXT_LENGTH + 1), "TEXT_TOO_LONG"],
    ["blank text", " \n？", "NO_QUESTION_FOUND"],
    ["a missing text", undefined, "INVALID_REQUEST"],
    ["a number", 12, "INVALID_REQUEST"],
    ["a NUL character", "1+1\0", "INVALID_REQUEST"],
  ])("refuses %s", async (_name, text, code) => {
    expect((await searchText(text)).body.code).toBe(code);
  });

  test("refuses a request without a body", async () => {
    await createGuestClient(server).post("/search").expect(400);
  });
});

describe("a bad photo gets its own error and costs no search", () => {
  const blankImage = sharp({
    create: { width: 320, height: 200, channels: 3, background: "#ddd" },
  });

  test.each([
    ["an empty file", "EMPTY_FILE", async () => Buffer.alloc(0)],
    [
      "a cut-off file",
      "TRUNCATED_IMAGE",
      async () => (await renderPhoto(STEMS.rope)).subarray(0, 4_000),
    ],
    ["an oversized file", "FILE_TOO_LARGE", async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ["a file that is not an image", "UNREADABLE_IMAGE", async () => Buffer.from("homework")],
    ["a photo without text", "NO_QUESTION_FOUND", () => blankImage.jpeg().toBuffer()],
    [
      "a photo of three characters",
      "NO_QUESTION_FOUND",
      () => renderPhoto("第3页", { width: 320 }),
    ],
  ])("%s: %s", async (_name, code, createPhoto) => {
    const client = createGuestClient(server);
    expect((await searchPhoto(await createPhoto(), client)).body.code).toBe(code);
    await client.get("/search/allowance").expect(200, { remainingToday: 10 });
  });
});
