import type { RecordType } from "@dogear/contract";
import { useMutation } from "@tanstack/react-query";
import History from "lucide-react-native/icons/history";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/ErrorState";
import { Sheet } from "../../components/Sheet";
import { showToast } from "../../components/Toast";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import type { LocalRecord } from "../../offline/records/local-record";
import {
  type RestorePatchFactory,
  restoreTextVersion,
} from "../../offline/records/restore-text-version";
import type { Scope } from "../../offline/scope";
import { TextVersionCard } from "./TextVersionCard";

interface EarlierVersionsProps<Type extends RecordType> {
  type: Type;
  recordId: string;
  /** Names the typed-text fields, for a type that has more than one. */
  fieldLabels?: Partial<Record<string, string>>;
  createPatch?: RestorePatchFactory<Type>;
  /** Lets an open editor replace its draft. */
  onRestored?: (record: LocalRecord<Type>) => void;
}

function listTextVersions(scope: Scope, recordId: string) {
  return scope.records.listChildRecords("text_version", recordId);
}

/** A link to the sheet that restores a record's earlier texts. It renders only if there are any. */
export function EarlierVersions<Type extends RecordType>({
  type,
  recordId,
  fieldLabels,
  createPatch,
  onRestored,
}: EarlierVersionsProps<Type>) {
  const { t } = useTranslation("sync");
  const scope = useScope();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: versions = [], isLoading } = useLiveQuery(
    ["text_version"],
    listTextVersions,
    recordId,
  );
  const restoration = useMutation({
    mutationFn: (version: LocalRecord<"text_version">) =>
      restoreTextVersion(scope, type, version, createPatch),
    onSuccess: (record) => {
      setIsSheetVisible(false);
      if (!record) return;
      onRestored?.(record);
      showToast({ message: t("versions.restored") });
    },
  });
  if (isLoading || versions.length === 0) return null;

  return (
    <>
      <Button
        variant="text"
        shape="pill"
        icon={History}
        label={t("versions.open", { count: versions.length })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.link}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t("versions.title")}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText color="secondary">{t("versions.explanation")}</AppText>
        {restoration.isError && <InlineError error={restoration.error} />}
        {versions.map((version) => (
          <TextVersionCard
            key={version.id}
            version={version}
            fieldLabel={fieldLabels?.[version.field]}
            actionLabel={t("versions.restore")}
            onAction={() => restoration.mutate(version)}
          />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-start" } });
