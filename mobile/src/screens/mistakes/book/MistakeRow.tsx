import { convertToPlainText } from "@dogear/text";
import Check from "lucide-react-native/icons/check";
import FileText from "lucide-react-native/icons/file-text";
import Sparkles from "lucide-react-native/icons/sparkles";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText";
import { Badge } from "../../../components/Badge";
import { IconTile } from "../../../components/Icon";
import { Column, Row } from "../../../components/Stack";
import { formatRecentTime } from "../../../i18n/format";
import { useRootNavigation } from "../../../navigation/useRootNavigation";
import type { MistakeEntry } from "../../../services/mistakes/mistake-entry";
import { radii, spacing } from "../../../theme";
import { VERDICT_TONES } from "../../answer/VerdictBanner";
import { MediaImage } from "../../sync/MediaImage";
import { SelectableRow } from "../../lists/SelectableRow";
import { useTagLabel } from "../useTagLabel";

const THUMBNAIL_SIZE = 48;
const MAX_VISIBLE_TAG_COUNT = 3;

interface MistakeRowProps {
  entry: MistakeEntry;
  isSelected: boolean | undefined;
  onToggle: (mistakeId: string) => void;
}

export const MistakeRow = memo(function MistakeRow({
  entry,
  isSelected,
  onToggle,
}: MistakeRowProps) {
  const { t } = useTranslation("mistakes");
  const navigation = useRootNavigation();
  const getTagLabel = useTagLabel();
  const { id, question, photoKey, thumbnailKey } = entry;
  const text = question.isPlainText ? question.text : convertToPlainText(question.text);
  return (
    <SelectableRow
      testID="mistake-row"
      isSelected={isSelected}
      onOpen={() => navigation.navigate("Mistake", { mistakeId: id })}
      onToggle={() => onToggle(id)}
    >
      {photoKey ? (
        <MediaImage
          mediaKey={thumbnailKey || photoKey}
          uploadKey={photoKey}
          style={styles.thumbnail}
        />
      ) : (
        <IconTile icon={FileText} size={THUMBNAIL_SIZE} />
      )}
      <Column fill gap="xs">
        <AppText variant="captionStrong" numberOfLines={2}>
          {text.replace(/\s+/g, " ") || t("photoQuestion")}
        </AppText>
        <Row wrap gap="xs">
          {entry.mastered && <Badge tone="success" icon={Check} label={t("status.mastered")} />}
          <AnswerBadge entry={entry} />
          {entry.tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag, index) => (
            <Badge key={index} label={getTagLabel(tag)} />
          ))}
          <AppText variant="label" color="muted" style={styles.date}>
            {formatRecentTime(entry.createdAt)}
          </AppText>
        </Row>
      </Column>
    </SelectableRow>
  );
});

/** Marks an entry whose answer is missing or needs care. */
function AnswerBadge({ entry: { answer, mySolution } }: { entry: MistakeEntry }) {
  const { t } = useTranslation(["mistakes", "history", "search"]);
  if (!answer) return mySolution ? null : <Badge tone="warning" label={t("noSolution")} />;
  if (answer.kind === "generated")
    return <Badge tone="info" icon={Sparkles} label={t("search:generatedLabel")} />;
  if (answer.kind !== "match" || answer.detail.verdict === "same") return null;
  const { verdict } = answer.detail;
  return <Badge tone={VERDICT_TONES[verdict]} label={t(`history:status.${verdict}`)} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  date: { paddingVertical: spacing.xs / 2 },
});
