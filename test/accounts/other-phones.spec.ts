import { DatabaseService } from "@dogear/backend/database/database.service";
import { JwtService } from "@nestjs/jwt";
import { setUpSimulatedPhones } from "../support/simulated-phones";
import { signInUser } from "../support/test-accounts";
import { setUpTestServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";

const server = setUpTestServer();
const startPhone = setUpSimulatedPhones(server);

async function startPhoneWithUnsentWork(session) {
  const phone = await startPhone({ session, isOnline: false });
  await phone.records.createRecord("mistake", { subject: "math" });
  return phone;
}

/** Returns the account databases that remain after the server has rejected the phone's token. */
async function reconnectAndListDatabases(phone) {
  phone.setOnline(true);
  await waitUntil(() => phone.scope.userId === null);
  await phone.restartApp();
  return [...phone.storage.sqlite.databases.keys()].filter((name) => name !== "guest.db");
}

test("deleting the account erases it from the user's other phone", async () => {
  const user = await signInUser(server);
  const phone = await startPhoneWithUnsentWork(await signInUser(server, user.phone));
  await user.client.delete("/account").expect(204);
  expect(await reconnectAndListDatabases(phone)).toEqual([]);
});

test("a restored backup that lacks the user leaves the phone's copy", async () => {
  const session = await signInUser(server);
  const phone = await startPhoneWithUnsentWork(session);
  const { pool } = server.app.get(DatabaseService);
  await pool.query("delete from users where id = $1", [session.user.id]);
  expect(await reconnectAndListDatabases(phone)).toHaveLength(1);
});

test("a changed AUTH_SECRET leaves the phone's copy", async () => {
  const session = await signInUser(server);
  const jwtService = new JwtService({ secret: "the previous secret" });
  const token = jwtService.sign(jwtService.decode(session.token));
  const phone = await startPhoneWithUnsentWork({ ...session, token });
  expect(await reconnectAndListDatabases(phone)).toHaveLength(1);
});
