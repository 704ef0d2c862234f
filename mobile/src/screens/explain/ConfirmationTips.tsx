import Eraser from "lucide-react-native/icons/eraser";
import ScanText from "lucide-react-native/icons/scan-text";
import Shapes from "lucide-react-native/icons/shapes";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { SectionHeader } from "../../components/SectionHeader";
import { Column, Row } from "../../components/Stack";

const TIPS = [
  { name: "numbers", icon: ScanText },
  { name: "working", icon: Eraser },
  { name: "figure", icon: Shapes },
] as const;

/** What to check in a question before the model, which sees only its text, explains it. */
export function ConfirmationTips() {
  const { t } = useTranslation("explain");
  return (
    <Column gap="sm">
      <SectionHeader title={t("tips.title")} />
      {TIPS.map(({ name, icon }) => (
        <Row key={name} align="flex-start">
          <Icon icon={icon} size={18} />
          <Column fill>
            <AppText variant="caption" color="secondary">
              {t(`tips.${name}`)}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
