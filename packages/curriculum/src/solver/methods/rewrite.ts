import type { LocalizedText } from "@dogear/contract";
import type { Expression } from "../math/expression";

/** An expression with the same value as the one before it, and the rule that gives it. */
export interface Rewrite {
  reason: LocalizedText;
  result: Expression;
}
