import { type RecordType, SUBJECTS } from "@dogear/contract";
import { randomUUID } from "node:crypto";
import type { SignedInUser } from "../support/test-accounts";

const BATCH_SIZE = 1_000;

/** Returns a unique file that has a PDF's signature. */
export function createPdf(byteCount = 100) {
  return Buffer.concat([Buffer.from(`%PDF-1.7 ${randomUUID()}`)], byteCount);
}

export function createChange(type: RecordType, data: object, updatedAt = new Date()) {
  return { type, id: randomUUID(), updatedAt: updatedAt.toISOString(), data };
}

function createMistake(index: number) {
  return createChange("mistake", {
    subject: SUBJECTS[index % SUBJECTS.length],
    stemText: `A train travels ${index + 60} km in 3 hours. 这列火车平均每小时行驶多少千米？`,
    myNote: "I multiplied the distance by the time instead of dividing.",
    tags: ["method"],
    createdAt: new Date().toISOString(),
  });
}

/** Fills the mistake book of the user that `client` is signed in as. */
export async function pushMistakes(client: SignedInUser["client"], mistakeCount: number) {
  const mistakes = Array.from({ length: mistakeCount }, (_, index) => createMistake(index));
  for (let start = 0; start < mistakeCount; start += BATCH_SIZE) {
    const changes = mistakes.slice(start, start + BATCH_SIZE);
    await client.post("/sync").send({ changes }).expect(200, { refused: [] });
  }
}
