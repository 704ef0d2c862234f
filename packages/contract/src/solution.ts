/** A computed and checked solution of the searched text. Math is TeX between `$…$`. */
export interface Solution {
  /** The problem as the solver parsed it. */
  readAs: string;
  answer: string;
  steps: string[];
  /** True when a digit or sign has low recognition confidence: the user confirms `readAs` first. */
  needsConfirmation: boolean;
}
