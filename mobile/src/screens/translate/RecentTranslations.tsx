import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/ErrorState";
import { SectionHeader } from "../../components/SectionHeader";
import { Skeleton } from "../../components/Skeleton";
import { Column } from "../../components/Stack";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { listRecentTranslations } from "../../services/translate/translations";
import { TranslationRow } from "./TranslationRow";

const PAGE_SIZE = 10;

/** Lists every translation but the one with `openId`, which is shown above. */
export function RecentTranslations({ openId }: { openId?: string }) {
  const { t } = useTranslation("translate");
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, error } = useLiveQuery(["translation"], listRecentTranslations, limit + 1);
  if (error) return <InlineError error={error} />;
  if (!data) return <Skeleton />;

  const translations = data.slice(0, limit).filter(({ id }) => id !== openId);
  if (openId && translations.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={t("recent.title")} />
      {translations.length === 0 && <AppText color="secondary">{t("recent.empty")}</AppText>}
      {translations.map((translation) => (
        <TranslationRow key={translation.id} translation={translation} />
      ))}
      {data.length > limit && (
        <Button
          variant="text"
          label={t("recent.showMore")}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
