import type { KnowledgePoint } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { MathText } from "../../components/math/MathText";
import { Column, Row } from "../../components/Stack";
import { LabeledSection } from "../answer/LabeledSection";

/** A line of a summary starts with its label, such as "Idea:" or "要点：". */
const LABELED_LINE = /^([^:：$\d]{1,12})[:：]\s*(.+)$/;

export function KnowledgePointSummary({ knowledgePoint }: { knowledgePoint: KnowledgePoint }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Row>
        <Badge label={t(`subjects.${knowledgePoint.subject}`)} />
      </Row>
      <AppText role="heading" variant="title">
        {knowledgePoint.name}
      </AppText>
      <Card>
        {knowledgePoint.summary.split("\n").map((line, index) => (
          <SummaryLine key={index} line={line} />
        ))}
      </Card>
    </Column>
  );
}

function SummaryLine({ line }: { line: string }) {
  const [, label, text] = LABELED_LINE.exec(line) ?? [];
  if (!label || !text) return <MathText text={line} />;
  return (
    <LabeledSection label={label}>
      <MathText text={text} />
    </LabeledSection>
  );
}
