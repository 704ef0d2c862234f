import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { createUseStyles, radii, spacing } from "../theme";

const LIST_BLOCK_HEIGHTS = [84, 84, 84];

/** Pulsing blocks, one for each of `heights`, shown while content loads. */
export function Skeleton({ heights = LIST_BLOCK_HEIGHTS }: { heights?: number[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={[styles.blocks, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  blocks: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.hairline },
}));
