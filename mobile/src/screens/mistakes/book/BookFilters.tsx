import type { Subject } from "@dogear/contract";
import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText";
import { Button } from "../../../components/Button";
import { ChipGroup } from "../../../components/Chip";
import { SearchField } from "../../../components/Field";
import { IconButton } from "../../../components/IconButton";
import { Sheet } from "../../../components/Sheet";
import { Column, Row } from "../../../components/Stack";
import { useLiveQuery } from "../../../offline/react/useLiveQuery";
import { listMistakeTags, type MistakeFilter } from "../../../services/mistakes/list-mistakes";
import { CAUSE_TAGS, toggleTag } from "../../../services/mistakes/tags";
import { SubjectFilter } from "../../lists/SubjectFilter";
import { TagChips } from "../TagChips";

const STATUSES = ["unmastered", "mastered", "all"] as const;
const MAX_SEARCH_LENGTH = 200;

export interface BookFiltersProps {
  subjects: Subject[];
  filter: MistakeFilter;
  onFilterChange: (changes: Partial<MistakeFilter>) => void;
}

export function BookFilters({ subjects, filter, onFilterChange }: BookFiltersProps) {
  const { t } = useTranslation(["mistakes", "common"]);
  const [isChoosingTags, setIsChoosingTags] = useState(false);
  const closeTagSheet = () => setIsChoosingTags(false);
  const toggleFilterTag = (tag: string) => onFilterChange({ tags: toggleTag(filter.tags, tag) });
  return (
    <Column gap="sm">
      <Row>
        <Column fill>
          <SearchField
            label={t("search")}
            maxLength={MAX_SEARCH_LENGTH}
            value={filter.searchText}
            onChangeText={(searchText) => onFilterChange({ searchText })}
          />
        </Column>
        <IconButton
          variant="outlined"
          icon={Tag}
          label={t("tags.title")}
          onPress={() => setIsChoosingTags(true)}
        />
      </Row>
      <Column gap="none">
        <ChipGroup
          label={t("status.label")}
          options={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={filter.status}
          onChange={(status) => onFilterChange({ status })}
        />
        <SubjectFilter
          subjects={subjects}
          value={filter.subject}
          onChange={(subject) => onFilterChange({ subject })}
        />
        <TagChips tags={filter.tags} selectedTags={filter.tags} onToggle={toggleFilterTag} />
      </Column>
      <Sheet isVisible={isChoosingTags} title={t("tags.title")} onClose={closeTagSheet}>
        <AppText color="secondary">{t("tags.filterHint")}</AppText>
        <BookTags selectedTags={filter.tags} onToggle={toggleFilterTag} />
        <Button label={t("common:done")} onPress={closeTagSheet} />
      </Sheet>
    </Column>
  );
}

function BookTags(props: { selectedTags: string[]; onToggle: (tag: string) => void }) {
  const { data: usedTags = [] } = useLiveQuery(["mistake"], listMistakeTags);
  return <TagChips tags={[...CAUSE_TAGS, ...usedTags]} {...props} />;
}
