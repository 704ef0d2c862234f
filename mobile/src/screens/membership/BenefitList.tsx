import { DAILY_PHOTO_SEARCH_LIMIT, FREE_QUOTA_BYTES, MEMBER_QUOTA_BYTES } from "@dogear/contract";
import Camera from "lucide-react-native/icons/camera";
import Cloud from "lucide-react-native/icons/cloud";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { type IconComponent, IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Stack";
import { formatByteCount } from "../../i18n/format";

function Benefit({ icon, title, detail }: { icon: IconComponent; title: string; detail: string }) {
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Column fill gap="none">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}

export function BenefitList() {
  const { t } = useTranslation("membership");
  return (
    <Column gap="sm">
      <AppText variant="eyebrow" color="link">
        {t("benefits.title")}
      </AppText>
      <Benefit
        icon={Camera}
        title={t("benefits.searches")}
        detail={t("benefits.freeSearches", { limit: DAILY_PHOTO_SEARCH_LIMIT })}
      />
      <Benefit
        icon={Cloud}
        title={t("benefits.storage", { quota: formatByteCount(MEMBER_QUOTA_BYTES) })}
        detail={t("benefits.freeStorage", { quota: formatByteCount(FREE_QUOTA_BYTES) })}
      />
    </Column>
  );
}
