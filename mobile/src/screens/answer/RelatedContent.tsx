import type { QuestionDetail } from "@dogear/contract";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/Chip";
import { SectionHeader } from "../../components/SectionHeader";
import { Column, Row } from "../../components/Stack";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { QuestionRow } from "./QuestionRow";

/** What to study next: a question's knowledge points and similar questions. */
export function RelatedContent({ detail }: { detail: QuestionDetail }) {
  const { t } = useTranslation("search");
  const navigation = useRootNavigation();
  const { knowledgePoints } = detail;
  // The answer above is shown before these formulas are typeset.
  const similar = useDeferredValue(detail.similar, []);
  return (
    <>
      {knowledgePoints.length > 0 && (
        <Column gap="sm">
          <SectionHeader title={t("knowledgePoints")} />
          <Row wrap testID="knowledge-points">
            {knowledgePoints.map((knowledgePoint) => (
              <Chip
                key={knowledgePoint.id}
                icon={GraduationCap}
                label={knowledgePoint.name}
                onPress={() => navigation.push("KnowledgePoint", { knowledgePoint })}
              />
            ))}
          </Row>
        </Column>
      )}
      {similar.length > 0 && (
        <Column gap="sm">
          <SectionHeader title={t("similarQuestions")} />
          {similar.map((question) => (
            <QuestionRow key={question.id} question={question} />
          ))}
        </Column>
      )}
    </>
  );
}
