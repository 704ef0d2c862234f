import type { InterfaceLanguage } from "@dogear/contract";
import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import { convertToPlainText } from "@dogear/text";
import sharp from "sharp";
import { pushFavorites } from "../export/export-steps";
import { createMistakeChange } from "../mistakes/book-data";
import { pushDocument, uploadPageImage } from "../scanner/seed-document";
import type { AppDriver } from "../support/app-driver";
import { launchSignedIn } from "../support/app-sign-in";
import { signInUser } from "../support/test-accounts";
import { createChange, createPdf } from "../sync/sync-data";

/** Without their language suffix. */
const QUESTION_IDS = [
  "whole-from-remainder-6757d9b4acac",
  "quadratic-by-factoring-06a99f49402b",
  "stone-density-15d3e3209674",
  "salt-mass-fraction-a2bf71ad0137",
];
const PAGE_SIZE = { width: 800, height: 1_130 };

export const TOUR_TEXTS = {
  en: {
    paperTitle: "Midterm exam",
    bookTitle: "Mathematics, Grade 7, Volume 2",
    notesTitle: "Biology notes",
    notes: "Photosynthesis\nPlants make food from light.\nRoots take up water.",
    myNote: "I divided by the paved part instead of the rest.",
    unmatchedQuestion: "Why did Zheng He's fleet sail to Malindi?",
  },
  zh: {
    paperTitle: "期中试卷",
    bookTitle: "数学七年级下册",
    notesTitle: "生物笔记",
    notes: "光合作用\n植物利用阳光制造养分。\n根从土壤中吸收水分。",
    myNote: "应该除以剩下的部分，我除以了已修的部分。",
    unmatchedQuestion: "郑和的船队为什么要远航到麻林？",
  },
};

const TRANSLATION = {
  sourceLang: "en",
  targetLang: "zh",
  sourceText: "The library opens at eight and closes before dinner.",
  resultText: "图书馆八点开门，晚饭前关门。",
};

async function uploadPage(client, text: string) {
  const print = await renderPhoto(text, {
    condition: "clean",
    width: PAGE_SIZE.width,
    fontSize: 28,
  });
  const image = await sharp(print)
    .resize({ ...PAGE_SIZE, fit: "contain", position: "top", background: "white" })
    .toBuffer();
  const page = await uploadPageImage(client, image);
  return { ...page, originalKey: page.imageKey };
}

async function pushLibrary(client, details, texts) {
  const paperText = details.map(({ question }, index) => `${index + 1}. ${question.stem}`);
  const page = await uploadPage(client, paperText.join("\n\n"));
  const notesPage = {
    ...(await uploadPage(client, texts.notes)),
    ocrText: texts.notes,
    highlights: [{ start: 0, end: texts.notes.indexOf("\n") }],
  };
  await pushDocument(client, { kind: "notes", title: texts.notesTitle }, [notesPage]);
  await pushDocument(client, { kind: "ebook", title: texts.bookTitle }, Array(24).fill(page));
  await pushDocument(client, { kind: "pages", title: texts.paperTitle }, Array(4).fill(page));
}

async function pushStudyRecords(client, details, photo: Buffer, texts) {
  const uploadFile = async (file: Buffer) =>
    (await client.post("/media").attach("file", file, "upload")).body.key;
  const [firstDetail, ...otherDetails] = details;
  const changes = [
    createMistakeChange(firstDetail, {
      photoKey: await uploadFile(photo),
      myNote: texts.myNote,
      tags: ["misread"],
    }),
    ...otherDetails.slice(1).map((detail) => createMistakeChange(detail, { tags: ["careless"] })),
    createChange("translation", TRANSLATION),
    createChange("export", {
      title: texts.paperTitle,
      fileKey: await uploadFile(createPdf()),
      questionCount: details.length,
      hasAnswers: true,
    }),
  ];
  await client.post("/sync").send({ changes }).expect(200, { refused: [] });
  await pushFavorites(client, details);
}

async function createTourUser(app: AppDriver, language: InterfaceLanguage) {
  const { client, phone } = await signInUser({ url: app.addresses.apiUrl });
  const fetchDetail = async (id: string) =>
    (await client.get(`/questions/${id}-${language}`).expect(200)).body;
  return { client, phone, details: await Promise.all(QUESTION_IDS.map(fetchDetail)) };
}

export async function launchWithLibrary(app: AppDriver, language: InterfaceLanguage) {
  const { client, phone, details } = await createTourUser(app, language);
  await pushLibrary(client, details, TOUR_TEXTS[language]);
  await launchSignedIn(app, phone);
}

/** Returns a bank question to search, as a photo and as text. */
export async function launchWithStudyRecords(app: AppDriver, language: InterfaceLanguage) {
  const { client, phone, details } = await createTourUser(app, language);
  const { stem } = details[0].question;
  const photo = await renderPhoto(stem, { width: 900, fontSize: 38 });
  await pushStudyRecords(client, details, photo, TOUR_TEXTS[language]);
  await launchSignedIn(app, phone);
  return { photo, text: convertToPlainText(stem) };
}
