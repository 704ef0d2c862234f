import { DOCUMENT_KINDS } from "@dogear/contract";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Banner } from "../../components/Banner";
import { ChipGroup } from "../../components/Chip";
import { ChipScroller } from "../../components/ChipScroller";
import { SearchField } from "../../components/Field";
import { Column } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { storedValues } from "../../offline/database/stored-values.schema";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import type { LibraryFilter } from "../../services/documents/list-documents";
import { findInterruptedScan } from "../../services/scanner/scan-session";
import { spacing } from "../../theme";
import { ListTitle } from "../lists/ListTitle";
import { QuotaBanner } from "../sync/QuotaBanner";

const MAX_SEARCH_LENGTH = 100;

interface LibraryHeaderProps {
  filter: LibraryFilter;
  hasFilterControls: boolean;
  onFilterChange: (filter: LibraryFilter) => void;
  onScan: () => void;
}

export function LibraryHeader({
  filter,
  hasFilterControls,
  onFilterChange,
  onScan,
}: LibraryHeaderProps) {
  const { t } = useTranslation(["library", "common"]);
  const kindOptions = [null, ...DOCUMENT_KINDS].map((kind) => ({
    value: kind,
    label: kind ? t(`kinds.${kind}`) : t("common:all"),
  }));
  return (
    <Column gap="sm" style={styles.header}>
      <ListTitle
        title={t("common:tabs.Library")}
        action={{ icon: Plus, label: t("scan"), onPress: onScan }}
      />
      <QuotaBanner />
      <InterruptedScanBanner />
      {hasFilterControls && (
        <>
          <SearchField
            label={t("search")}
            value={filter.searchText}
            maxLength={MAX_SEARCH_LENGTH}
            onChangeText={(searchText) => onFilterChange({ ...filter, searchText })}
          />
          <ChipScroller>
            <ChipGroup
              label={t("kindFilter")}
              options={kindOptions}
              value={filter.kind}
              onChange={(kind) => onFilterChange({ ...filter, kind })}
            />
          </ChipScroller>
        </>
      )}
    </Column>
  );
}

function InterruptedScanBanner() {
  const { t } = useTranslation("scanner");
  const navigation = useRootNavigation();
  const { data: scan } = useLiveQuery([storedValues, "document", "page"], findInterruptedScan);
  if (!scan) return null;

  const { document, pageCount } = scan;
  return (
    <Banner
      tone="info"
      title={t("resume.title")}
      message={t("resume.message", { title: document.title, count: pageCount })}
      action={{
        label: t("resume.continue", { number: pageCount + 1 }),
        onPress: () =>
          navigation.navigate("Scan", { mode: document.kind, documentId: document.id }),
      }}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
