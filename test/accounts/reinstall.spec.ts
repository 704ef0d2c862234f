import { setUpSimulatedPhones } from "../support/simulated-phones";
import { setUpTestServer } from "../support/test-server";
import { waitUntil } from "../support/wait-until";
import { createApiUser } from "../sync/sync-api";

const server = setUpTestServer();
const startPhone = setUpSimulatedPhones(server);
let user, phone;

beforeEach(async () => {
  user = await createApiUser(server);
  phone = await startPhone(user);
});

async function reinstallApp() {
  phone.storage.hasInstallationMarker = false;
  await phone.restartApp();
}

test("a new installation starts as a guest", async () => {
  await reinstallApp();
  expect(phone.scope.userId).toBeNull();
});

test("a new installation revokes the previous one's token", async () => {
  await reinstallApp();
  await waitUntil(async () => (await user.client.get("/account")).status !== 200);
  await user.client.get("/account").expect(401);
});

test("a new installation keeps the device id, which the daily limit counts by", async () => {
  const { deviceId } = phone.client;
  await reinstallApp();
  expect(phone.client.deviceId).toBe(deviceId);
});
