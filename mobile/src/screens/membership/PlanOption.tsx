import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import type { PlanOffer } from "../../services/accounts/billing-service";
import { createUseStyles } from "../../theme";

interface PlanOptionProps {
  offer: PlanOffer;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ offer: { plan, price }, isSelected, onSelect }: PlanOptionProps) {
  const styles = useStyles();
  const { t } = useTranslation("membership");
  return (
    <Card
      variant="flat"
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Row gap="md">
        {isSelected ? (
          <Icon icon={CircleCheck} color="onAction" fill="action" />
        ) : (
          <Icon icon={Circle} color="muted" />
        )}
        <Column fill gap="none">
          <AppText variant="bodyStrong">{t(`plans.names.${plan}`)}</AppText>
          <AppText variant="caption" color="secondary">
            {t(plan === "monthly_auto" ? "plans.renewing" : "plans.prepaid")}
          </AppText>
        </Column>
        <AppText variant="subheading">{price}</AppText>
      </Row>
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  option: { borderWidth: 2 },
  selected: { borderColor: colors.link },
}));
