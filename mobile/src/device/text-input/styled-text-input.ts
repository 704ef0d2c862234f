import type { StyleProp, TextInputProps, TextStyle } from "react-native";

export interface TextSpan {
  text: string;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

/** The props of a multiline input that fills its parent and styles parts of its text. */
export interface StyledTextInputProps extends Omit<
  TextInputProps,
  "value" | "children" | "onChange" | "onChangeText"
> {
  /** The input's value is the concatenation of these. */
  spans: TextSpan[];
  /** `caretOffset` is the caret's position in `text`. */
  onEdit: (text: string, caretOffset: number | undefined) => void;
}
