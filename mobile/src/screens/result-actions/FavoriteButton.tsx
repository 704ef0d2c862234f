import type { QuestionDetail } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/Toast";
import { playSaveHaptic } from "../../device/haptics";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { useLiveQuery } from "../../offline/react/useLiveQuery";
import { addFavorite, isFavorite } from "../../services/favorites/favorites";
import type { StudyItem } from "../../services/search/study-item";
import { StarSwitch } from "../favorites/StarSwitch";
import { useRemoveFavorite } from "../favorites/useRemoveFavorite";
import { useItemAction } from "./useItemAction";

export function FavoriteButton({ item, detail }: { item: StudyItem; detail: QuestionDetail }) {
  const { t } = useTranslation("favorites");
  const navigation = useRootNavigation();
  const runAction = useItemAction(item);
  const removeFavorite = useRemoveFavorite();
  const questionId = detail.question.id;
  const { data: isSaved = false } = useLiveQuery(["favorite"], isFavorite, questionId);

  const saveFavorite = () =>
    runAction(async (scope, isResultClosed) => {
      await addFavorite(scope, detail);
      playSaveHaptic();
      showToast({ message: t("added") });
      if (isResultClosed) navigation.navigate("Question", { questionId, storedDetail: detail });
    });

  return (
    <StarSwitch
      isOn={isSaved}
      onPress={isSaved ? () => removeFavorite(questionId) : saveFavorite}
    />
  );
}
