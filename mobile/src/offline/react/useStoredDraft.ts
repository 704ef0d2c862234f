import { useCallback, useEffect, useMemo, useState } from "react";
import { StoredValue } from "../database/stored-value";
import type { Scope } from "../scope";
import { useLiveQuery } from "./useLiveQuery";
import { useOfflineClient, useScope } from "./useSession";

function createStoredDraft<Draft extends object>(name: string): StoredValue<Draft> {
  return new StoredValue(`draft:${name}`);
}

function readDraft<Draft extends object>({ db }: Scope, name: string) {
  return createStoredDraft<Draft>(name).readValue(db);
}

/**
 * Keeps a form's unsaved input for when the system ends the app or the session expires. Closing
 * the form in any other way deletes it. `restoredDraft` is read once.
 */
export function useStoredDraft<Draft extends object>(name: string) {
  const client = useOfflineClient();
  const scope = useScope();
  const storedDraft = useMemo(() => createStoredDraft<Draft>(name), [name]);
  const { data: restoredDraft, isLoading } = useLiveQuery([], readDraft<Draft>, name);

  useEffect(
    () => () => {
      if (client.getScope() === scope) storedDraft.deleteValue(scope.db).catch(console.warn);
    },
    [client, scope, storedDraft],
  );

  // The form still has the input, and its own save reports a full disk.
  const saveDraft = useCallback(
    (draft: Draft) => void storedDraft.writeValue(scope.db, draft).catch(console.warn),
    [scope, storedDraft],
  );

  return { restoredDraft, isLoading, saveDraft };
}

/** The state of one text field, kept by `useStoredDraft`. */
export function useDraftText(name: string, initialText: string) {
  const { restoredDraft, saveDraft } = useStoredDraft<{ text: string }>(name);
  const [typedText, setTypedText] = useState<string>();
  const changeText = (text: string) => {
    setTypedText(text);
    saveDraft({ text });
  };
  return [typedText ?? restoredDraft?.text ?? initialText, changeText] as const;
}
