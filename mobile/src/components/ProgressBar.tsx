import { View } from "react-native";
import { createUseStyles, radii } from "../theme";

interface ProgressBarProps {
  /** The accessibility label. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: radii.pill, backgroundColor: colors.link },
}));
