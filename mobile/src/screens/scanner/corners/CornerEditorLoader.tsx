import { useImage } from "@shopify/react-native-skia";
import { useState } from "react";
import { useMedia } from "../../../offline/react/useMedia";
import { RecordFallbackScreen } from "../../document/RecordFallbackScreen";
import { CornerEditor, type CornerEditorProps } from "./CornerEditor";

interface CornerEditorLoaderProps extends Omit<CornerEditorProps, "photo"> {
  originalKey: string | null | undefined;
}

/** Decodes a stored photo for CornerEditor. */
export function CornerEditorLoader({ originalKey, ...editorProps }: CornerEditorLoaderProps) {
  const original = useMedia(originalKey);
  const [decodeError, setDecodeError] = useState<Error>();
  const photo = useImage(original.uri, setDecodeError);
  if (photo) return <CornerEditor photo={photo} {...editorProps} />;

  const isLoading = ["loading", "local"].includes(original.status) && !decodeError;
  return <RecordFallbackScreen isLoading={isLoading} error={decodeError} />;
}
