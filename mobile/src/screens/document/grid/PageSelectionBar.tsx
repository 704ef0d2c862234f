import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { Column, Row } from "../../../components/Stack";
import { showErrorToast } from "../../../components/Toast";
import { useScope } from "../../../offline/react/useSession";
import { listIds } from "../../../offline/records/record-rows";
import { type MoveDirection, shiftPages } from "../../../services/documents/page-order";
import type { PageRecord } from "../../../services/documents/read-document";
import { rotatePages } from "../../../services/scanner/edit-pages";
import type { useSelection } from "../../lists/useSelection";
import { deleteWithUndo } from "../delete-with-undo";
import { ToolButton } from "../ToolButton";

interface PageSelectionBarProps {
  pages: PageRecord[];
  selection: ReturnType<typeof useSelection>;
  onReorder: (pages: PageRecord[]) => void;
  onShare: () => void;
}

export function PageSelectionBar({ pages, selection, onReorder, onShare }: PageSelectionBarProps) {
  const { t } = useTranslation(["library", "common", "capture"]);
  const scope = useScope();
  const selectedPages = pages.filter(({ id }) => selection.selectedIds?.has(id));
  const selectedIds = listIds(selectedPages);
  const isEmpty = selectedIds.length === 0;

  const moveSelection = (direction: MoveDirection) =>
    onReorder(shiftPages(pages, new Set(selectedIds), direction));
  const rotateSelection = () => rotatePages(scope, selectedPages).catch(showErrorToast);
  const deleteSelection = () =>
    deleteWithUndo(scope, "page", selectedIds).then(selection.stopSelecting, showErrorToast);

  const tools = [
    { icon: ArrowLeft, label: t("selection.earlier"), onPress: () => moveSelection("earlier") },
    { icon: ArrowRight, label: t("selection.later"), onPress: () => moveSelection("later") },
    { icon: RotateCw, label: t("capture:rotate"), onPress: rotateSelection },
    { icon: Share2, label: t("common:share"), onPress: onShare },
    { icon: Trash, label: t("common:delete"), onPress: deleteSelection, isDestructive: true },
  ];
  return (
    <>
      <Row>
        <Column fill>
          <AppText aria-live="polite" variant="captionStrong">
            {isEmpty ? t("selection.none") : t("selection.count", { number: selectedIds.length })}
          </AppText>
        </Column>
        <Button
          variant="text"
          shape="pill"
          label={t("selection.all")}
          onPress={() => selection.selectIds(listIds(pages))}
        />
        <Button
          variant="outlined"
          shape="pill"
          label={t("common:done")}
          onPress={selection.stopSelecting}
        />
      </Row>
      <Row gap="none" align="flex-start">
        {tools.map((tool) => (
          <ToolButton key={tool.label} isDisabled={isEmpty} {...tool} />
        ))}
      </Row>
    </>
  );
}
