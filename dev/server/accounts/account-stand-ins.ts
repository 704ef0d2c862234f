import type { AdjustableClock } from "../clock/adjustable-clock";
import type { StandIn } from "../stand-in";

export async function startAccountStandIns(_clock: AdjustableClock): Promise<StandIn> {
  return {};
}
