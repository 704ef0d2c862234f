import { FREE_QUOTA_BYTES } from "@dogear/contract";
import { listExportQuestions } from "@dogear/mobile/src/services/export/export-source";
import { convertBankQuestion } from "@dogear/mobile/src/services/export/questions/export-question";
import { selectQuestionContent } from "@dogear/mobile/src/services/export/questions/question-content";
import {
  listRecentExports,
  readExportFile,
  saveExport,
} from "@dogear/mobile/src/services/export/recent-exports";
import { findExtraPractice } from "@dogear/mobile/src/services/export/worksheet/similar-questions";
import { createMistake } from "@dogear/mobile/src/services/mistakes/create-mistake";
import { loadQuestion } from "@dogear/mobile/src/services/mistakes/question-store";
import { createRecord, importRecords } from "../support/bank-records";
import { setUpSimulatedPhones } from "../support/simulated-phones";
import { setUpTestServer } from "../support/test-server";
import { createApiUser, createFreeUser, createPdf } from "../sync/sync-api";
import { DEFAULT_OPTIONS } from "./build-worksheet";
import { createDetail, createMarkedJpeg } from "./export-fixtures";

const server = setUpTestServer();
const startPhone = setUpSimulatedPhones(server);

async function startUserPhone() {
  const user = await createApiUser(server);
  return { user, phone: await startPhone({ session: user.session }) };
}

describe("a photographed mistake", () => {
  async function selectContent(format: "auto" | "text", isCovered: boolean) {
    const { scope } = await startPhone({ isOnline: false });
    const photoKey = await scope.media.saveBytes(await createMarkedJpeg());
    const coveredPhotoKey = await scope.media.saveBytes(await createMarkedJpeg(100, 50));
    const mistake = { subject: "math", photoKey, recognizedText: "3 × 4 = 14" } as const;
    const id = await createMistake(scope.records, mistake);
    if (isCovered) await scope.records.updateRecord("mistake", id, { coveredPhotoKey });
    const [question] = await listExportQuestions(scope, { kind: "mistakes", ids: [id] });
    return { content: selectQuestionContent(question, format), photoKey, coveredPhotoKey };
  }

  test("prints as its photo while its text is unconfirmed", async () => {
    const { content, photoKey } = await selectContent("auto", false);
    expect(content).toEqual({ stem: "", pictures: [{ kind: "photo", mediaKey: photoKey }] });
  });

  test("prints as text on request", async () => {
    const { content } = await selectContent("text", false);
    expect(content).toEqual({ stem: "3 × 4 = 14", pictures: [] });
  });

  test("reveals nothing that the student covered, even as text", async () => {
    const { content, coveredPhotoKey } = await selectContent("text", true);
    expect(content).toEqual({ stem: "", pictures: [{ kind: "photo", mediaKey: coveredPhotoKey }] });
  });
});

describe("similar questions", () => {
  const similar = [
    { id: "pens", stem: "How many pens are in 3 boxes of 4?" },
    { id: "eggs", stem: "How many eggs are in 2 trays of 6?" },
  ];
  const questions = ["One", "Two", "Three"].map((stem) =>
    convertBankQuestion({ ...createDetail({ stem }), similar }),
  );
  const listStems = ({ questionsByKey }) => [...questionsByKey.values()].map(({ stem }) => stem);

  beforeAll(() => importRecords(server, similar.map(createRecord)));

  test("none is added twice", async () => {
    const { phone } = await startUserPhone();
    const practice = await findExtraPractice(phone.scope, questions);
    expect(listStems(practice)).toEqual(similar.map(({ stem }) => stem));
  });

  test("offline, those on the phone are added and the failure is reported", async () => {
    const { phone } = await startUserPhone();
    await loadQuestion(phone.scope, "eggs");
    phone.setOnline(false);
    const practice = await findExtraPractice(phone.scope, questions);
    expect(listStems(practice)).toEqual([similar[1].stem]);
    expect(practice.error).toMatchObject({ code: "NETWORK_UNAVAILABLE" });
  });
});

describe("recent exports", () => {
  const worksheet = { ...DEFAULT_OPTIONS, questions: [] };
  const pdf = createPdf();

  async function readLatestExport({ scope }) {
    const [record] = await listRecentExports(scope);
    return Buffer.from((await readExportFile(scope, record)).bytes);
  }

  test("the same file is kept once", async () => {
    const { phone } = await startUserPhone();
    await saveExport(phone.scope, worksheet, pdf);
    await saveExport(phone.scope, worksheet, pdf);
    expect(await listRecentExports(phone.scope)).toHaveLength(1);
  });

  test("another phone can share one", async () => {
    const { user, phone } = await startUserPhone();
    await saveExport(phone.scope, worksheet, pdf);
    await phone.runSync();
    expect(await readLatestExport(await startPhone({ session: user.session }))).toEqual(pdf);
  });

  test("one that a full quota blocks can still be shared", async () => {
    const user = await createFreeUser(server, FREE_QUOTA_BYTES);
    const phone = await startPhone({ session: user.session });
    await saveExport(phone.scope, worksheet, pdf);
    await phone.runSync();
    expect((await user.getUsage()).usedBytes).toBe(FREE_QUOTA_BYTES);
    expect(await readLatestExport(phone)).toEqual(pdf);
  });
});
