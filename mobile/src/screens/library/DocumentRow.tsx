import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { IconButton } from "../../components/IconButton";
import { RowCard } from "../../components/RowCard";
import { Column, Row } from "../../components/Stack";
import { formatDate } from "../../i18n/format";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { LibraryItem } from "../../services/documents/list-documents";
import { createExcerpt } from "../../services/documents/search-excerpt";
import { createUseStyles, radii } from "../../theme";
import { PageImage } from "../document/PageImage";
import { KIND_ICONS } from "./kind-icons";

const COVER_SIZE = { width: 60, height: 82 };

interface DocumentRowProps {
  item: LibraryItem;
  searchText: string;
  onOpenMenu: (documentId: string) => void;
}

export function DocumentRow({ item, searchText, onOpenMenu }: DocumentRowProps) {
  const styles = useStyles();
  const { t } = useTranslation("library");
  const navigation = useRootNavigation();
  const { document, cover, pageCount, modifiedAt, match } = item;
  const { id: documentId, kind, title, recoveryReason } = document;

  const openDocument = () => {
    // The Document screen explains a recovery, and the Reader can show the page that matched.
    if (recoveryReason) navigation.navigate("Document", { documentId });
    else if (kind === "notes") navigation.navigate("Notes", { documentId, pageId: match?.pageId });
    else if (kind === "pages" && !match) navigation.navigate("Document", { documentId });
    else navigation.navigate("Reader", { documentId, pageId: match?.pageId });
  };

  const menuButton = (
    <IconButton
      icon={Ellipsis}
      color="muted"
      label={t("menu", { title })}
      onPress={() => onOpenMenu(documentId)}
    />
  );
  return (
    <RowCard testID="document-row" onPress={openDocument} trailing={menuButton}>
      {cover ? (
        <PageImage page={cover} size="thumbnail" style={styles.cover} />
      ) : (
        <View style={styles.cover} />
      )}
      <Column fill gap="xs">
        <Row wrap gap="xs">
          <Badge icon={KIND_ICONS[kind]} label={t(`kinds.${kind}`)} />
          {recoveryReason && <Badge tone="info" label={t("recovery.badge")} />}
        </Row>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {t("pageCount", { count: pageCount })} · {formatDate(modifiedAt)}
        </AppText>
        {match && <SearchExcerpt pageText={match.text} searchText={searchText} />}
      </Column>
    </RowCard>
  );
}

function SearchExcerpt({ pageText, searchText }: { pageText: string; searchText: string }) {
  const styles = useStyles();
  const { before, term, after } = createExcerpt(pageText, searchText);
  return (
    <AppText variant="caption" color="secondary" numberOfLines={2}>
      {before}
      <AppText variant="captionStrong" color="onAction" style={styles.term}>
        {term}
      </AppText>
      {after}
    </AppText>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  cover: {
    ...COVER_SIZE,
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  term: { backgroundColor: colors.action },
}));
