import type { Answer } from "@dogear/contract";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipGroup } from "../../components/Chip";
import { ChipScroller } from "../../components/ChipScroller";
import { getAnswerKey } from "../../services/search/list-answers";
import { spacing } from "../../theme";

interface AnswerSelectorProps {
  answers: Answer[];
  selectedKey: string;
  onSelect: (key: string) => void;
}

export function AnswerSelector({ answers, selectedKey, onSelect }: AnswerSelectorProps) {
  const { t } = useTranslation("search");
  const matches = answers.filter((answer) => "detail" in answer);
  const options = answers.map((answer) => ({
    value: getAnswerKey(answer),
    label:
      "detail" in answer
        ? t("selector.match", { number: matches.indexOf(answer) + 1 })
        : t(`selector.${answer.kind}`),
  }));
  return (
    <View style={styles.container}>
      <ChipScroller>
        <ChipGroup
          label={t("selector.label")}
          options={options}
          value={selectedKey}
          onChange={onSelect}
        />
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginVertical: -spacing.md } });
