import type { Question, TextRange } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { MathText } from "../../components/math/MathText";
import { Column, Row } from "../../components/Stack";
import { formatGradeBand } from "../../i18n/format";
import { PhotoPreview } from "../photo/PhotoPreview";
import { FigureImage } from "./FigureImage";
import { LabeledSection } from "./LabeledSection";

interface BankQuestionProps {
  question: Question;
  marks?: TextRange[];
  /** The user's photo, shown beside the bank's figures for comparison. */
  photoKey?: string | null;
}

/** A bank question's stem, figures, subject and grades, without its answer. */
export function BankQuestion({ question, marks, photoKey }: BankQuestionProps) {
  const { t } = useTranslation(["search", "common"]);
  const figures = question.imageUrls.map((imageUrl, index) => (
    <FigureImage key={index} imageUrl={imageUrl} />
  ));
  return (
    <Column gap="sm">
      <MathText text={question.stem} marks={marks} />
      {photoKey && figures.length > 0 ? (
        <Row align="flex-start">
          <LabeledSection fill label={t("yourPhoto")}>
            <PhotoPreview mediaKey={photoKey} label={t("yourPhoto")} />
          </LabeledSection>
          <LabeledSection fill label={t("figure")}>
            {figures}
          </LabeledSection>
        </Row>
      ) : (
        figures
      )}
      <Row wrap>
        <Badge label={t(`common:subjects.${question.subject}`)} />
        <Badge label={formatGradeBand(question.gradeBand)} />
      </Row>
    </Column>
  );
}
