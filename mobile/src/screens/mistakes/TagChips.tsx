import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Chip } from "../../components/Chip";
import { Row } from "../../components/Stack";
import { useTagLabel } from "./useTagLabel";

interface TagChipsProps extends PropsWithChildren {
  tags: string[];
  selectedTags: string[];
  onToggle: (tag: string) => void;
}

export function TagChips({ tags, selectedTags, onToggle, children }: TagChipsProps) {
  const getTagLabel = useTagLabel();
  return (
    <Row wrap style={styles.chips}>
      {[...new Set(tags)].map((tag) => (
        <Chip
          key={tag}
          label={getTagLabel(tag)}
          isSelected={selectedTags.includes(tag)}
          onPress={() => onToggle(tag)}
        />
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
