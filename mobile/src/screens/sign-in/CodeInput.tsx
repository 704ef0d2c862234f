import { SIGN_IN_CODE_LENGTH } from "@dogear/contract";
import { useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { AppText } from "../../components/AppText";
import { Row } from "../../components/Stack";
import { createUseStyles, radii, useTheme } from "../../theme";
import { extractCode } from "./extract-code";

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that deleting, pasting and SMS autofill are native. */
export function CodeInput({ label, value, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === value.length && styles.active,
            ]}
          >
            <AppText variant="heading">{value[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={label}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete={Platform.OS === "android" ? "sms-otp" : "one-time-code"}
        keyboardAppearance={isDark ? "dark" : "light"}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 3, borderColor: colors.link },
  invalid: { borderColor: colors.error },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
}));
