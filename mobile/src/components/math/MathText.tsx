import { type ParagraphOptions, splitParagraphs } from "@dogear/text/layout";
import { memo } from "react";
import { Column } from "../Stack";
import { MathParagraph } from "./MathParagraph";
import { type RunStyle, TextRuns } from "./TextRuns";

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
    <Column gap="sm">
      {paragraphs.map((runs, index) => {
        // With inline requires, MathJax loads only for text that has a formula.
        const Paragraph = runs.some((run) => run.kind === "math") ? MathParagraph : TextRuns;
        return <Paragraph key={index} runs={runs} variant={variant} color={color} />;
      })}
    </Column>
  );
});
