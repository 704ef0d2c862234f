import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../../components/Stack";
import { SolutionBacklogBanner } from "../../pick/SolutionBacklogBanner";
import { ReviewOverviewCard } from "../../review/ReviewOverviewCard";
import { QuotaBanner } from "../../sync/QuotaBanner";
import { ListTitle } from "../../lists/ListTitle";
import { AddMistakeSheet } from "./AddMistakeSheet";
import { BookFilters, type BookFiltersProps } from "./BookFilters";

interface BookHeaderProps extends BookFiltersProps {
  /** Undefined in the multi-select mode. */
  onStartSelecting?: () => void;
}

export function BookHeader({ onStartSelecting, ...filterProps }: BookHeaderProps) {
  const { t } = useTranslation(["mistakes", "common"]);
  const [isAdding, setIsAdding] = useState(false);
  const hasEntries = filterProps.subjects.length > 0;
  return (
    <Column gap="sm">
      <ListTitle
        title={t("common:tabs.Mistakes")}
        action={{
          variant: "outlined",
          icon: Plus,
          label: t("add.open"),
          accessibilityLabel: t("add.title"),
          onPress: () => setIsAdding(true),
        }}
        onStartSelecting={hasEntries ? onStartSelecting : undefined}
      />
      <QuotaBanner />
      <SolutionBacklogBanner />
      {hasEntries && (
        <Column gap="lg">
          <ReviewOverviewCard />
          <BookFilters {...filterProps} />
        </Column>
      )}
      <AddMistakeSheet isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Column>
  );
}
