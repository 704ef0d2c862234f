import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Skeleton } from "../../components/Skeleton";
import { useScope } from "../../offline/react/useSession";
import { loadFigureKey } from "../../services/figures/figure-store";
import { PHOTO_PREVIEW_HEIGHT, PhotoPreview } from "../photo/PhotoPreview";

export function FigureImage({ imageUrl }: { imageUrl: string }) {
  const { t } = useTranslation("search");
  const scope = useScope();
  const {
    data: mediaKey,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["figure", scope.id, imageUrl],
    queryFn: () => loadFigureKey(scope, imageUrl),
  });
  if (mediaKey) return <PhotoPreview mediaKey={mediaKey} label={t("figure")} background="paper" />;
  if (isError)
    return <Button variant="outlined" label={t("reloadFigure")} onPress={() => void refetch()} />;
  return <Skeleton heights={[PHOTO_PREVIEW_HEIGHT]} />;
}
