import type { PhotoEdit } from "@dogear/contract";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ChipGroup } from "../../../components/Chip";
import { InlineError } from "../../../components/ErrorState";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { Column } from "../../../components/Stack";
import { UnsavedChangesGuard } from "../../../components/UnsavedChangesGuard";
import { useRootNavigation } from "../../../navigation/useRootNavigation";
import { useScope } from "../../../offline/react/useSession";
import { type EditablePhoto, savePhotoEdit } from "../../../services/mistakes/covered-photo";
import { EMPTY_PHOTO_EDIT, hasPhotoEdit } from "../../../services/mistakes/photo-edit";
import { PhotoCropper } from "../../capture/PhotoCropper";
import { useSaveAndClose } from "../editor/useSaveAndClose";
import { CoverCanvas } from "./CoverCanvas";

const TOOLS = ["cover", "crop"] as const;

export function PhotoEditor({ editablePhoto }: { editablePhoto: EditablePhoto }) {
  const { t } = useTranslation(["mistakes", "common"]);
  const scope = useScope();
  const navigation = useRootNavigation();
  const { photo, image, savedEdit } = editablePhoto;
  const [tool, setTool] = useState<(typeof TOOLS)[number]>("cover");
  const [edit, setEdit] = useState(savedEdit);
  const saving = useSaveAndClose(
    (newEdit: PhotoEdit) => savePhotoEdit(scope, editablePhoto, newEdit),
    navigation.goBack,
  );

  const headerActions = (
    <>
      <IconButton
        icon={Undo2}
        label={t("photo.removeLastCover")}
        isDisabled={tool !== "cover" || edit.covers.length === 0}
        onPress={() => setEdit({ ...edit, covers: edit.covers.slice(0, -1) })}
      />
      <IconButton
        icon={RotateCcw}
        label={t("photo.reset")}
        isDisabled={!hasPhotoEdit(edit)}
        onPress={() => setEdit(EMPTY_PHOTO_EDIT)}
      />
    </>
  );

  const footer = (
    <>
      {saving.error && <InlineError error={saving.error} />}
      <Column align="center" gap="xs">
        <AppText variant="caption" color="secondary" align="center">
          {t(`photo.${tool}Hint`)}
        </AppText>
        <ChipGroup
          label={t("photo.tools")}
          options={TOOLS.map((value) => ({ value, label: t(`photo.${value}`) }))}
          value={tool}
          onChange={setTool}
        />
      </Column>
      <Button
        label={t("common:save")}
        isLoading={saving.isPending}
        onPress={() => saving.mutate(edit)}
      />
    </>
  );

  return (
    <Screen layout="full" title={t("photo.edit")} headerActions={headerActions} footer={footer}>
      {tool === "crop" ? (
        <PhotoCropper
          photo={photo}
          crop={edit.crop}
          onChange={(crop) => setEdit({ ...edit, crop })}
        />
      ) : (
        <CoverCanvas image={image} {...edit} onChange={(covers) => setEdit({ ...edit, covers })} />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={edit !== savedEdit && !saving.isSuccess} />
    </Screen>
  );
}
