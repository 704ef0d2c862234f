import { FlashList, type FlashListRef } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Column, Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import type { PageRecord } from "../../services/documents/read-document";
import { useTheme } from "../../theme";
import { PageTile } from "../document/PageTile";

const TILE_SIZE = { width: 58, height: 72 };

interface PageStripProps {
  pages: PageRecord[];
  /** The photos that are not pages yet. */
  unsavedCount: number;
  onDone: () => void;
}

/** The thumbnails of the pages scanned so far, and the button that ends the scan. */
export function PageStrip({ pages, unsavedCount, onDone }: PageStripProps) {
  const { t } = useTranslation(["scanner", "common"]);
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const listRef = useRef<FlashListRef<PageRecord>>(null);
  const openPage = ({ id, documentId }: PageRecord) =>
    navigation.navigate("PageEditor", { documentId, pageId: id });
  return (
    <Row style={styles.strip}>
      {pages.length === 0 ? (
        <AppText variant="caption" color="muted" align="center" style={styles.placeholder}>
          {t("noPagesYet")}
        </AppText>
      ) : (
        <View style={styles.list}>
          <FlashList
            ref={listRef}
            horizontal
            data={pages}
            keyExtractor={(page) => page.id}
            renderItem={({ item, index }) => (
              <PageTile page={item} number={index + 1} size={TILE_SIZE} onPress={openPage} />
            )}
            onContentSizeChange={() => listRef.current?.scrollToEnd({ animated: false })}
            showsHorizontalScrollIndicator={false}
          />
        </View>
      )}
      {unsavedCount > 0 && (
        <Column gap="xs" align="center">
          <ActivityIndicator aria-hidden color={colors.link} />
          <AppText variant="label" color="secondary">
            {t("saving", { number: unsavedCount })}
          </AppText>
        </Column>
      )}
      {pages.length > 0 && (
        <Button shape="pill" icon={Check} label={t("common:done")} onPress={onDone} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: TILE_SIZE.height },
  placeholder: { flex: 1 },
  list: { flex: 1, height: TILE_SIZE.height },
});
