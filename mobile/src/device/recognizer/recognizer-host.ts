import type { ComponentType, Ref } from "react";
import type { BundledFileName } from "./protocol";

export interface HostViewHandle {
  postMessage(message: string): void;
}

export interface HostViewProps {
  html: string;
  ref: Ref<HostViewHandle>;
  onMessage: (message: string) => void;
  /** Called when the system has ended the page's process. */
  onCrash: () => void;
}

/** Runs the recognizer's page. Its readers are native, as Hermes would encode a model slowly. */
export interface RecognizerHost {
  View: ComponentType<HostViewProps>;
  readText(uri: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
}

export interface RecognizerFiles {
  hasFile(name: BundledFileName): boolean;
  getFileUri(name: BundledFileName): Promise<string>;
}
