import {
  IDEMPOTENCY_KEY_HEADER,
  MAX_PAGE_QUESTION_COUNT,
  type PageSearchResponse,
} from "@dogear/contract";
import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import sharp from "sharp";
import {
  FIRST_LINE,
  importPaperQuestions,
  renderPaper,
  SECOND_LINE,
} from "../../../test/pick/paper-fixtures";
import { findPostViolation } from "../../../test/production/response-validator";
import { setUpTestServer } from "../../../test/support/test-server";
import { type ApiUser, createFreeUser } from "../../../test/sync/sync-api";

const server = setUpTestServer();
let user: ApiUser;
let paper: Buffer;

function searchPage(photo: Buffer) {
  return user.client.post("/search/page").attach("photo", photo, "page.jpg");
}

beforeAll(async () => {
  await importPaperQuestions(server);
  paper = await renderPaper();
  user = await createFreeUser(server, 0);
});

beforeEach(async () => {
  user = await createFreeUser(server, 0);
});

describe("a paper", () => {
  let response: PageSearchResponse;
  beforeAll(async () => {
    response = (await searchPage(paper).expect(200)).body;
  });

  test("gives each question's label, text and matches", () => {
    expect(response.questions).toMatchObject([
      {
        label: "(1)",
        text: expect.stringMatching(/^一根绳子/),
        matches: [{ verdict: "same", question: { id: "rope" } }],
      },
      { label: "(2)", matches: [{ verdict: "same", question: { id: "books" } }] },
      { label: "(3)", matches: [] },
    ]);
  });

  test("gives a computed solution for a question that the bank lacks", () => {
    expect(response.questions[2].solution?.answer).toMatch(/x\s*=\s*5/);
  });

  test("counts as one photo search", () => {
    expect(response.remainingToday).toBe(9);
  });
});

test("the boxes of a sideways paper select the same questions when they are sent back", async () => {
  const photo = await renderPaper(90);
  const { body: found } = await searchPage(photo);
  const { body } = await searchPage(photo).field("boxes", JSON.stringify([found.questions[0].box]));
  expect(found.questions[0].box.x).toBeGreaterThan(0.5);
  expect(body).toMatchObject({
    photoRotation: 270,
    questions: [{ matches: [{ question: { id: "rope" } }] }],
  });
});

test("a box that cuts a question short is not judged the same", async () => {
  const { body } = await searchPage(paper).field(
    "boxes",
    JSON.stringify([{ ...FIRST_LINE, width: 0.58 }]),
  );
  expect(body.questions[0].matches).toMatchObject([{ verdict: "unsure" }]);
});

test("a figure that the text does not mention rules out same", async () => {
  const figure = `<svg width="110" height="110"><circle cx="55" cy="55" r="50" fill="none" stroke="black" stroke-width="3"/></svg>`;
  const photo = await sharp(
    await renderPhoto("1. 书架上有35本书，借走12本，还剩多少本？\n\n\n", { condition: "clean" }),
  )
    .composite([{ input: Buffer.from(figure), left: 400, top: 120 }])
    .toBuffer();
  const { body } = await searchPage(photo);
  expect(body.questions[0].matches).toMatchObject([{ verdict: "unsure", reason: "figure" }]);
});

test("other boxes on the same photo and key are not counted again", async () => {
  await searchPage(paper).set(IDEMPOTENCY_KEY_HEADER, "page");
  const { body } = await searchPage(paper)
    .set(IDEMPOTENCY_KEY_HEADER, "page")
    .field("boxes", JSON.stringify([SECOND_LINE]));
  expect(body).toMatchObject({ remainingToday: 9, questions: [{ label: "(2)" }] });
});

test("a page without numbered questions is not counted", async () => {
  const { body } = await searchPage(await renderPhoto("Dear diary"));
  expect(body.code).toBe("NO_QUESTION_FOUND");
  await user.client.get("/search/allowance").expect({ remainingToday: 10 });
});

test.each([
  ["not JSON", "[{"],
  ["not an array", JSON.stringify(FIRST_LINE)],
  ["empty", "[]"],
  ["nested", JSON.stringify([[FIRST_LINE]])],
  ["incomplete", JSON.stringify([{ x: 0, y: 0 }])],
  ["in pixels", JSON.stringify([{ ...FIRST_LINE, width: 640 }])],
  ["too many", JSON.stringify(new Array(MAX_PAGE_QUESTION_COUNT + 1).fill(FIRST_LINE))],
])("boxes that are %s are refused", async (_name, boxes) => {
  expect((await searchPage(paper).field("boxes", boxes)).body.code).toBe("INVALID_REQUEST");
});

test("a request without a photo is refused", async () => {
  expect((await user.client.post("/search/page")).body.code).toBe("INVALID_REQUEST");
});

test("the response is as the OpenAPI document declares", async () => {
  const response = await searchPage(paper);
  expect(await findPostViolation(server, "/search/page", response)).toBeNull();
});
