import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, type Ref, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps } from "react-native";
import { createUseStyles, radii, spacing, typography, useTheme } from "../theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";

export interface FieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  counter?: { length: number; limit: number };
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  isLabelHidden,
  error,
  hint,
  counter,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="secondary">
          {label}
        </AppText>
      )}
      <Row style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? "dark" : "light"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldFooter error={error} hint={hint} counter={counter} />
    </Column>
  );
}

function FieldFooter({ error, hint, counter }: Pick<FieldProps, "error" | "hint" | "counter">) {
  const { t } = useTranslation();
  if (!error && !hint && !counter) return null;
  return (
    <Row align="flex-start">
      <Column fill>
        <AppText
          role={error ? "alert" : undefined}
          variant="caption"
          color={error ? "error" : "secondary"}
        >
          {error ?? hint}
        </AppText>
      </Column>
      {counter && (
        <AppText variant="captionStrong" color={counter.length > counter.limit ? "error" : "muted"}>
          {t("characterCount", counter)}
        </AppText>
      )}
    </Row>
  );
}

interface SearchFieldProps extends Omit<FieldProps, "leading" | "trailing" | "isLabelHidden"> {
  value: string;
  onChangeText: (text: string) => void;
}

/** A list's search field. `label` is also its placeholder. */
export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Field
      isLabelHidden
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      leading={<Icon icon={Search} color="muted" size={20} />}
      trailing={
        props.value ? (
          <IconButton icon={X} label={t("clearSearch")} onPress={() => props.onChangeText("")} />
        ) : null
      }
      {...props}
    />
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  frame: {
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingRight: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 132,
    paddingVertical: spacing.sm + spacing.xs,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
}));
