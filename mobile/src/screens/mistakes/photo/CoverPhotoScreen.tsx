import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { DarkScope } from "../../../components/DarkScope";
import type { ScreenProps } from "../../../navigation/types";
import { useScope } from "../../../offline/react/useSession";
import { loadEditablePhoto } from "../../../services/mistakes/covered-photo";
import { PendingScreen } from "../PendingScreen";
import { PhotoEditor } from "./PhotoEditor";

export function CoverPhotoScreen({ route }: ScreenProps<"CoverPhoto">) {
  const { t } = useTranslation("mistakes");
  const scope = useScope();
  const { mistakeId } = route.params;
  const query = useQuery({
    queryKey: ["editable-photo", scope.id, mistakeId, route.key],
    queryFn: () => loadEditablePhoto(scope, mistakeId),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  return (
    <DarkScope>
      {query.data ? (
        <PhotoEditor editablePhoto={query.data} />
      ) : (
        <PendingScreen title={t("photo.edit")} query={query} />
      )}
    </DarkScope>
  );
}
