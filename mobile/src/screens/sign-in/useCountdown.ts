import { useEffect, useState } from "react";

/** Returns the whole seconds until `endsAt`, which is in epoch milliseconds. */
export function useCountdown(endsAt: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (now >= endsAt) return;
    const timeout = setTimeout(() => setNow(Date.now()), 1_000);
    return () => clearTimeout(timeout);
  }, [now, endsAt]);
  return Math.max(0, Math.ceil((endsAt - now) / 1_000));
}
