import { type Subject, SUBJECTS } from "@dogear/contract";
import Check from "lucide-react-native/icons/check";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Button, type ButtonProps } from "../../components/Button";
import { ChipGroup } from "../../components/Chip";
import { Sheet } from "../../components/Sheet";
import { playSaveHaptic } from "../../device/haptics";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import type { Scope } from "../../offline/scope";
import {
  addResultToBook,
  findMistakeBySource,
  getSourceKey,
  inferSubject,
  isNewAnswer,
} from "../../services/mistakes/add-result";
import type { StudyItem } from "../../services/search/study-item";
import { useItemAction } from "./useItemAction";

/** Taps within this time of adding are repeats of that tap, so they do not open the entry. */
const REPEATED_TAP_WINDOW_MS = 1_000;
const MIN_WIDTH_WITH_ICON = 375;

function findSavedMistake(scope: Scope, sourceKey: string) {
  return findMistakeBySource(scope.records, sourceKey);
}

export function AddToBookButton({ item }: { item: StudyItem }) {
  const { t } = useTranslation(["mistakes", "common"]);
  const navigation = useRootNavigation();
  const { width } = useWindowDimensions();
  const [isChoosingSubject, setIsChoosingSubject] = useState(false);
  const { data: mistake } = useLiveQuery(["mistake"], findSavedMistake, getSourceKey(item));
  const { addItem, isJustAdded } = useAddItem(item);

  const addWithSubject = (subject: Subject | null) => {
    setIsChoosingSubject(subject === null);
    if (subject) addItem(subject);
  };

  const selectButtonProps = (): ButtonProps => {
    if (!mistake || isNewAnswer(item.answer, mistake.answer)) {
      const label = mistake ? t("result.update") : t("result.add");
      const onPress = () => addWithSubject(mistake?.subject ?? inferSubject(item));
      return { icon: NotebookPen, label, onPress };
    }
    const label = isJustAdded ? t("result.added") : t("result.open");
    const onPress = () => {
      if (!isJustAdded) navigation.navigate("Mistake", { mistakeId: mistake.id });
    };
    return { variant: "outlined", icon: Check, label, onPress };
  };

  const { icon, ...buttonProps } = selectButtonProps();
  return (
    <>
      <Button shape="pill" icon={width < MIN_WIDTH_WITH_ICON ? undefined : icon} {...buttonProps} />
      <Sheet
        isVisible={isChoosingSubject}
        title={t("result.chooseSubject")}
        onClose={() => setIsChoosingSubject(false)}
      >
        <ChipGroup<Subject | null>
          label={t("fields.subject")}
          options={SUBJECTS.map((value) => ({ value, label: t(`common:subjects.${value}`) }))}
          value={null}
          onChange={addWithSubject}
        />
      </Sheet>
    </>
  );
}

function useAddItem(item: StudyItem) {
  const navigation = useRootNavigation();
  const runAction = useItemAction(item);
  const [isJustAdded, setIsJustAdded] = useState(false);

  useEffect(() => {
    if (!isJustAdded) return;
    const timeout = setTimeout(() => setIsJustAdded(false), REPEATED_TAP_WINDOW_MS);
    return () => clearTimeout(timeout);
  }, [isJustAdded]);

  const addItem = (subject: Subject) =>
    runAction(async (scope, isResultClosed) => {
      const mistakeId = await addResultToBook(scope, item, subject);
      setIsJustAdded(true);
      playSaveHaptic();
      if (isResultClosed) navigation.navigate("Mistake", { mistakeId });
    });
  return { addItem, isJustAdded };
}
