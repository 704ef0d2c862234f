import type { QuestionDetail, RecordType } from "@dogear/contract";
import type { AppDriver } from "../support/app-driver";
import { launchSignedIn } from "../support/app-sign-in";
import type { SignedInUser } from "../support/test-accounts";
import { createChange } from "../sync/sync-data";

export function createMistakeChange(detail: QuestionDetail, fields: object = {}) {
  const { id: questionId, subject } = detail.question;
  const answer = { kind: "question", detail };
  return createChange("mistake", { questionId, subject, answer, ...fields });
}

/** Launches the app for a new user, whose other phone then syncs `changes`. */
export async function launchWithRecords(app: AppDriver, changes: object[]) {
  const user = await launchSignedIn(app);
  await user.client.post("/sync").send({ changes }).expect(200, { refused: [] });
  // Reconnecting starts a sync at once.
  await app.setAirplaneMode(true);
  await app.setAirplaneMode(false);
  return user;
}

export async function listServerRecords({ client }: SignedInUser, type: RecordType) {
  const changes: { type: RecordType; data: object }[] = (await client.get("/sync")).body.changes;
  return changes.filter((change) => change.type === type).map(({ data }) => data);
}
