import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Stack";

interface PageStepperProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

export function PageStepper({ pageIndex, pageCount, onChange }: PageStepperProps) {
  const { t } = useTranslation("pick");
  const position = { number: pageIndex + 1, total: pageCount };
  return (
    <Row gap="none">
      <IconButton
        icon={ChevronLeft}
        label={t("previousPage")}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <AppText variant="captionStrong" aria-live="polite">
        {t("pagePosition", position)}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t("nextPage")}
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </Row>
  );
}
