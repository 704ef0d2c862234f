import Printer from "lucide-react-native/icons/printer";
import Share2 from "lucide-react-native/icons/share-2";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { getBankDetail } from "../../services/mistakes/answers";
import type { StudyItem } from "../../services/search/study-item";
import { spacing } from "../../theme";
import { AddToBookButton } from "./AddToBookButton";
import { FavoriteButton } from "./FavoriteButton";
import { useItemAction } from "./useItemAction";

/** The footer of a result. Only a bank question can be a favorite. */
export function ResultActions({ item }: { item: StudyItem }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const runAction = useItemAction(item);
  const detail = getBankDetail(item.answer);
  return (
    <Row gap="none" style={styles.actions}>
      <Column fill style={styles.mainAction}>
        <AddToBookButton item={item} />
      </Column>
      {detail && <FavoriteButton item={item} detail={detail} />}
      <IconButton
        icon={Share2}
        color="link"
        label={t("share")}
        onPress={() => runAction(() => navigation.navigate("ShareQuestion", { item }))}
      />
      <IconButton
        icon={Printer}
        color="link"
        label={t("export")}
        onPress={() => runAction(() => navigation.navigate("Export", { kind: "item", item }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -spacing.sm - spacing.xs },
  mainAction: { marginRight: spacing.sm },
});
