import { useMutation } from "@tanstack/react-query";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { InlineError } from "../../../components/ErrorState";
import { Field } from "../../../components/Field";
import { SectionHeader } from "../../../components/SectionHeader";
import { Sheet } from "../../../components/Sheet";
import { Column } from "../../../components/Stack";
import { showErrorToast } from "../../../components/Toast";
import { useLiveQuery } from "../../../offline/react/useLiveQuery";
import { useScope } from "../../../offline/react/useSession";
import { updateTags } from "../../../services/mistakes/edit-mistake";
import { listMistakeTags } from "../../../services/mistakes/list-mistakes";
import type { MistakeEntry } from "../../../services/mistakes/mistake-entry";
import {
  CAUSE_TAGS,
  isCauseTag,
  MAX_TAG_LENGTH,
  parseTags,
  toggleTag,
} from "../../../services/mistakes/tags";
import { TagChips } from "../TagChips";
import { useTagLabel } from "../useTagLabel";

const MAX_SUGGESTION_COUNT = 8;

export function EntryTags({ entry }: { entry: MistakeEntry }) {
  const { t } = useTranslation("mistakes");
  const scope = useScope();
  const [isAdding, setIsAdding] = useState(false);
  const toggleEntryTag = (tag: string) =>
    void updateTags(scope, entry.id, (tags) => toggleTag(tags, tag)).catch(showErrorToast);
  return (
    <Column gap="xs">
      <SectionHeader title={t("tags.cause")} />
      <TagChips
        tags={[...CAUSE_TAGS, ...entry.tags]}
        selectedTags={entry.tags}
        onToggle={toggleEntryTag}
      >
        <Chip icon={Plus} label={t("tags.add")} onPress={() => setIsAdding(true)} />
      </TagChips>
      <AddTagSheet entry={entry} isVisible={isAdding} onClose={() => setIsAdding(false)} />
    </Column>
  );
}

interface AddTagSheetProps {
  entry: MistakeEntry;
  isVisible: boolean;
  onClose: () => void;
}

function AddTagSheet({ entry, isVisible, onClose }: AddTagSheetProps) {
  const { t } = useTranslation(["mistakes", "common"]);
  const scope = useScope();
  const getTagLabel = useTagLabel();
  const [text, setText] = useState("");
  const { data: usedTags = [] } = useLiveQuery(["mistake"], listMistakeTags);
  const addition = useMutation({
    mutationFn: (newTags: string[]) => updateTags(scope, entry.id, (tags) => [...tags, ...newTags]),
    onSuccess: () => {
      setText("");
      onClose();
    },
  });

  const knownTags = [...usedTags, ...CAUSE_TAGS].map((tag) => ({ tag, label: getTagLabel(tag) }));
  const typedTags = parseTags(text, knownTags);
  const isTooLong = typedTags.some((tag) => [...tag].length > MAX_TAG_LENGTH);
  const suggestions = usedTags.filter((tag) => !isCauseTag(tag) && !entry.tags.includes(tag));
  const addTypedTags = () => {
    if (!isTooLong) addition.mutate(typedTags);
  };

  return (
    <Sheet isVisible={isVisible} title={t("tags.add")} onClose={onClose}>
      <Field
        label={t("tags.field")}
        hint={t("tags.hint")}
        error={isTooLong ? t("tags.tooLong", { limit: MAX_TAG_LENGTH }) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addTypedTags}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <TagChips
        tags={suggestions.slice(0, MAX_SUGGESTION_COUNT)}
        selectedTags={[]}
        onToggle={(tag) => addition.mutate([tag])}
      />
      {addition.error && <InlineError error={addition.error} />}
      <Button label={t("common:save")} onPress={addTypedTags} />
    </Sheet>
  );
}
