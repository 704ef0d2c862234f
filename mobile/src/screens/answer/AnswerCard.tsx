import type { Answer, Match, Question } from "@dogear/contract";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { MathText } from "../../components/math/MathText";
import { BankQuestion } from "./BankQuestion";
import { LabeledSection } from "./LabeledSection";
import { SolutionContent, type SolutionContentProps } from "./SolutionContent";
import { VerdictBanner } from "./VerdictBanner";
import { WorkedSteps } from "./WorkedSteps";

interface AnswerCardProps extends Omit<SolutionContentProps, "solution"> {
  answer: Answer;
}

/** The one rendering of an answer, so that its verdict or origin label is never left out. */
export function AnswerCard({ answer, ...props }: AnswerCardProps) {
  return (
    <Card testID="answer-card">
      {answer.kind === "question" && (
        <>
          <BankQuestion question={answer.detail.question} />
          <BankAnswer question={answer.detail.question} isConfirmed />
        </>
      )}
      {answer.kind === "match" && <MatchContent match={answer.detail} photoKey={props.photoKey} />}
      {answer.kind === "solution" && <SolutionContent solution={answer.solution} {...props} />}
      {answer.kind === "generated" && <GeneratedContent {...answer} />}
    </Card>
  );
}

function MatchContent({ match, photoKey }: { match: Match; photoKey?: string | null }) {
  const { t } = useTranslation("search");
  return (
    <>
      <VerdictBanner verdict={match.verdict} reason={match.reason} />
      <LabeledSection label={t("bankQuestion")}>
        <BankQuestion
          question={match.question}
          marks={match.differences.stem}
          photoKey={photoKey}
        />
      </LabeledSection>
      <BankAnswer question={match.question} isConfirmed={match.verdict === "same"} />
    </>
  );
}

function BankAnswer({ question, isConfirmed }: { question: Question; isConfirmed: boolean }) {
  const { t } = useTranslation("search");
  const { name, license } = question.source;
  return (
    <>
      <WorkedSteps answer={question.answer} steps={question.steps} isConfirmed={isConfirmed} />
      <AppText variant="caption" color="muted">
        {t("source", { source: license ? `${name} · ${license}` : name })}
      </AppText>
    </>
  );
}

function GeneratedContent({ explanation, explainedText }: Extract<Answer, { kind: "generated" }>) {
  const { t } = useTranslation(["search", "explain"]);
  return (
    <>
      <Banner
        tone="info"
        icon={Sparkles}
        title={t("generatedLabel")}
        message={t("generatedWarning")}
      />
      {explainedText ? (
        <LabeledSection label={t("explain:explainedText")}>
          <MathText isPlainText text={explainedText} variant="caption" color="secondary" />
        </LabeledSection>
      ) : null}
      <LabeledSection label={t("explain:title")}>
        <MathText text={explanation} />
      </LabeledSection>
    </>
  );
}
