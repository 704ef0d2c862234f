import Crop from "lucide-react-native/icons/crop";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Column, Row } from "../../../components/Stack";
import { useRootNavigation } from "../../../navigation/useRootNavigation";
import type { MistakeEntry } from "../../../services/mistakes/mistake-entry";
import { LabeledSection } from "../../answer/LabeledSection";
import { getQuestionMarks, QuestionPhoto, QuestionText } from "./QuestionParts";

export function EntryQuestion({ entry }: { entry: MistakeEntry }) {
  const { t } = useTranslation("mistakes");
  return (
    <Card testID="entry-question" variant="flat">
      {entry.question.text ? (
        <LabeledSection label={t("fields.stemText")}>
          <QuestionText question={entry.question} marks={getQuestionMarks(entry)} />
        </LabeledSection>
      ) : null}
      {entry.photoKey ? <EntryPhotos entry={entry} photoKey={entry.photoKey} /> : null}
    </Card>
  );
}

function EntryPhotos({ entry, photoKey }: { entry: MistakeEntry; photoKey: string }) {
  const { t } = useTranslation("mistakes");
  const navigation = useRootNavigation();
  const { coveredPhotoKey, thumbnailKey } = entry;
  const photos = coveredPhotoKey
    ? [
        { mediaKey: photoKey, label: t("photo.original") },
        { mediaKey: coveredPhotoKey, thumbnailKey, label: t("photo.covered") },
      ]
    : [{ mediaKey: photoKey, thumbnailKey, label: t("photo.original") }];
  return (
    <Column gap="sm">
      <Row align="flex-end">
        {photos.map((photo) => (
          <LabeledSection key={photo.label} fill label={photo.label}>
            <QuestionPhoto {...photo} />
          </LabeledSection>
        ))}
      </Row>
      <Button
        variant="outlined"
        shape="pill"
        icon={Crop}
        label={t("photo.edit")}
        onPress={() => navigation.navigate("CoverPhoto", { mistakeId: entry.id })}
      />
    </Column>
  );
}
