import type { Rectangle } from "@dogear/contract";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useLayoutSize } from "../../components/useLayoutSize";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { PageRecord } from "../../services/documents/read-document";
import { createUseStyles, lightTheme, spacing } from "../../theme";
import { MediaImage } from "../sync/MediaImage";

export interface ScrollingPhotoProps {
  page: PageRecord;
  pageNumber: number;
  /** The line to outline and scroll to, in fractions of the photo. */
  activeBox: Rectangle | undefined;
}

function getBoxStyle({ x, y, width, height }: Rectangle): ViewStyle {
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}

/** Shows the photo at the full width, so that handwriting is legible. A tap enlarges it. */
export function ScrollingPhoto({ page, pageNumber, activeBox }: ScrollingPhotoProps) {
  const styles = useStyles();
  const { t } = useTranslation(["notes", "capture"]);
  const navigation = useRootNavigation();
  const scrollView = useRef<ScrollView>(null);
  const [viewport, handleLayout] = useLayoutSize();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const mediaKey = page.imageKey || page.originalKey || "";
  const label = t("photo.label", { number: pageNumber });
  const activeCenterY = activeBox && activeBox.y + activeBox.height / 2;

  useEffect(() => {
    if (activeCenterY === undefined || !viewport || !aspectRatio) return;
    const photoHeight = viewport.width / aspectRatio;
    scrollView.current?.scrollTo({
      y: activeCenterY * photoHeight - viewport.height / 2,
      animated: false,
    });
  }, [activeCenterY, viewport, aspectRatio]);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      <Pressable
        role="button"
        aria-label={t("capture:enlarge", { label })}
        onPress={() => navigation.navigate("PhotoViewer", { mediaKey, title: label })}
        style={({ pressed }) => [
          aspectRatio ? { aspectRatio } : styles.content,
          pressed && styles.pressed,
        ]}
      >
        <MediaImage
          mediaKey={mediaKey}
          fallbackKey={page.thumbnailKey}
          uploadKey={page.imageKey ?? null}
          cachePolicy="none"
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={StyleSheet.absoluteFill}
        />
        {activeBox && (
          <View testID="active-line" style={[styles.outline, getBoxStyle(activeBox)]} />
        )}
      </Pressable>
    </ScrollView>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  viewport: {
    flex: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  content: { flexGrow: 1, justifyContent: "center" },
  pressed: { opacity: 0.85 },
  // The outline lies on white paper in both themes.
  outline: {
    position: "absolute",
    borderWidth: 1.5,
    borderRadius: spacing.xs,
    borderColor: lightTheme.colors.link,
  },
}));
