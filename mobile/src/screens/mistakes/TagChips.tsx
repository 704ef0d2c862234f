import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { spacing } from "../../theme";
import { useTagLabel } from "./useTagLabel";

interface TagChipsProps extends PropsWithChildren {
  tags: string[];
  selectedTags: string[];
  onToggle: (tag: string) => void;
}

export function TagChips({ tags, selectedTags, onToggle, children }: TagChipsProps) {
  const getTagLabel = useTagLabel();
  return (
    <View style={styles.chips}>
      {[...new Set(tags)].map((tag) => (
        <Chip
          key={tag}
          label={getTagLabel(tag)}
          isSelected={selectedTags.includes(tag)}
          onPress={() => onToggle(tag)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
