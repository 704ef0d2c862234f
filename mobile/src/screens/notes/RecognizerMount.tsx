import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAppServices } from "../../services/app-services";

/** Renders the recognizer's page while it is needed. */
export function RecognizerMount() {
  const { host, store } = useAppServices().recognizer;
  const engine = useStore(store);
  if (!engine) return null;
  return (
    <View aria-hidden style={styles.frame}>
      <host.View key={engine.mountId} {...engine.session.viewProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a WebView that is hidden or off screen.
  frame: {
    position: "absolute",
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0.02,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
