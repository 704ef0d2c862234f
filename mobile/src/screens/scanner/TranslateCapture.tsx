import type { Corners } from "@dogear/contract";
import Keyboard from "lucide-react-native/icons/keyboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useScope } from "../../offline/react/useSession";
import {
  createPhotoSelection,
  type PhotoSelection,
  savePhotoSelection,
} from "../../services/translate/translation-photo";
import { CameraControls } from "../capture/CameraControls";
import { useCamera } from "../capture/useCamera";
import { TargetLanguageChip } from "../translate/TargetLanguageChip";
import { CornerEditorLoader } from "./corners/CornerEditorLoader";
import { EdgeOverlaySwitch, PageCamera } from "./PageCamera";
import { useSinglePhoto } from "./useSinglePhoto";

/** Takes one photo for Translate. The user confirms its corners, since any sign passes for a page. */
export function TranslateCapture() {
  const { t } = useTranslation(["scanner", "home", "translate"]);
  const scope = useScope();
  const navigation = useRootNavigation();
  const camera = useCamera();
  const [selection, setSelection] = useState<PhotoSelection | null>(null);
  const controls = useSinglePhoto(camera, async (photo) =>
    setSelection(await createPhotoSelection(scope, photo)),
  );

  if (selection) {
    const translateSelection = async (corners: Corners) => {
      const photoKey = await savePhotoSelection(scope, { ...selection, corners });
      if (navigation.isFocused()) navigation.replace("Translate", { photoKey });
    };
    return (
      <CornerEditorLoader
        originalKey={selection.originalKey}
        initialCorners={selection.corners}
        hint={t("corners.translateHint")}
        confirmLabel={t("translate:title")}
        onConfirm={translateSelection}
        onBack={() => setSelection(null)}
      />
    );
  }

  const footer = (
    <>
      <Row justify="center">
        <TargetLanguageChip />
      </Row>
      <CameraControls {...controls} hint={t("hints.translate")} />
      <Button
        variant="text"
        shape="pill"
        icon={Keyboard}
        label={t("typeText")}
        onPress={() => navigation.replace("Translate")}
      />
    </>
  );
  return (
    <Screen
      layout="full"
      title={t("home:tools.translate")}
      headerActions={<EdgeOverlaySwitch />}
      footer={footer}
    >
      <PageCamera camera={camera} />
    </Screen>
  );
}
