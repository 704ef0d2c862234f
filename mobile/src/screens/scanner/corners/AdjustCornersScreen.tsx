import { useImage } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";
import { DarkScope } from "../../../components/DarkScope";
import type { ScreenProps } from "../../../navigation/types";
import { useRecord } from "../../../offline/react/useLiveQuery";
import { useMedia } from "../../../offline/react/useMedia";
import { RecordFallbackScreen } from "../../document/RecordFallbackScreen";
import { CornerEditor } from "./CornerEditor";

export function AdjustCornersScreen({ route, navigation }: ScreenProps<"AdjustCorners">) {
  const { data: page, isLoading: isPageLoading, error } = useRecord("page", route.params.pageId);
  const original = useMedia(page?.originalKey);
  const [decodeError, setDecodeError] = useState<Error>();
  const photo = useImage(original.uri, setDecodeError);
  const isPhotoLoading = ["loading", "local"].includes(original.status) && !decodeError;

  // On iOS, dragging a left handle would also start the swipe that goes back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <DarkScope>
      {page && photo ? (
        <CornerEditor page={page} photo={photo} />
      ) : (
        <RecordFallbackScreen
          isLoading={isPageLoading || isPhotoLoading}
          error={error ?? decodeError}
        />
      )}
    </DarkScope>
  );
}
