import type { Size } from "@dogear/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLayoutSize } from "../../components/useLayoutSize";
import { radii, spacing } from "../../theme";
import { MediaImage } from "../sync/MediaImage";
import { BoxAdjuster } from "./BoxAdjuster";
import { BoxSelector } from "./BoxSelector";
import type { BoxEditor } from "./useBoxEditor";

/** The page under its boxes. They appear once the image has loaded, since they need its shape. */
export function PageCanvas({ imageKey, editor }: { imageKey: string; editor: BoxEditor }) {
  const { t } = useTranslation("pick");
  const [viewport, handleLayout] = useLayoutSize();
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const { draft, setDraft } = editor;

  const image = (
    <MediaImage
      mediaKey={imageKey}
      uploadKey={null}
      label={t("pageImage")}
      contentFit="contain"
      onLoad={({ source: { width, height } }) => setImageSize((size) => size ?? { width, height })}
      style={[StyleSheet.absoluteFill, styles.image]}
    />
  );

  const renderPage = () => {
    if (!viewport || !imageSize) return <View style={styles.placeholder}>{image}</View>;
    const sizes = { viewport, imageSize };
    return draft ? (
      <BoxAdjuster
        {...sizes}
        box={draft.box}
        focus={editor.boxes.find(({ id }) => id === draft.id)?.box}
        onChange={(box) => setDraft({ ...draft, box })}
      >
        {image}
      </BoxAdjuster>
    ) : (
      <BoxSelector {...sizes} editor={editor}>
        {image}
      </BoxSelector>
    );
  };
  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      {renderPage()}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  placeholder: { flex: 1, margin: spacing.sm },
  image: { borderRadius: radii.small },
});
