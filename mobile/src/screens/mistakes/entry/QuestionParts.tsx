import type { TextRange } from "@dogear/contract";
import { MathText } from "../../../components/math/MathText";
import { useMedia } from "../../../offline/react/useMedia";
import type { MistakeEntry, MistakeQuestion } from "../../../services/mistakes/mistake-entry";
import { FigureImage } from "../../answer/FigureImage";
import { PhotoPreview } from "../../photo/PhotoPreview";

/** Returns the ranges of the entry's question that differ from the bank's. */
export function getQuestionMarks({ question, answer }: MistakeEntry): TextRange[] | undefined {
  const isCompared = answer?.kind === "match" && question.origin !== "answer";
  return isCompared ? answer.detail.differences.query : undefined;
}

interface QuestionTextProps {
  question: MistakeQuestion;
  marks?: TextRange[];
}

export function QuestionText({ question, marks }: QuestionTextProps) {
  const { text, isPlainText, imageUrls } = question;
  return (
    <>
      {text ? <MathText text={text} isPlainText={isPlainText} marks={marks} /> : null}
      {imageUrls.map((imageUrl, index) => (
        <FigureImage key={index} imageUrl={imageUrl} />
      ))}
    </>
  );
}

interface QuestionPhotoProps {
  mediaKey: string;
  /** Shown while `mediaKey` cannot be downloaded. */
  thumbnailKey?: string | null;
  label: string;
  height?: number;
}

export function QuestionPhoto({ mediaKey, thumbnailKey, ...props }: QuestionPhotoProps) {
  const { status } = useMedia(mediaKey);
  const isUnavailable = status === "unreachable" || status === "not_uploaded";
  const shownKey = isUnavailable && thumbnailKey ? thumbnailKey : mediaKey;
  return <PhotoPreview mediaKey={shownKey} {...props} />;
}
