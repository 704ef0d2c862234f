import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { SearchRecord } from "../../services/search/searches";

export function ExplanationOffer({ search }: { search: SearchRecord }) {
  const { t } = useTranslation("explain");
  const navigation = useRootNavigation();
  const { id, ocrText, fullPhotoKey, photoKey } = search;
  const openConfirmation = () =>
    navigation.navigate("Explain", { search: { id, ocrText }, photoKey: fullPhotoKey || photoKey });
  return (
    <Card variant="flat">
      <Row gap="md" align="flex-start">
        <IconTile icon={Sparkles} />
        <Column fill gap="xs">
          <AppText role="heading" variant="bodyStrong">
            {t("offer.title")}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t("offer.message")}
          </AppText>
        </Column>
      </Row>
      <Button variant="outlined" label={t("offer.action")} onPress={openConfirmation} />
    </Card>
  );
}
