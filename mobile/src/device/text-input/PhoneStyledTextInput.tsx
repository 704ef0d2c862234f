import type { TextRange } from "@dogear/contract";
import { StyleSheet, Text, TextInput } from "react-native";
import type { StyledTextInputProps } from "./styled-text-input";

/** React Native sends `selection`, and lists it in its Flow types but not its TypeScript ones. */
interface ChangeEvent {
  nativeEvent: { text: string; selection?: TextRange };
}

export function PhoneStyledTextInput({ spans, onEdit, style, ...props }: StyledTextInputProps) {
  const handleChange = ({ nativeEvent }: ChangeEvent) =>
    onEdit(nativeEvent.text, nativeEvent.selection?.end);
  return (
    <TextInput multiline onChange={handleChange} style={[styles.input, style]} {...props}>
      {spans.map(({ text, ...spanProps }, index) => (
        <Text key={index} {...spanProps}>
          {text}
        </Text>
      ))}
    </TextInput>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, textAlignVertical: "top" } });
