import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { playSaveHaptic } from "../../../device/haptics";

/** Runs `save`, then calls `closeScreen` after the render that lifts the UnsavedChangesGuard. */
export function useSaveAndClose<Values>(
  save: (values: Values) => Promise<unknown>,
  closeScreen: () => void,
) {
  const mutation = useMutation({ mutationFn: save, onSuccess: playSaveHaptic });
  const handleSaved = useEffectEvent(closeScreen);
  useEffect(() => {
    if (mutation.isSuccess) handleSaved();
  }, [mutation.isSuccess]);
  return mutation;
}
