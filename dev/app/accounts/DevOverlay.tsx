import { AppText } from "@dogear/mobile/src/components/AppText";
import { Button } from "@dogear/mobile/src/components/Button";
import { Icon } from "@dogear/mobile/src/components/Icon";
import { Sheet } from "@dogear/mobile/src/components/Sheet";
import { Touchable } from "@dogear/mobile/src/components/Touchable";
import { useScope } from "@dogear/mobile/src/offline/react/useSession";
import { createUseStyles, MIN_TARGET_SIZE, radii, spacing } from "@dogear/mobile/src/theme";
import Wrench from "lucide-react-native/icons/wrench";
import { useEffect, useState } from "react";
import { useDevState } from "./dev-state";
import { DevPanel } from "./DevPanel";
import { SmsNotification } from "./SmsNotification";

function PromptSheet() {
  const prompt = useDevState((state) => state.prompt);
  if (!prompt) return null;
  return (
    <Sheet isVisible title={prompt.title} onClose={prompt.onCancel}>
      <AppText color="secondary">{prompt.message}</AppText>
      {prompt.choices.map((choice) => (
        <Button key={choice.label} variant="outlined" {...choice} />
      ))}
    </Sheet>
  );
}

/** The stand-ins' sheets, and a handle in the screen's right gutter that opens the dev panel. */
export function DevOverlay() {
  const styles = useStyles();
  const { api } = useScope();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const closePanel = () => setIsPanelOpen(false);

  useEffect(() => {
    useDevState.setState({ api });
  }, [api]);

  return (
    <>
      <Touchable
        aria-label="Dev panel"
        hitSlop={spacing.sm}
        onPress={() => setIsPanelOpen(true)}
        style={styles.handle}
      >
        <Icon icon={Wrench} size={12} />
      </Touchable>
      <Sheet isVisible={isPanelOpen} title="Dev panel" onClose={closePanel}>
        <DevPanel onDone={closePanel} />
      </Sheet>
      <PromptSheet />
      <SmsNotification />
    </>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  handle: {
    position: "absolute",
    top: "16%",
    right: 0,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: 3,
    justifyContent: "center",
    borderTopLeftRadius: radii.small,
    borderBottomLeftRadius: radii.small,
    backgroundColor: colors.inset,
  },
}));
