import { listBankRecords } from "@dogear/curriculum";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { renderPhoto } from "./render-photo";

const SAMPLES_DIRECTORY = path.join(__dirname, "../../samples");
const QUESTION_IDS_BY_FILE_NAME = {
  "question-english.jpg": "chickens-and-rabbits-32888ff3bdb1-en",
  "question-chinese.jpg": "meeting-time-1767e04bb0ad-zh",
  "question-fraction.jpg": "whole-from-remainder-6757d9b4acac-en",
};

async function main(): Promise<void> {
  const records = [...listBankRecords()];
  for (const [seed, [fileName, questionId]] of Object.entries(
    QUESTION_IDS_BY_FILE_NAME,
  ).entries()) {
    const record = records.find(({ id }) => id === questionId);
    if (!record) throw new Error(`The bank has no question with id ${questionId}.`);
    const photo = await renderPhoto(record.stem, { seed, width: 900, fontSize: 38 });
    await writeFile(path.join(SAMPLES_DIRECTORY, fileName), photo);
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
