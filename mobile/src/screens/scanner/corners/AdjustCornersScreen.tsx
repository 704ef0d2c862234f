import type { Corners } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { DarkScope } from "../../../components/DarkScope";
import type { ScreenProps } from "../../../navigation/types";
import { useRecord } from "../../../offline/react/useLiveQuery";
import { useScope } from "../../../offline/react/useSession";
import { setPageCorners } from "../../../services/scanner/edit-pages";
import { RecordFallbackScreen } from "../../document/RecordFallbackScreen";
import { CornerEditorLoader } from "./CornerEditorLoader";

export function AdjustCornersScreen({ route, navigation }: ScreenProps<"AdjustCorners">) {
  const { t } = useTranslation(["scanner", "common"]);
  const scope = useScope();
  const { pageId } = route.params;
  const { data: page, isLoading, error } = useRecord("page", pageId);

  const saveCorners = async (corners: Corners) => {
    await setPageCorners(scope, pageId, corners);
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <DarkScope>
      {page ? (
        <CornerEditorLoader
          originalKey={page.originalKey}
          initialCorners={page.corners}
          spreadIndex={page.spreadIndex}
          hint={t("corners.hint")}
          confirmLabel={t("common:save")}
          onConfirm={saveCorners}
        />
      ) : (
        <RecordFallbackScreen isLoading={isLoading} error={error} />
      )}
    </DarkScope>
  );
}
