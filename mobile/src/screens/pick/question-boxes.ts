import type { Rectangle } from "@dogear/contract";
import type { FoundQuestion } from "../../services/pick/found-question";
import { formatAreaKey, type PageArea } from "../../services/pick/page-area";
import { getIntersectionOverUnion } from "./box-geometry";

/** Two boxes that overlap this much are around the same question. */
const MIN_SAME_QUESTION_OVERLAP = 0.5;

export interface QuestionBox extends PageArea {
  id: string;
  /** The printed number. Null for a box that the user drew. */
  label: string | null;
  /** The position among the page's found questions. Drawn boxes follow them. */
  order: number;
  status: "unselected" | "selected" | "added";
}

export function createDrawnBox(area: PageArea, id: string): QuestionBox {
  return { ...area, id, label: null, order: Number.MAX_SAFE_INTEGER, status: "selected" };
}

function findSameQuestion(item: QuestionBox, foundBoxes: QuestionBox[]): QuestionBox | undefined {
  const getOverlap = ({ id, box }: QuestionBox) =>
    id === item.id ? Infinity : getIntersectionOverUnion(box, item.box);
  return foundBoxes
    .filter((found) => getOverlap(found) >= MIN_SAME_QUESTION_OVERLAP)
    .sort((first, second) => getOverlap(second) - getOverlap(first))
    .at(0);
}

/** Merges a page's found questions with the user's changes and with what is in the book already. */
export function listQuestionBoxes(
  imageKey: string,
  questions: Pick<FoundQuestion, "label" | "box">[],
  editedBoxes: QuestionBox[],
  addedBoxes: Rectangle[],
): QuestionBox[] {
  const foundBoxes = questions.map(({ label, box }, order): QuestionBox => {
    return { imageKey, box, id: `${imageKey}/${order}`, label, order, status: "unselected" };
  });
  const ownBoxes = [
    ...addedBoxes.map((box): QuestionBox => {
      const area = { imageKey, box };
      return { ...createDrawnBox(area, formatAreaKey(area)), status: "added" };
    }),
    ...editedBoxes.filter((item) => item.imageKey === imageKey),
  ].map((item) => ({ item, replaced: findSameQuestion(item, foundBoxes) }));

  return [
    ...foundBoxes.filter((found) => !ownBoxes.some(({ replaced }) => replaced === found)),
    ...ownBoxes.map(({ item, replaced = item }) => ({
      ...item,
      label: replaced.label,
      order: replaced.order,
    })),
  ].sort((first, second) => first.order - second.order);
}

/** Returns the selected boxes in the document's order. Those on a replaced image are left out. */
export function listSelectedBoxes(editedBoxes: QuestionBox[], imageKeys: string[]): QuestionBox[] {
  const selectedBoxes = editedBoxes
    .filter(({ status }) => status === "selected")
    .sort((first, second) => first.order - second.order);
  return [...new Set(imageKeys)].flatMap((key) =>
    selectedBoxes.filter(({ imageKey }) => imageKey === key),
  );
}
