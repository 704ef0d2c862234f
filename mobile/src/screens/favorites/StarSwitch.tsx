import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { MIN_TARGET_SIZE, useTheme } from "../../theme";

export function StarSwitch({ isOn, onPress }: { isOn: boolean; onPress: () => void }) {
  const { t } = useTranslation("favorites");
  const outlineColor = useTheme().isDark ? "action" : "onAction";
  return (
    <Touchable
      role="switch"
      aria-label={t("favorite")}
      aria-checked={isOn}
      onPress={() => onPress()}
      style={styles.target}
    >
      {isOn ? <Icon icon={Star} color={outlineColor} fill="action" /> : <Icon icon={Star} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
