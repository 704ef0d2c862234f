import { useEffect, useState } from "react";
import { useOfflineClient } from "../offline/react/useSession";

/** Counts the sessions that ended, by sign-out, deletion or revocation, since the caller mounted. */
export function useSignOutCount(): number {
  const { sessionStore } = useOfflineClient();
  const [signOutCount, setSignOutCount] = useState(0);
  useEffect(
    () =>
      sessionStore.subscribe(({ scope }, previous) => {
        if (previous.user && scope !== previous.scope) setSignOutCount((count) => count + 1);
      }),
    [sessionStore],
  );
  return signOutCount;
}
