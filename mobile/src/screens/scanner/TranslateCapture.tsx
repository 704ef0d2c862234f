import Keyboard from "lucide-react-native/icons/keyboard";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useScope } from "../../offline/react/useSession";
import { renderPhoto } from "../../services/photos/render-photo";
import { CameraControls } from "../capture/CameraControls";
import { CameraPreview } from "../capture/CameraPreview";
import { useCamera } from "../capture/useCamera";
import { TargetLanguageChip } from "../translate/TargetLanguageChip";
import { useSinglePhoto } from "./useSinglePhoto";

/** Takes one photo for Translate. It is not cropped, since any sign in it would pass for a page. */
export function TranslateCapture() {
  const { t } = useTranslation(["scanner", "home"]);
  const scope = useScope();
  const navigation = useRootNavigation();
  const camera = useCamera();
  const controls = useSinglePhoto(camera, async (photo) => {
    const photoKey = await scope.media.saveUri((await renderPhoto(photo.uri)).uri);
    if (navigation.isFocused()) navigation.replace("Translate", { photoKey });
  });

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
    <Screen layout="full" title={t("home:tools.translate")} footer={footer}>
      <CameraPreview camera={camera} />
    </Screen>
  );
}
