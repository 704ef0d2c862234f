import { useImperativeHandle, useMemo, useRef } from "react";
import { WebView } from "react-native-webview";
import type { HostViewProps } from "./recognizer-host";

/** Gives the page an origin for its blob URLs. The reserved domain never resolves. */
const BASE_URL = "https://recognizer.invalid/";
/** The library would open any other URL in the browser. The page's own policy blocks the network. */
const ORIGIN_WHITELIST = ["*"];

export function RecognizerWebView({ html, ref, onMessage, onCrash }: HostViewProps) {
  const webView = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html]);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webView.current?.postMessage(message),
  }));
  return (
    <WebView
      ref={webView}
      source={source}
      originWhitelist={ORIGIN_WHITELIST}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onCrash}
      onContentProcessDidTerminate={onCrash}
      onRenderProcessGone={onCrash}
    />
  );
}
