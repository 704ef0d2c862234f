import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DarkScope } from "../../components/DarkScope";
import { Screen } from "../../components/Screen";
import { ZoomableView } from "../../components/ZoomableView";
import type { ScreenProps } from "../../navigation/types";
import { MediaImage } from "../sync/MediaImage";

export function PhotoViewerScreen({ route }: ScreenProps<"PhotoViewer">) {
  const { t } = useTranslation("capture");
  const { mediaKey, title = t("photo") } = route.params;
  return (
    <DarkScope>
      <Screen layout="full" title={title}>
        <ZoomableView>
          <MediaImage
            mediaKey={mediaKey}
            label={title}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      </Screen>
    </DarkScope>
  );
}
