import Shuffle from "lucide-react-native/icons/shuffle";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useRootNavigation } from "../../navigation/useRootNavigation";
import { getBankDetail } from "../../services/mistakes/answers";
import type { MistakeEntry } from "../../services/mistakes/mistake-entry";
import { EntrySolution, NoteCard } from "../mistakes/entry/EntrySolution";

export function AnswerSide({ entry }: { entry: MistakeEntry }) {
  const { t } = useTranslation("review");
  const navigation = useRootNavigation();
  const questionIds = getBankDetail(entry.answer)?.similar.map(({ id }) => id) ?? [];
  return (
    <>
      <EntrySolution entry={entry} />
      {entry.myNote ? <NoteCard entry={entry} /> : null}
      {questionIds.length > 0 && (
        <Button
          variant="outlined"
          icon={Shuffle}
          label={t("practice.open")}
          onPress={() => navigation.navigate("Practice", { questionIds })}
        />
      )}
    </>
  );
}
