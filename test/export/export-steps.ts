import type { QuestionDetail } from "@dogear/contract";
import type { AppDriver } from "../support/app-driver";
import { receiveSharedFile } from "../support/pdf-download";
import type { SignedInUser } from "../support/test-accounts";
import { createChange } from "../sync/sync-data";

/** Adds favorites to the account of `client`. The app lists them in the order of `details`. */
export async function pushFavorites(client: SignedInUser["client"], details: QuestionDetail[]) {
  const changes = details.map((detail, index) =>
    createChange("favorite", {
      questionId: detail.question.id,
      answer: { kind: "question", detail },
      createdAt: new Date(Date.now() - 1_000 * index).toISOString(),
    }),
  );
  await client.post("/sync").send({ changes }).expect(200, { refused: [] });
}

/** Opens Export with every question of the current tab. */
export async function openExportOfAll(app: AppDriver) {
  await app.getButton("Select").click();
  await app.getButton("Select all").click();
  await app.getButton("Export").click();
  await app.getButton("Create PDF").waitFor();
}

export function createWorksheetPdf(app: AppDriver) {
  return receiveSharedFile(app, () => app.getButton("Create PDF").click());
}
