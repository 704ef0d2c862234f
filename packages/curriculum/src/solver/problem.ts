import type { Expression, Relation } from "./math/expression";

export type Task = "calculate" | "simplify" | "expand" | "factor" | "solve";

/** A method that the instruction prescribes. */
export type Method = "formula" | "completeSquare" | "substitution" | "elimination";

/** `dividend ÷ divisor = quotient …… remainder`, where the unknown parts are blanks. */
export interface Division {
  dividend: Expression;
  divisor: Expression;
  quotient: Expression;
  remainder: Expression;
}

export type Problem =
  | { kind: "expression"; task: Exclude<Task, "solve">; expression: Expression }
  | { kind: "ratio"; terms: Expression[] }
  | { kind: "division"; division: Division }
  | { kind: "relation"; relation: Relation; unknown: string; method?: Method }
  | { kind: "system"; relations: Relation[]; unknowns: string[]; method?: Method };

export type ProblemOf<Kind extends Problem["kind"]> = Extract<Problem, { kind: Kind }>;
