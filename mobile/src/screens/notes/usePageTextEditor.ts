import { useEffect, useMemo } from "react";
import { AppState } from "react-native";
import { useScope } from "../../offline/react/useSession";
import { PageTextEditor } from "../../services/notes/page-text-editor";

/** Returns the editor of a page, which also saves when the screen closes or the app leaves the foreground. */
export function usePageTextEditor(pageId: string): PageTextEditor {
  const scope = useScope();
  const editor = useMemo(() => new PageTextEditor(scope, pageId), [scope, pageId]);
  useEffect(() => {
    const stopWatching = editor.watchPage();
    const subscription = AppState.addEventListener("change", () => void editor.saveEdits());
    return () => {
      stopWatching();
      subscription.remove();
      void editor.saveEdits();
    };
  }, [editor]);
  return editor;
}
