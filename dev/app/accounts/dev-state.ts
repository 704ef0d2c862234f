import type { PaymentSource } from "@dogear/contract";
import type { ApiClient } from "@dogear/mobile/src/api/client";
import { Platform } from "react-native";
import { create } from "zustand";

/** A sheet that stands in for the system UI of a store or an identity provider. */
interface Prompt {
  title: string;
  message: string;
  choices: { label: string; onPress: () => void }[];
  onCancel: () => void;
}

interface DevState {
  /** The current scope's client. DevOverlay sets it, because the stand-ins exist before any scope. */
  api: ApiClient | null;
  prompt: Prompt | null;
  paymentSource: PaymentSource;
}

export const useDevState = create<DevState>(() => ({
  api: null,
  prompt: null,
  paymentSource: Platform.OS === "android" ? "alipay" : "appstore",
}));

export function getDevApi(): ApiClient {
  const { api } = useDevState.getState();
  if (!api) throw new Error("DevOverlay is not mounted.");
  return api;
}

/** Returns the key of the chosen label, or null when the sheet is closed. */
export function showPrompt<Choice extends string>(
  title: string,
  message: string,
  labels: Record<Choice, string>,
): Promise<Choice | null> {
  return new Promise((resolve) => {
    const closePrompt = (choice: Choice | null) => {
      useDevState.setState({ prompt: null });
      resolve(choice);
    };
    const choices = (Object.keys(labels) as Choice[]).map((choice) => ({
      label: labels[choice],
      onPress: () => closePrompt(choice),
    }));
    useDevState.setState({
      prompt: { title, message, choices, onCancel: () => closePrompt(null) },
    });
  });
}
