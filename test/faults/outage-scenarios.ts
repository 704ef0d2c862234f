import { ApiError } from "@dogear/mobile/src/api/api-error";
import { sql } from "drizzle-orm";
import assert from "node:assert/strict";
import { SAMPLE_PHOTO_PATH } from "../production/server-environment";
import type { SimulatedPhone } from "../support/simulated-phone";
import { createGuestClient } from "../support/test-accounts";
import { waitUntil } from "../support/wait-until";
import { createPdf, pushMistakes } from "../sync/sync-data";
import type { Scenarios } from "./fault-environment";
import { assertStoredOnce, saveMistake, waitForJobError } from "./phone-actions";

export const EXPLAIN_REQUEST = { text: "Why is the sum of two odd numbers even?" };

/** Returns the function that frees the disk. */
async function fillDisk({ scope, storage: { files } }: SimulatedPhone) {
  const { writeFile } = files;
  files.writeFile = () => Promise.reject(new ApiError("DEVICE_STORAGE_FULL", "ENOSPC"));
  await scope.db.run(sql`pragma max_page_count = 1`);
  return async () => {
    files.writeFile = writeFile;
    await scope.db.run(sql`pragma max_page_count = 1000000`);
  };
}

export const OUTAGE_SCENARIOS: Scenarios = {
  async "work saved during a database outage syncs afterwards"({ proxies, phone, user }) {
    proxies.database.disconnect();
    const mistake = await saveMistake(phone, createPdf());
    await waitForJobError(phone, "SERVICE_UNAVAILABLE");
    proxies.database.reconnect();
    await assertStoredOnce(user, mistake);
  },

  async "a search that loses the database is not counted"({ proxies, server }) {
    const guest = createGuestClient(server);
    void proxies.database.disconnectAt('update "search_allowances"');
    const response = await guest.post("/search").attach("photo", SAMPLE_PHOTO_PATH);
    assert.equal(response.body.code, "SERVICE_UNAVAILABLE");
    proxies.database.reconnect();
    await guest.get("/search/allowance").expect(200, { remainingToday: 10 });
  },

  async "connections lost as a transaction begins do not exhaust the pool"({ proxies, user }) {
    const pushNothing = () => user.client.post("/sync").send({ changes: [] });
    for (let outageCount = 0; outageCount < 12; outageCount++) {
      void proxies.database.disconnectAt("begin");
      await pushNothing().expect(503);
      proxies.database.reconnect();
    }
    await pushNothing().expect(200);
  },

  async "a file saved during a storage outage uploads afterwards"({ proxies, phone, user }) {
    proxies.storage.disconnect();
    const mistake = await saveMistake(phone, createPdf());
    await waitForJobError(phone, "STORAGE_UNAVAILABLE");
    proxies.storage.reconnect();
    await assertStoredOnce(user, mistake);
  },

  async "feedback sent during a mail outage is mailed once afterwards"(context) {
    const { proxies, user, runQuery, mailCatcher } = context;
    const listMailJobs = async () =>
      (await runQuery("select state from pgboss.job where name = 'mail-feedback'")).rows;
    proxies.mail.disconnect();
    await user.client.post("/feedback").send({ text: "More geometry, please" }).expect(201);
    await waitUntil(async () => (await listMailJobs())[0].state === "retry");
    proxies.mail.reconnect();
    await waitUntil(async () => (await listMailJobs()).length === 0);
    assert.equal(mailCatcher.messages.length, 1);
  },

  async "explanations return after a model server outage"({ proxies, user }) {
    const requestExplanation = () => user.client.post("/explain").send(EXPLAIN_REQUEST);
    proxies.modelServer.disconnect();
    assert.equal((await requestExplanation()).body.code, "EXPLANATION_UNAVAILABLE");
    proxies.modelServer.reconnect();
    await requestExplanation().expect(200);
  },

  async "a search succeeds and counts once when its recognition workers crash"({ server }) {
    server.sendMessage("crash-workers");
    const { body } = await createGuestClient(server)
      .post("/search")
      .attach("photo", SAMPLE_PHOTO_PATH);
    assert.match(body.ocrText, /rabbits/);
    assert.equal(body.remainingToday, 9);
    await waitUntil(() => server.output.includes("The reader task readLine failed"));
  },

  async "a full phone refuses a save, and syncs everything once it has room"({ phone, user }) {
    const freeDisk = await fillDisk(phone);
    await assert.rejects(saveMistake(phone, createPdf()), { code: "DEVICE_STORAGE_FULL" });
    await pushMistakes(user.client, 100);
    await phone.runSync();
    await waitForJobError(phone, "DEVICE_STORAGE_FULL");
    await freeDisk();
    await waitUntil(async () => (await phone.records.countRecords("mistake")) === 100);
  },
};
