import { File } from "expo-file-system";
import type { RecognizerHost } from "./recognizer-host";
import { RecognizerWebView } from "./RecognizerWebView";

export const phoneRecognizerHost: RecognizerHost = {
  View: RecognizerWebView,
  readText: (uri) => new File(uri).text(),
  readBase64: (uri) => new File(uri).base64(),
};
