import Maximize from "lucide-react-native/icons/maximize";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Search from "lucide-react-native/icons/search";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { DarkScope } from "../../components/DarkScope";
import { InlineError } from "../../components/ErrorState";
import { IconButton } from "../../components/IconButton";
import { useTypesetterPreload } from "../../components/math/useTypesetterPreload";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { useLayoutSize } from "../../components/useLayoutSize";
import type { ScreenProps } from "../../navigation/types";
import { WHOLE_PHOTO } from "../../services/photos/photo";
import { CameraControls } from "./CameraControls";
import { CameraPreview } from "./CameraPreview";
import { CropBox } from "./CropBox";
import { PhotoCropper } from "./PhotoCropper";
import { useCamera } from "./useCamera";
import { useQuestionCapture } from "./useQuestionCapture";

export function CaptureQuestionScreen({ navigation }: ScreenProps<"CaptureQuestion">) {
  const { t } = useTranslation("capture");
  useTypesetterPreload();
  const camera = useCamera();
  const [previewSize, handlePreviewLayout] = useLayoutSize();
  const { draft, setDraft, isBusy, error, ...capture } = useQuestionCapture(camera, previewSize);
  const discardDraft = () => setDraft(null);

  // The left handles lie where iOS starts its back swipe.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const draftTools = draft && (
    <>
      <IconButton
        icon={Maximize}
        label={t("wholePhoto")}
        onPress={() => setDraft({ ...draft, crop: WHOLE_PHOTO })}
      />
      <IconButton
        icon={RotateCw}
        label={t("rotate")}
        isDisabled={isBusy}
        onPress={capture.rotateDraft}
      />
    </>
  );

  const footer = (
    <>
      {error && <InlineError error={error} />}
      {draft ? (
        <Row gap="md">
          <Button variant="outlined" label={t("retake")} onPress={discardDraft} />
          <Column fill>
            <Button
              icon={Search}
              label={t("search")}
              isLoading={isBusy}
              onPress={capture.searchDraft}
            />
          </Column>
        </Row>
      ) : (
        <CameraControls
          camera={camera}
          hint={t("questionHint")}
          isBusy={isBusy}
          onShutter={capture.takePhoto}
          onGallery={capture.pickPhoto}
        />
      )}
    </>
  );

  return (
    <DarkScope>
      <Screen
        layout="full"
        title={draft ? t("cropTitle") : t("title")}
        onBack={draft ? discardDraft : undefined}
        headerActions={draftTools}
        footer={footer}
      >
        {draft ? (
          <PhotoCropper {...draft} onChange={(crop) => setDraft({ ...draft, crop })} />
        ) : (
          <CameraPreview camera={camera} onLayout={handlePreviewLayout}>
            {previewSize && (
              <CropBox
                frame={previewSize}
                crop={capture.previewCrop}
                onChange={capture.setPreviewCrop}
              />
            )}
          </CameraPreview>
        )}
      </Screen>
    </DarkScope>
  );
}
