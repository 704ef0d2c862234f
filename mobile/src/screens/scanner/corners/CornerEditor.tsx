import type { Corners } from "@dogear/contract";
import { getFullFrameCorners } from "@dogear/vision/edges";
import * as skia from "@shopify/react-native-skia";
import { useMutation } from "@tanstack/react-query";
import Maximize from "lucide-react-native/icons/maximize";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Screen } from "../../../components/Screen";
import { Column, Row } from "../../../components/Stack";
import { showErrorToast } from "../../../components/Toast";
import { useLayoutSize } from "../../../components/useLayoutSize";
import { useRootNavigation } from "../../../navigation/useRootNavigation";
import { locatePage } from "../../../services/scanner/imaging/locate-page";
import { getImageSize, runInSkiaWorkspace } from "../../../services/scanner/imaging/skia-workspace";
import { createViewport, moveCorner, projectCorners } from "./corner-geometry";
import { CornerCanvas } from "./CornerCanvas";
import { CornerHandle } from "./CornerHandle";

const CORNER_NAMES = ["topLeft", "topRight", "bottomRight", "bottomLeft"] as const;

export interface CornerEditorProps {
  photo: skia.SkImage;
  /** The default is the whole photo. */
  initialCorners?: Corners;
  spreadIndex?: 0 | 1;
  hint: string;
  confirmLabel: string;
  onConfirm: (corners: Corners) => Promise<void>;
  onBack?: () => void;
}

export function CornerEditor({
  photo,
  initialCorners,
  spreadIndex,
  hint,
  confirmLabel,
  onConfirm,
  onBack,
}: CornerEditorProps) {
  const { t } = useTranslation("scanner");
  const navigation = useRootNavigation();
  const [frame, handleLayout] = useLayoutSize();
  const photoSize = getImageSize(photo);
  const [corners, setCorners] = useState(initialCorners ?? getFullFrameCorners(photoSize));
  // The viewport follows a reset but not a drag, so the photo stays still under the finger.
  const [fittedCorners, setFittedCorners] = useState(corners);
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const viewport = frame && createViewport(photoSize, fittedCorners, frame);
  const points = viewport ? projectCorners(corners, viewport) : [];

  // On iOS, dragging a left handle would also start the swipe that goes back.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  const confirmation = useMutation({
    mutationFn: () => onConfirm(corners),
    onError: showErrorToast,
  });
  const goBack = () => {
    if (!confirmation.isPending) (onBack ?? navigation.goBack)();
  };
  const replaceCorners = (nextCorners: Corners) => {
    setCorners(nextCorners);
    setFittedCorners(nextCorners);
  };
  const resetCorners = () =>
    runInSkiaWorkspace(skia, (workspace) =>
      replaceCorners(locatePage(workspace, photo, spreadIndex).corners),
    ).catch(showErrorToast);

  const footer = (
    <>
      <AppText variant="caption" color="secondary" align="center">
        {hint}
      </AppText>
      <Row wrap justify="space-evenly">
        <Button
          variant="text"
          shape="pill"
          icon={Undo2}
          label={t("corners.reset")}
          onPress={resetCorners}
        />
        <Button
          variant="text"
          shape="pill"
          icon={Maximize}
          label={t("corners.wholePhoto")}
          onPress={() => replaceCorners(getFullFrameCorners(photoSize))}
        />
      </Row>
      <Button
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={confirmation.mutate}
      />
    </>
  );

  return (
    <Screen layout="full" title={t("corners.title")} onBack={goBack} footer={footer}>
      <Column fill onLayout={handleLayout}>
        {viewport && (
          <>
            <CornerCanvas
              photo={photo}
              viewport={viewport}
              points={points}
              magnifiedPoint={draggedIndex === null ? null : points[draggedIndex]}
            />
            {CORNER_NAMES.map((name, index) => (
              <CornerHandle
                key={name}
                label={t(`corners.names.${name}`)}
                isHidden={draggedIndex !== null && draggedIndex !== index}
                position={points[index]}
                onMove={(position) =>
                  setCorners((current) => moveCorner(current, index, position, viewport))
                }
                onDragChange={(isDragging) => setDraggedIndex(isDragging ? index : null)}
              />
            ))}
          </>
        )}
      </Column>
    </Screen>
  );
}
