import { type ParagraphOptions, splitParagraphs } from "@dogear/text/layout";
import { lazy, memo, Suspense } from "react";
import { typography } from "../../theme";
import { Skeleton } from "../Skeleton";
import { Column } from "../Stack";
import { type RunStyle, TextRuns } from "./TextRuns";

// MathJax loads when the first formula is shown.
const MathParagraph = lazy(async () => ({
  default: (await import("./MathParagraph")).MathParagraph,
}));

interface MathTextProps extends ParagraphOptions, Partial<RunStyle> {
  /** Text with TeX between `$…$`, unless `isPlainText` is set. */
  text: string;
}

/** Wrapping text with typeset formulas and marked ranges. */
export const MathText = memo(function MathText({
  text,
  marks,
  isPlainText,
  variant = "body",
  color = "text",
}: MathTextProps) {
  const paragraphs = splitParagraphs(text, { marks, isPlainText }).filter(
    (runs) => runs.length > 0,
  );
  return (
    <Column gap="xs">
      <Suspense
        fallback={<Skeleton heights={[typography[variant].lineHeight * paragraphs.length]} />}
      >
        {paragraphs.map((runs, index) => {
          const Paragraph = runs.some((run) => run.kind === "math") ? MathParagraph : TextRuns;
          return <Paragraph key={index} runs={runs} variant={variant} color={color} />;
        })}
      </Suspense>
    </Column>
  );
});
