/** A computed and checked solution of the searched text. Math is TeX between `$…$`. */
export interface Solution {
  /** The problem as the solver parsed it. */
  readAs: string;
  answer: string;
  steps: string[];
  /** True when a digit or sign was read with doubt: the user confirms `readAs` first. */
  needsConfirmation: boolean;
}
