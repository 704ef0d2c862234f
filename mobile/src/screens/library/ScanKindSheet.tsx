import { DOCUMENT_KINDS, type DocumentKind } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../components/ListRow";
import { Sheet, type SheetProps } from "../../components/Sheet";
import { Column } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { KIND_ICONS } from "./kind-icons";

export function ScanKindSheet({ isVisible, onClose }: Pick<SheetProps, "isVisible" | "onClose">) {
  const { t } = useTranslation(["library", "home"]);
  const navigation = useRootNavigation();
  const startScan = (mode: DocumentKind) => {
    onClose();
    navigation.navigate("Scan", { mode });
  };
  return (
    <Sheet isVisible={isVisible} title={t("scanTitle")} onClose={onClose}>
      <Column gap="none">
        {DOCUMENT_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`home:tools.${kind}`)}
            subtitle={t(`kindDescriptions.${kind}`)}
            onPress={() => startScan(kind)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
