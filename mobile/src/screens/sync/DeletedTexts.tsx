import { useMutation } from "@tanstack/react-query";
import { inArray } from "drizzle-orm";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/ErrorState";
import { Column } from "../../components/Stack";
import { showErrorToast, showToast } from "../../components/Toast";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import type { LocalRecord } from "../../offline/records/local-record";
import { listIds } from "../../offline/records/record-rows";
import { textVersionRecords } from "../../offline/records/tables/text-version.schema";
import { tombstones } from "../../offline/records/tombstones.schema";
import type { Scope } from "../../offline/scope";
import { TextVersionCard } from "./TextVersionCard";

function listVersionsOfDeletedRecords({ db, records }: Scope) {
  const deletedIds = db.select({ id: tombstones.id }).from(tombstones);
  const where = inArray(textVersionRecords.parentId, deletedIds);
  return records.listRecords("text_version", { where });
}

/** Text that lost a conflict to a deletion, and so has no screen of its own to be restored on. */
export function DeletedTexts({ onCleared }: { onCleared: () => void }) {
  const { t } = useTranslation(["sync", "common"]);
  const { records } = useScope();
  const { data: versions = [] } = useLiveQuery(
    ["text_version", tombstones],
    listVersionsOfDeletedRecords,
  );
  const copying = useMutation({
    mutationFn: (version: LocalRecord<"text_version">) => setStringAsync(version.text),
  });
  const clearing = useMutation({
    mutationFn: () => records.deleteRecords("text_version", listIds(versions)),
    onSuccess: (deletedRecords) => {
      onCleared();
      const onPress = () => records.restoreRecords(deletedRecords).catch(showErrorToast);
      showToast({
        message: t("deletedTexts.cleared"),
        action: { label: t("common:undo"), onPress },
      });
    },
  });
  if (versions.length === 0) return null;

  const error = copying.error ?? clearing.error;
  const copiedId = copying.isSuccess ? copying.variables.id : undefined;
  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="subheading">
          {t("deletedTexts.title")}
        </AppText>
        <AppText color="secondary">{t("deletedTexts.explanation")}</AppText>
      </Column>
      {error && <InlineError error={error} />}
      {versions.map((version) => (
        <TextVersionCard
          key={version.id}
          version={version}
          actionLabel={t(version.id === copiedId ? "common:copied" : "common:copy")}
          onAction={() => copying.mutate(version)}
        />
      ))}
      <Button variant="text" label={t("deletedTexts.clear")} onPress={() => clearing.mutate()} />
    </>
  );
}
