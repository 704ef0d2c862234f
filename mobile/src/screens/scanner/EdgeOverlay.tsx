import Check from "lucide-react-native/icons/check";
import ScanSearch from "lucide-react-native/icons/scan-search";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { Badge } from "../../components/Badge";
import { createUseStyles, radii, spacing, useTheme } from "../../theme";
import { isLandscape } from "../capture/crop-geometry";
import type { Camera } from "../capture/useCamera";
import { type PageOutline, useLiveEdges } from "./useLiveEdges";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Outlines the page above the camera preview. */
export function EdgeOverlay({ camera, isSpread }: { camera: Camera; isSpread: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation("scanner");
  const windowSize = useWindowDimensions();
  const outline = useLiveEdges(camera, isSpread);
  // A phone held sideways rotates the frame but not the preview, in an unknown direction.
  const matchesPreview = outline && isLandscape(outline.frameSize) === isLandscape(windowSize);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {matchesPreview && <OutlineShape {...outline} />}
      <View aria-live="polite" style={styles.status}>
        {outline ? (
          <Badge tone="success" icon={Check} label={t("edges.found")} />
        ) : (
          <Badge icon={ScanSearch} label={t("edges.searching")} />
        )}
      </View>
    </View>
  );
}

function OutlineShape({ corners, frameSize }: PageOutline) {
  const { colors } = useTheme();
  const coordinates = useSharedValue<number[]>([...corners]);
  useEffect(() => coordinates.set(withTiming([...corners])), [coordinates, corners]);
  const pathProps = useAnimatedProps(() => ({ d: `M${coordinates.get().join(" ")}Z` }));
  return (
    // `slice` crops the frame around its center, as the preview does.
    <Svg
      testID="page-outline"
      viewBox={`0 0 ${frameSize.width} ${frameSize.height}`}
      preserveAspectRatio="xMidYMid slice"
      width="100%"
      height="100%"
    >
      <AnimatedPath
        animatedProps={pathProps}
        fill={colors.action}
        fillOpacity={0.16}
        stroke={colors.action}
        strokeWidth={0.8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  overlay: { alignItems: "center", pointerEvents: "none" },
  status: {
    position: "absolute",
    top: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.raised,
  },
}));
