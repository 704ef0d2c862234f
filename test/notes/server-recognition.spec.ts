import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import { createRecognitionHandlers } from "@dogear/mobile/src/services/notes/recognition-handlers";
import { readRecognition } from "@dogear/mobile/src/services/notes/recognition-job";
import { readRecognitionState } from "@dogear/mobile/src/services/notes/recognition-status";
import { DeviceRecognitionError } from "@dogear/mobile/src/services/notes/recognizer/device-recognizer";
import { setUpSimulatedPhones } from "../support/simulated-phones";
import { setUpTestServer } from "../support/test-server";
import { createApiUser } from "../sync/sync-api";
import { addPage } from "./notes-phone";

const server = setUpTestServer();
const startPhone = setUpSimulatedPhones(server);
const recognizePhoto = jest.fn();
let phone;

async function scanPage(text, language) {
  const image = await renderPhoto(text, { condition: "clean", width: 500 });
  const pageId = await addPage(phone.scope, { image, language });
  await phone.waitUntilIdle();
  return pageId;
}

async function readOfflineStatus(pageId) {
  return (await readRecognitionState(phone.scope, pageId, false)).status;
}

beforeEach(async () => {
  recognizePhoto.mockReset();
  const { session } = await createApiUser(server);
  phone = await startPhone({
    session,
    jobHandlers: createRecognitionHandlers({ recognizePhoto }),
    isOnline: false,
  });
});

test.each(["th", "ru"])("a page in %s waits for the network", async (language) => {
  const pageId = await addPage(phone.scope, { language });
  await phone.waitUntilIdle();
  expect(await readOfflineStatus(pageId)).toBe("waiting_for_network");
  expect(recognizePhoto).not.toHaveBeenCalled();
});

test("the server reads a waiting Thai page after a restart and a reconnect", async () => {
  const pageId = await scanPage("วันนี้อากาศดีมาก", "th");
  await phone.restartApp();
  await phone.reconnectAndSync();
  expect(await readRecognition(phone.scope, pageId)).toMatchObject({
    text: "วันนี้อากาศดีมาก",
    lang: "th",
  });
});

test("the server reads a page that the phone could not", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
  recognizePhoto.mockRejectedValue(new DeviceRecognitionError("WebAssembly is not defined."));
  const pageId = await scanPage("植物需要阳光", "zh");
  expect(await readOfflineStatus(pageId)).toBe("waiting_for_network");
  await phone.reconnectAndSync();
  expect(await readRecognition(phone.scope, pageId)).toMatchObject({ text: "植物需要阳光" });
});
