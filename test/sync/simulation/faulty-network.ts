import type { Random } from "random-js";
import { createNetworkError, type Transport } from "../../support/simulated-phone";

const FAULT_PROBABILITY = 0.25;
const FAULTS = ["dropped request", "lost reply", "repeated request", "delayed request"] as const;

/** Injects faults into requests until `isReliable` is set. */
export class FaultyNetwork {
  isReliable = false;
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];

  constructor(
    private readonly random: Random,
    private readonly countEvent: (name: string) => void,
  ) {}

  readonly transport: Transport = async (sendRequest) => {
    this.countEvent("request");
    if (this.isReliable || !this.random.bool(FAULT_PROBABILITY)) return sendRequest();

    const fault = this.random.pick(FAULTS);
    this.countEvent(fault);
    if (fault === "repeated request") return sendRequest().then(sendRequest);
    if (fault === "lost reply") await sendRequest();
    if (fault === "delayed request") this.delayedRequests.push(sendRequest);
    throw createNetworkError();
  };

  /** Delivers, newest first, the requests whose senders have given up on them. */
  async deliverDelayedRequests() {
    for (const sendRequest of this.delayedRequests.splice(0).reverse()) {
      await sendRequest().catch(() => undefined);
    }
  }
}
