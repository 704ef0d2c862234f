import type { RecognizerHost } from "@dogear/mobile/src/device/recognizer/recognizer-host";
import { RecognizerIframe } from "./RecognizerIframe";

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const browserRecognizerHost: RecognizerHost = {
  View: RecognizerIframe,

  readText: async (uri) => (await fetch(uri)).text(),

  async readBase64(uri) {
    const dataUrl = await readDataUrl(await (await fetch(uri)).blob());
    return dataUrl.slice(dataUrl.indexOf(",") + 1);
  },
};
