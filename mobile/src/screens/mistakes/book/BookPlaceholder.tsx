import type { Subject } from "@dogear/contract";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { ErrorState } from "../../../components/ErrorState";
import { Skeleton } from "../../../components/Skeleton";
import { useRootNavigation } from "../../../navigation/useRootNavigation";

interface BookPlaceholderProps {
  /** The subjects of the whole book. Undefined while it loads. */
  subjects?: Subject[];
  error: unknown;
  onClearFilter: () => void;
}

export function BookPlaceholder({ subjects, error, onClearFilter }: BookPlaceholderProps) {
  const { t } = useTranslation("mistakes");
  const navigation = useRootNavigation();
  if (error) return <ErrorState error={error} />;
  if (!subjects) return <Skeleton />;
  if (subjects.length > 0)
    return (
      <EmptyState
        icon={SearchX}
        title={t("noResults.title")}
        message={t("noResults.message")}
        action={{ variant: "outlined", label: t("noResults.clear"), onPress: onClearFilter }}
      />
    );
  return (
    <EmptyState
      icon={NotebookPen}
      title={t("empty.title")}
      message={t("empty.message")}
      action={{ label: t("add.snap"), onPress: () => navigation.navigate("CaptureQuestion") }}
    />
  );
}
