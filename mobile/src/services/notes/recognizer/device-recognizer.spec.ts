import { setUpFakeTimers } from "../../../../../test/support/fake-timers";
import { READY_MESSAGE_ID } from "../../../device/recognizer/protocol";
import { DeviceRecognitionError, DeviceRecognizer, IDLE_TIMEOUT_MS } from "./device-recognizer";
import { RESPONSE_TIMEOUT_MS } from "./host-session";

const RESULT = { text: "光合作用", lang: "zh", lines: [] };

const advanceTime = setUpFakeTimers();
const host = { readText: async () => "<html>", readBase64: async (uri) => btoa(uri) };
const files = { hasFile: (name) => name === "tesseract_vi", getFileUri: async (name) => name };

const sendResult = (page) => page.sendResponse({ result: RESULT });
const misreadKnownLine = (page) => page.sendResponse({ error: "The known line was misread." });
const crashPage = (page) => page.onCrash();

let recognizer;
let mountCount;
let pageBehavior;

/** Does what the host's view and its page do when they are mounted. */
function mountPage({ ref, onMessage, onCrash }) {
  mountCount++;
  const handleMessage = ({ id, request }) => {
    const sendResponse = (fields) => onMessage(JSON.stringify({ id, ...fields }));
    pageBehavior[request.type]({ sendResponse, onCrash }, request);
  };
  ref.current = { postMessage: (message) => setImmediate(handleMessage, JSON.parse(message)) };
  setImmediate(onMessage, JSON.stringify({ id: READY_MESSAGE_ID }));
}

beforeEach(() => {
  mountCount = 0;
  pageBehavior = {
    appendChunk: jest.fn(sendResult),
    loadEngine: jest.fn(sendResult),
    recognizePhoto: jest.fn(sendResult),
  };
  recognizer = new DeviceRecognizer(host, files);
  recognizer.store.subscribe((engine) => engine && mountPage(engine.session.viewProps));
});

test("languages of one engine share a mount", async () => {
  await Promise.all([recognizer.recognizePhoto("a", "zh"), recognizer.recognizePhoto("b", "en")]);
  expect(mountCount).toBe(1);
});

test("another engine gets a new mount", async () => {
  await recognizer.recognizePhoto("a", "zh");
  await recognizer.recognizePhoto("b", "vi");
  expect(mountCount).toBe(2);
});

test("a large file arrives whole, in chunks that decode on their own", async () => {
  const photo = "0123456789".repeat(200_000);
  await recognizer.recognizePhoto(photo, "zh");
  const chunks = pageBehavior.appendChunk.mock.calls
    .filter(([, { fileName }]) => fileName === "photo")
    .map(([, { base64 }]) => atob(base64));
  expect(chunks).toHaveLength(3);
  expect(chunks.join("")).toBe(photo);
});

test("the page is unmounted when idle", async () => {
  await recognizer.recognizePhoto("a", "zh");
  await advanceTime(IDLE_TIMEOUT_MS - 1);
  expect(recognizer.store.getState()).not.toBeNull();
  await advanceTime(1);
  expect(recognizer.store.getState()).toBeNull();
});

test("a photo is read again after a crash", async () => {
  pageBehavior.recognizePhoto.mockImplementationOnce(crashPage);
  expect(await recognizer.recognizePhoto("a", "zh")).toEqual(RESULT);
  expect(mountCount).toBe(2);
});

test("a photo is read again after a timeout", async () => {
  pageBehavior.recognizePhoto.mockImplementationOnce(() => advanceTime(RESPONSE_TIMEOUT_MS));
  expect(await recognizer.recognizePhoto("a", "zh")).toEqual(RESULT);
  expect(mountCount).toBe(2);
});

test("a second crash fails that photo and not the next", async () => {
  pageBehavior.recognizePhoto.mockImplementationOnce(crashPage).mockImplementationOnce(crashPage);
  await expect(recognizer.recognizePhoto("a", "zh")).rejects.toThrow(DeviceRecognitionError);
  expect(await recognizer.recognizePhoto("b", "zh")).toEqual(RESULT);
});

describe("an engine that misreads the known line", () => {
  beforeEach(async () => {
    pageBehavior.loadEngine.mockImplementation(misreadKnownLine);
    await expect(recognizer.recognizePhoto("a", "zh")).rejects.toThrow(DeviceRecognitionError);
  });

  test("is never given a photo", () => {
    expect(pageBehavior.recognizePhoto).not.toHaveBeenCalled();
  });

  test("is not loaded again for the rest of a backlog", async () => {
    await expect(recognizer.recognizePhoto("b", "zh")).rejects.toThrow(DeviceRecognitionError);
    expect(mountCount).toBe(2);
  });

  test("is tried again after an idle period", async () => {
    pageBehavior.loadEngine.mockImplementation(sendResult);
    await advanceTime(IDLE_TIMEOUT_MS);
    expect(await recognizer.recognizePhoto("b", "zh")).toEqual(RESULT);
  });
});
