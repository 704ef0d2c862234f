import type { StyledTextInputProps } from "@dogear/mobile/src/device/text-input/styled-text-input";
import { ScrollView, StyleSheet, Text, TextInput, type TextInputChangeEvent } from "react-native";

/** A textarea cannot style parts of its text, so a transparent one lies over a styled copy. */
export function BrowserStyledTextInput({ spans, onEdit, style, ...props }: StyledTextInputProps) {
  const transparentText = { color: "transparent", caretColor: StyleSheet.flatten(style).color };
  const handleChange = (event: TextInputChangeEvent) => {
    const { value, selectionEnd } = event.target as unknown as HTMLTextAreaElement;
    onEdit(value, selectionEnd);
  };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text aria-hidden style={style}>
        {spans.map(({ text, ...spanProps }, index) => (
          <Text key={index} {...spanProps}>
            {text}
          </Text>
        ))}
        {/* Gives a final empty line its height. */}
        {"\n"}
      </Text>
      <TextInput
        multiline
        value={spans.map(({ text }) => text).join("")}
        onChange={handleChange}
        style={[style, StyleSheet.absoluteFill, styles.input, transparentText]}
        {...props}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  input: { overflow: "hidden", outlineStyle: "solid", outlineWidth: 0 },
});
