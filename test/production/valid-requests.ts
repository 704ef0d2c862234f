import { FiguresService } from "@dogear/backend/bank/figures.service";
import sharp from "sharp";
import { ACCOUNT_CASES } from "../../bench/routes/account-cases";
import { STUDY_CASES } from "../../bench/routes/study-cases";
import { createRecord, importRecords } from "../support/bank-records";
import { createApiUser, createChange } from "../sync/sync-api";
import { SAMPLE_PHOTO_PATH } from "./server-environment";

const CASES = {
  ...ACCOUNT_CASES,
  ...STUDY_CASES,
  "POST /search": STUDY_CASES["POST /search (text)"],
  // Detecting the language would load more models.
  "POST /ocr": ({ photo }) => ({ body: { lang: "zh" }, files: { photo } }),
  "POST /search/page": ({ photo }) => ({
    body: { boxes: JSON.stringify([{ x: 0, y: 0, width: 1, height: 1 }]) },
    files: { photo },
  }),
  "POST /sync": () => ({ body: { changes: [{ type: "unknown" }] } }),
};
/** Has a computed solution, and differs from both of the bank's questions. */
const QUESTION = "Solve the equation 3x + 5 = 20";

export async function createSmallFixture(server) {
  const records = ["23", "26"].map((id) =>
    createRecord({ id, stem: QUESTION.replace("20", id), knowledgePoints: ["Equations"] }),
  );
  await importRecords(server, records);
  const user = await createApiUser(server);
  await user.pushChanges(createChange("mistake", { subject: "math" }));
  const photo = await sharp(SAMPLE_PHOTO_PATH).resize(400).toBuffer();
  const figure = { id: "figure", content: photo, mimeType: "image/jpeg" };
  return {
    server,
    scale: 1,
    user,
    client: user.client,
    photo,
    figurePath: await server.app.get(FiguresService).saveFigure(figure),
    createText: () => QUESTION,
    pickQuestionId: () => records[0].id,
  };
}

/** A route without a case is called without input. */
export async function sendValidRequest({ route, method, path: routePath }, fixture) {
  const {
    client = fixture.client,
    path = routePath,
    body,
    files,
  } = (await CASES[route]?.(fixture)) ?? {};
  const request = client[method](path);
  for (const [name, file] of Object.entries(files ?? {})) request.attach(name, file, "upload");
  return files ? request.field({ ...body }) : request.send(body);
}
