import type { HostViewProps } from "@dogear/mobile/src/device/recognizer/recognizer-host";
import { useEffect, useImperativeHandle, useRef } from "react";

/** Defines the object that react-native-webview injects on a phone. */
const BRIDGE_SCRIPT =
  '<script>ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") }</script>';

export function RecognizerIframe({ html, ref, onMessage }: HostViewProps) {
  const iframe = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => iframe.current?.contentWindow?.postMessage(message, "*"),
  }));

  useEffect(() => {
    const handleMessage = ({ source, data }: MessageEvent<string>) => {
      if (source === iframe.current?.contentWindow) onMessage(data);
    };
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  // Chromium gives a sandboxed frame its own process, as a phone does a WebView.
  return (
    <iframe
      ref={iframe}
      title="Recognizer"
      sandbox="allow-scripts"
      tabIndex={-1}
      srcDoc={BRIDGE_SCRIPT + html}
    />
  );
}
