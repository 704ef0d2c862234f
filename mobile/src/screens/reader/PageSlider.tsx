import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Stack";
import { createUseStyles, MIN_TARGET_SIZE, radii, spacing, useTheme } from "../../theme";
import { PageImage } from "../document/PageImage";
import { PageStepButton } from "./PageStepButton";
import type { PageCursor } from "./useCurrentPage";

const PREVIEW_SIZE = { width: 108, height: 148 };

/** The page number and its slider. A slide shows thumbnails, and loads a page only when it ends. */
export function PageSlider({ cursor }: { cursor: PageCursor }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation("library");
  const [previewNumber, setPreviewNumber] = useState<number | null>(null);
  const { pages, index, goToIndex } = cursor;
  const previewPage = previewNumber === null ? undefined : pages[previewNumber - 1];

  const goToNumber = (number: number) => {
    setPreviewNumber(null);
    goToIndex(number - 1);
  };

  return (
    <Column gap="none" align="center">
      {previewPage && <PageImage page={previewPage} size="thumbnail" style={styles.preview} />}
      <AppText aria-live="polite" variant="captionStrong">
        {t("page.position", { number: previewNumber ?? index + 1, total: pages.length })}
      </AppText>
      {pages.length > 1 && (
        <Row gap="xs" style={styles.controls}>
          <PageStepButton cursor={cursor} step={-1} />
          <Slider
            accessibilityLabel={t("reader.slider")}
            aria-valuemin={1}
            aria-valuemax={pages.length}
            aria-valuenow={index + 1}
            minimumValue={1}
            maximumValue={pages.length}
            step={1}
            value={index + 1}
            tapToSeek
            onSlidingStart={setPreviewNumber}
            // A screen reader changes the value without sliding.
            onValueChange={previewNumber === null ? goToNumber : setPreviewNumber}
            onSlidingComplete={goToNumber}
            minimumTrackTintColor={colors.link}
            maximumTrackTintColor={colors.hairline}
            thumbTintColor={colors.link}
            style={styles.slider}
          />
          <PageStepButton cursor={cursor} step={1} />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createUseStyles(({ colors, elevation }) => ({
  controls: { alignSelf: "stretch", marginHorizontal: -spacing.sm },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
  preview: {
    ...elevation.card,
    ...PREVIEW_SIZE,
    position: "absolute",
    top: -PREVIEW_SIZE.height - spacing.lg,
    borderRadius: radii.small,
    backgroundColor: colors.raised,
  },
}));
