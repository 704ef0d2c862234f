import type { Rectangle } from "@dogear/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/Toast";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { useScope } from "../../offline/react/useSession";
import type { FoundQuestion } from "../../services/pick/found-question";
import { listAddedBoxes } from "../../services/pick/page-area";
import { createDrawnBox, listQuestionBoxes, type QuestionBox } from "./question-boxes";

const NEW_BOX: Rectangle = { x: 0.08, y: 0.4, width: 0.84, height: 0.2 };

export type BoxEditor = ReturnType<typeof useBoxEditor>;

/** Holds the user's boxes for every page, and edits those on `imageKey`. */
export function useBoxEditor(imageKey: string, questions: FoundQuestion[]) {
  const { t } = useTranslation("pick");
  const scope = useScope();
  const [editedBoxes, setEditedBoxes] = useState<QuestionBox[]>([]);
  const [lastEditedId, setLastEditedId] = useState<string | null>(null);
  /** The box whose handles are shown. Its changes apply on `saveBox`. */
  const [draft, setDraft] = useState<QuestionBox | null>(null);
  const added = useLiveQuery(["mistake"], listAddedBoxes, imageKey);
  const boxes = listQuestionBoxes(
    imageKey,
    questions,
    editedBoxes,
    added.isLoading ? [] : (added.data ?? []),
  );
  const selectedBoxes = boxes.filter(({ status }) => status === "selected");

  const saveBox = (item: QuestionBox) => {
    setEditedBoxes((items) =>
      items.some(({ id }) => id === item.id)
        ? items.map((other) => (other.id === item.id ? item : other))
        : [...items, item],
    );
    setLastEditedId(item.id);
    setDraft(null);
  };

  const deleteBox = (item: QuestionBox) => {
    setEditedBoxes((items) => items.filter(({ id }) => id !== item.id));
    setDraft(null);
  };

  const toggleBox = (item: QuestionBox) => {
    if (item.status === "added") showToast({ message: t("alreadyAdded") });
    else saveBox({ ...item, status: item.status === "selected" ? "unselected" : "selected" });
  };

  const createBox = (box: Rectangle) => createDrawnBox({ imageKey, box }, scope.createId());
  return {
    boxes,
    editedBoxes,
    /** The box that the Adjust button acts on. */
    activeBox: selectedBoxes.find(({ id }) => id === lastEditedId) ?? selectedBoxes.at(-1),
    draft,
    setDraft,
    saveBox,
    deleteBox,
    toggleBox,
    drawBox: (box: Rectangle) => saveBox(createBox(box)),
    startNewBox: () => setDraft(createBox(NEW_BOX)),
  };
}
