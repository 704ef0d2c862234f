import { type MultilingualEngine, recognizeTextInLanguage } from "@dogear/vision/multilingual";
import { FAST_PROFILE } from "@dogear/vision/ocr";
import {
  READY_MESSAGE_ID,
  type RecognizerRequest,
  type RequestMessage,
  type ResponseMessage,
} from "../../src/device/recognizer/protocol";
import { decodeImage } from "./decode-image";
import { loadEngine } from "./load-engine";
import { appendChunk, takeFile } from "./received-files";
import { verifyEngine } from "./verify-engine";

/** Injected by react-native-webview. */
declare const ReactNativeWebView: { postMessage(message: string): void };

let engine: MultilingualEngine | undefined;

async function runRequest(request: RecognizerRequest): Promise<ResponseMessage["result"]> {
  switch (request.type) {
    case "appendChunk":
      appendChunk(request.fileName, request.base64);
      return undefined;
    case "loadEngine":
      engine = await loadEngine(request.language);
      await verifyEngine(engine, request.language);
      return undefined;
    case "recognizePhoto": {
      if (!engine) throw new Error("loadEngine must precede recognizePhoto.");
      const image = await decodeImage(takeFile("photo"));
      return recognizeTextInLanguage(image, request.language, engine, FAST_PROFILE);
    }
  }
}

function sendMessage(message: ResponseMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

function handleMessage(event: MessageEvent<string>): void {
  const { id, request }: RequestMessage = JSON.parse(event.data);
  runRequest(request).then(
    (result) => sendMessage({ id, result }),
    (error: unknown) => sendMessage({ id, error: String(error) }),
  );
}

// iOS dispatches on `window` and Android on `document`. The capture phase receives both.
window.addEventListener("message", handleMessage, { capture: true });
sendMessage({ id: READY_MESSAGE_ID });
