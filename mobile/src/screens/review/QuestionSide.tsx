import Crop from "lucide-react-native/icons/crop";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { getCoveredPhotoKey, type MistakeEntry } from "../../services/mistakes/mistake-entry";
import { selectHiddenPart } from "../../services/review/question-side";
import { getQuestionMarks, QuestionPhoto, QuestionText } from "../mistakes/entry/QuestionParts";

const PHOTO_HEIGHT = 200;

export function QuestionSide({ entry, isRevealed }: { entry: MistakeEntry; isRevealed: boolean }) {
  const { t } = useTranslation(["review", "mistakes", "common"]);
  const navigation = useRootNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { question, thumbnailKey } = entry;
  const photoKey = getCoveredPhotoKey(entry);
  const hiddenPart = isExpanded || isRevealed ? null : selectHiddenPart(entry);
  const isPhotoVisible = photoKey !== null && hiddenPart !== "photo";
  const isCoverOffered = isPhotoVisible && !isRevealed && !entry.coveredPhotoKey;

  return (
    <Card testID="review-question" variant={isRevealed ? "flat" : "raised"}>
      <Row>
        <Badge label={t(`common:subjects.${entry.subject}`)} />
      </Row>
      {hiddenPart !== "text" && (
        <QuestionText
          question={question}
          marks={isRevealed ? getQuestionMarks(entry) : undefined}
        />
      )}
      {isPhotoVisible && (
        <QuestionPhoto
          mediaKey={photoKey}
          thumbnailKey={thumbnailKey}
          label={t("mistakes:photoQuestion")}
          height={isRevealed ? undefined : PHOTO_HEIGHT}
        />
      )}
      {isCoverOffered && (
        <Button
          variant="outlined"
          shape="pill"
          icon={Crop}
          label={t("coverAnswer")}
          onPress={() => navigation.navigate("CoverPhoto", { mistakeId: entry.id })}
        />
      )}
      {hiddenPart && (
        <Button
          variant="text"
          shape="pill"
          label={hiddenPart === "text" ? t("showText") : t("showPhoto")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
