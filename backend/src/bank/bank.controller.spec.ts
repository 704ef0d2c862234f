import { writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import supertest from "supertest";
import { createRecord, importRecords } from "../../../test/support/bank-records";
import { createGuestClient } from "../../../test/support/test-accounts";
import { setUpTestServer } from "../../../test/support/test-server";

const server = setUpTestServer();

function createFamily(name, count, fields) {
  return Array.from({ length: count }, (_, index) =>
    createRecord({ id: `${name}-${index}`, stem: `A ${name} problem about ${index}.`, ...fields }),
  );
}

async function getDetail(id) {
  const response = await createGuestClient(server).get(`/questions/${encodeURIComponent(id)}`);
  expect(response.status).toBe(200);
  return response.body;
}

async function listSimilarFamilies(id) {
  return (await getDetail(id)).similar.map((question) => question.id.split("-")[0]);
}

beforeAll(() =>
  importRecords(server, [
    ...createFamily("sister", 30, { knowledgePoints: ["Age problems"] }),
    ...createFamily("father", 15, { knowledgePoints: ["Age problems"] }),
    ...createFamily("near", 3, { knowledgePoints: ["Averages"], gradeBand: "P5" }),
    ...createFamily("far", 3, { knowledgePoints: ["Percentages"], gradeBand: "S3" }),
    ...createFamily("年龄", 3, { knowledgePoints: ["Age problems"], language: "zh" }),
    ...createFamily("lever", 1, { subject: "physics" }),
    createRecord({ id: "set:choice", stem: "Pick one.\nA. 7 B. 12", answer: "B", gradeBand: "S3" }),
  ]),
);

describe("GET /questions/:id", () => {
  it("returns the explanation as steps", async () => {
    const { question } = await getDetail("sister-0");
    expect(question.steps).toEqual(["Multiply the two numbers.", "$3 \\times 4 = 12$"]);
  });

  it("returns the source and its license", async () => {
    const { question } = await getDetail("sister-0");
    expect(question.source).toEqual({ name: "Workbook", license: "CC0" });
  });

  it("gives a choice answer its option's text", async () => {
    expect((await getDetail("set:choice")).question.answer).toBe("B. 12");
  });

  it.each([
    ["sister-0", "Age problems"],
    ["年龄-0", "年龄问题"],
  ])("shows the knowledge point of %s in the question's language", async (id, name) => {
    expect((await getDetail(id)).knowledgePoints).toMatchObject([{ name }]);
  });
});

describe("similar questions", () => {
  it("takes two of each wording from the same point, and then the nearest band", async () => {
    const families = await listSimilarFamilies("sister-0");
    expect(families).toEqual(["sister", "father", "sister", "father", "near"]);
  });

  it("omits the question itself", async () => {
    const { similar } = await getDetail("sister-0");
    expect(similar.map(({ id }) => id)).not.toContain("sister-0");
  });

  it("never mixes languages", async () => {
    expect(await listSimilarFamilies("年龄-0")).toEqual(["年龄", "年龄"]);
  });

  it("finds five for the only question of a subject", async () => {
    expect(await listSimilarFamilies("lever-0")).toHaveLength(5);
  });
});

describe("GET /knowledge-points/:id", () => {
  it("returns the point that a question links to", async () => {
    const [point] = (await getDetail("年龄-0")).knowledgePoints;
    const { body } = await createGuestClient(server).get(`/knowledge-points/${point.id}`);
    expect(body).toEqual({ ...point, summary: expect.stringContaining("年龄") });
  });

  it("lists each of its questions once, over pages", async () => {
    const url = "/knowledge-points/math-age-problems:en/questions";
    const client = createGuestClient(server);
    const { body: firstPage } = await client.get(url);
    const { body: secondPage } = await client.get(url).query({ cursor: firstPage.nextCursor });
    const { body: lastPage } = await client.get(url).query({ cursor: secondPage.nextCursor });

    const questions = [firstPage, secondPage, lastPage].flatMap((page) => page.questions);
    expect(questions).toHaveLength(45);
    expect(new Set(questions.map(({ id }) => id)).size).toBe(45);
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe("GET /figures/:id", () => {
  async function fetchTransparentFigure() {
    const image = sharp({ create: { width: 2, height: 1, channels: 4, background: "#0000" } });
    await writeFile(path.join(server.mediaDirectory, "a.png"), await image.png().toBuffer());
    const record = createRecord({
      id: "figure",
      stem: "See it.",
      gradeBand: "S3",
      imageUrls: ["a.png"],
    });
    await importRecords(server, [record], { figureDirectory: server.mediaDirectory });
    return supertest(server.url).get((await getDetail("figure")).question.imageUrls[0]);
  }

  it("is public and immutable", async () => {
    const { headers } = await fetchTransparentFigure();
    expect(headers).toMatchObject({
      "content-type": "image/png",
      "cache-control": "public, max-age=31536000, immutable",
    });
  });

  it("puts a transparent figure on white", async () => {
    const { body } = await fetchTransparentFigure();
    expect([...(await sharp(body).raw().toBuffer())]).toEqual(Array(6).fill(255));
  });

  it("does not let a missing figure be cached", async () => {
    const { headers } = await supertest(server.url).get("/figures/unknown").expect(404);
    expect(headers["cache-control"] ?? "").not.toContain("immutable");
  });
});

it.each([
  ["/questions/unknown", "NOT_FOUND"],
  ["/knowledge-points/unknown", "NOT_FOUND"],
  ["/knowledge-points/unknown/questions", "NOT_FOUND"],
  ["/questions/%00", "INVALID_REQUEST"],
  ["/knowledge-points/math-age-problems:en/questions?cursor=99999999999", "INVALID_REQUEST"],
])("answers %s with %s", async (url, code) => {
  expect((await createGuestClient(server).get(url)).body.code).toBe(code);
});
