import type { TextRange } from "@dogear/contract";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { MathText } from "../../components/math/MathText";
import { Column, Row } from "../../components/Stack";
import { MIN_TARGET_SIZE, spacing } from "../../theme";
import { PhotoPreview } from "../photo/PhotoPreview";

const THUMBNAIL_WIDTH = 64;

interface QueryCardProps {
  text: string;
  photoKey?: string | null;
  /** The ranges of `text` that differ from the selected match. */
  marks?: TextRange[];
  onEdit: () => void;
}

/** The user's photo and the text that was searched. */
export function QueryCard({ text, photoKey, marks, onEdit }: QueryCardProps) {
  const { t } = useTranslation("search");
  if (!text) return photoKey ? <PhotoPreview mediaKey={photoKey} label={t("yourPhoto")} /> : null;
  return (
    <Card testID="query" variant="flat" style={styles.card}>
      <Row>
        {photoKey ? (
          <View style={styles.thumbnail}>
            <PhotoPreview mediaKey={photoKey} label={t("yourPhoto")} height={MIN_TARGET_SIZE} />
          </View>
        ) : null}
        <Column fill>
          <AppText role="heading" variant="eyebrow" color="muted">
            {t("yourQuestion")}
          </AppText>
        </Column>
        <IconButton icon={Pencil} color="link" label={t("editText")} onPress={onEdit} />
      </Row>
      <MathText isPlainText text={text} marks={marks} variant="caption" color="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm + spacing.xs },
  thumbnail: { width: THUMBNAIL_WIDTH },
});
