import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column, Row } from "../../components/Stack";
import { formatRecentTime } from "../../i18n/format";
import type { LocalRecord } from "../../offline/records/local-record";

interface TextVersionCardProps {
  version: LocalRecord<"text_version">;
  fieldLabel?: string;
  actionLabel: string;
  onAction: () => void;
}

export function TextVersionCard({
  version,
  fieldLabel,
  actionLabel,
  onAction,
}: TextVersionCardProps) {
  const { t } = useTranslation("sync");
  const time = formatRecentTime(version.createdAt);
  return (
    <Card variant="flat">
      <Row>
        <Column fill gap="none">
          {fieldLabel ? <AppText variant="bodyStrong">{fieldLabel}</AppText> : null}
          <AppText variant="caption" color="secondary">
            {time}
          </AppText>
        </Column>
        <Button
          variant="outlined"
          shape="pill"
          label={actionLabel}
          accessibilityLabel={t("versions.actionLabel", { action: actionLabel, time })}
          onPress={onAction}
        />
      </Row>
      <AppText selectable>{version.text}</AppText>
    </Card>
  );
}
