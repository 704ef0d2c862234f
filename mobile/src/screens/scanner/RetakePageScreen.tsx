import { useTranslation } from "react-i18next";
import { ApiError } from "../../api/api-error";
import { DarkScope } from "../../components/DarkScope";
import { Screen } from "../../components/Screen";
import { showErrorToast, showToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { useScope } from "../../offline/react/useSession";
import { retakePage, undoRetake } from "../../services/scanner/edit-pages";
import { saveOriginal } from "../../services/scanner/save-original";
import { CameraControls } from "../capture/CameraControls";
import { useCamera } from "../capture/useCamera";
import { EdgeOverlaySwitch, PageCamera } from "./PageCamera";
import { useSinglePhoto } from "./useSinglePhoto";

export function RetakePageScreen({ route, navigation }: ScreenProps<"RetakePage">) {
  const { t } = useTranslation(["scanner", "common"]);
  const scope = useScope();
  const camera = useCamera();
  const { pageId } = route.params;

  const controls = useSinglePhoto(camera, async (photo) => {
    const previousPage = await scope.records.getRecord("page", pageId);
    if (!previousPage) throw new ApiError("NOT_FOUND", `No page has the id "${pageId}".`);
    await retakePage(scope, pageId, await saveOriginal(scope, photo));
    const restorePhoto = () => void undoRetake(scope, previousPage).catch(showErrorToast);
    showToast({
      message: t("retaken"),
      action: { label: t("common:undo"), onPress: restorePhoto },
    });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <DarkScope>
      <Screen
        layout="full"
        title={t("retakeTitle")}
        headerActions={<EdgeOverlaySwitch />}
        footer={<CameraControls {...controls} hint={t("hints.page")} />}
      >
        <PageCamera camera={camera} />
      </Screen>
    </DarkScope>
  );
}
