import { listSyncedMediaKeys, RECORD_TYPES, type SyncChange } from "@dogear/contract";
import { outbox } from "@dogear/mobile/src/offline/sync/outbox.schema";
import type { SimulatedPhone } from "../../support/simulated-phone";
import type { ApiUser } from "../sync-api";
import { findTypedTexts, type WorkLedger } from "./work-ledger";

function serializeRecords(records: object[]) {
  return records
    .map((record) => JSON.stringify(record))
    .sort()
    .join("\n");
}

async function hasConverged(phone: SimulatedPhone, liveRecords: SyncChange[]) {
  const actual = await Promise.all(RECORD_TYPES.map((type) => phone.records.listRecords(type)));
  const expected = liveRecords.map(({ data, id, updatedAt }) => ({ ...data, id, updatedAt }));
  const unsentCount = await phone.scope.db.$count(outbox);
  return unsentCount === 0 && serializeRecords(actual.flat()) === serializeRecords(expected);
}

function listLostWork(ledger: WorkLedger, liveRecords: SyncChange[]) {
  const liveItems = new Set([...liveRecords.map(({ id }) => id), ...findTypedTexts(liveRecords)]);
  const documentIds = liveRecords.flatMap(({ type, data }) =>
    type === "page" ? String(data.documentId) : [],
  );
  return [...ledger.listExpectedItems(), ...documentIds].filter((item) => !liveItems.has(item));
}

/** Checks the end state of a simulation, and describes each broken guarantee. */
export async function findViolations(
  user: ApiUser,
  phones: SimulatedPhone[],
  ledger: WorkLedger,
  liveRecords: SyncChange[],
): Promise<string[]> {
  const violations = listLostWork(ledger, liveRecords).map((item) => `${item} is lost`);

  const keys = liveRecords.flatMap(({ type, data }) => listSyncedMediaKeys(type, data));
  const lookup = await user.client.post("/media/lookup").send({ keys }).expect(200);
  for (const key of lookup.body.missingKeys) violations.push(`file ${key} is lost`);

  for (const [index, phone] of phones.entries()) {
    if (!(await hasConverged(phone, liveRecords))) violations.push(`phone ${index} diverged`);
    for (const error of phone.reportedErrors) violations.push(`phone ${index} threw ${error}`);
  }
  return violations;
}
