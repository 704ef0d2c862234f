import { KnowledgePointClassifier } from "@dogear/backend/bank/classification/knowledge-point-classifier";
import { FiguresService } from "@dogear/backend/bank/figures.service";
import { BatchWriter } from "@dogear/backend/bank/import/batch-writer";
import { prepareQuestion } from "@dogear/backend/bank/import/prepare-question";
import { saveKnowledgePoints } from "@dogear/backend/bank/import/save-knowledge-points";
import { validateRecord } from "@dogear/backend/bank/import/validate-record";
import { DatabaseService } from "@dogear/backend/database/database.service";
import sharp from "sharp";
import { ACCOUNT_CASES } from "../../bench/routes/account-cases";
import { STUDY_CASES } from "../../bench/routes/study-cases";
import { createRecord } from "../support/bank-records";
import { createApiUser, createChange } from "../sync/sync-api";
import { SAMPLE_PHOTO_PATH } from "./server-environment";

const CASES = {
  ...ACCOUNT_CASES,
  ...STUDY_CASES,
  "POST /search": STUDY_CASES["POST /search (text)"],
  "POST /sync": () => ({ body: { changes: [{ type: "unknown" }] } }),
};
/** Has a computed solution, and differs from both of the bank's questions. */
const QUESTION = "Solve the equation 3x + 5 = 20";
const QUESTION_IDS = ["23", "26"];
const POINT = {
  id: "equations",
  subject: "math",
  gradeBand: "P4",
  name: { en: "Equations", zh: "方程" },
  summary: { en: "Undo each step.", zh: "逆向运算。" },
  keywords: { en: [], zh: [] },
};

/** `importRecords` would also load the whole curriculum, which takes longer than every request. */
async function saveQuestions(server) {
  const { db, pool } = server.app.get(DatabaseService);
  await saveKnowledgePoints(db, [POINT]);
  const classifier = new KnowledgePointClassifier([POINT]);
  const questions = QUESTION_IDS.map((id) => {
    const record = validateRecord(createRecord({ id, stem: QUESTION.replace("20", id) }));
    return prepareQuestion(record, { name: "Workbook", license: "CC0" }, classifier);
  });
  await BatchWriter.runWithWriter(pool, (writer) => writer.writeBatch(questions));
}

export async function createSmallFixture(server) {
  await saveQuestions(server);
  const user = await createApiUser(server);
  await user.pushChanges(createChange("mistake", { subject: "math" }));
  const photo = await sharp(SAMPLE_PHOTO_PATH).resize(64).toBuffer();
  const figure = { id: "figure", content: photo, mimeType: "image/jpeg" };
  return {
    server,
    scale: 1,
    user,
    client: user.client,
    photo,
    figurePath: await server.app.get(FiguresService).saveFigure(figure),
    createText: () => QUESTION,
    pickQuestionId: () => QUESTION_IDS[0],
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
