import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton";
import type { PageCursor } from "./useCurrentPage";

export function PageStepButton({ cursor, step }: { cursor: PageCursor; step: -1 | 1 }) {
  const { t } = useTranslation("library");
  const targetIndex = cursor.index + step;
  return (
    <IconButton
      icon={step < 0 ? ChevronLeft : ChevronRight}
      label={step < 0 ? t("reader.previous") : t("reader.next")}
      isDisabled={targetIndex < 0 || targetIndex >= cursor.pages.length}
      onPress={() => cursor.goToIndex(targetIndex)}
    />
  );
}
