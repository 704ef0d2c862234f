import type { FamilyDefinition } from "../data/definitions";
import { withErrorContext } from "../error-context";
import {
  compileCondition,
  compileFormula,
  type Condition,
  type Formula,
  type Names,
} from "../expression/compile-expression";
import { compileVariant, listConstantNames, type Variant } from "./compile-variant";
import { compileChoices, compileLimits } from "./ranges";

export interface Family {
  id: string;
  gradeBand?: string;
  parameterNames: string[];
  /** `given`: the parameters are within their limits. */
  isWithinLimits: Condition;
  /** `let`, in evaluation order. */
  formulas: Map<string, Formula>;
  /** `require`: the question makes sense and the wording of its steps holds. */
  meetsRequirements: Condition;
  /** `check`: the answer satisfies the question. */
  passesCheck: Condition;
  /** `bank`: the choices for each name, in evaluation order. */
  bankChoices: Map<string, Formula[]>;
  /** `bankFilter`: the numbers are tidy enough for the bank. */
  passesBankFilter: Condition;
  variants: Variant[];
}

export function compileFamily(definition: FamilyDefinition): Family {
  const parameterNames = Object.keys(definition.given);
  const constantNames = listConstantNames(definition);
  const inputNames = [...constantNames, ...parameterNames];
  const names = new Set([...inputNames, ...Object.keys(definition.let)]);

  const missingName = parameterNames.find((name) => !(name in definition.bank));
  if (missingName) throw new Error(`bank: parameter "${missingName}" has no values`);

  const limits = [...compileEntries("given", definition.given, constantNames, compileLimits)];
  return {
    id: definition.id,
    gradeBand: definition.gradeBand,
    parameterNames,
    isWithinLimits: (scope) => limits.every(([name, contains]) => contains(scope[name])),
    formulas: compileEntries("let", definition.let, inputNames, compileFormula),
    meetsRequirements: compileConditions("require", definition.require, names),
    passesCheck: compileConditions("check", definition.check, names),
    bankChoices: compileEntries("bank", definition.bank, constantNames, compileChoices),
    passesBankFilter: compileConditions("bankFilter", definition.bankFilter, names),
    variants: Object.keys(definition.variants).map((id) => compileVariant(definition, id, names)),
  };
}

/** Compiles each entry with `initialNames` and the names of the entries above it in scope. */
function compileEntries<Source, Compiled>(
  field: string,
  entries: Record<string, Source>,
  initialNames: string[],
  compile: (source: Source, names: Names) => Compiled,
): Map<string, Compiled> {
  const compiledEntries = new Map<string, Compiled>();
  for (const [name, source] of Object.entries(entries)) {
    const names = new Set([...initialNames, ...compiledEntries.keys()]);
    if (names.has(name)) throw new Error(`${field}.${name}: the name is already defined`);
    const compiled = withErrorContext(`${field}.${name}`, () => compile(source, names));
    compiledEntries.set(name, compiled);
  }
  return compiledEntries;
}

function compileConditions(field: string, sources: string[], names: Names): Condition {
  const conditions = withErrorContext(field, () =>
    sources.map((source) => compileCondition(source, names)),
  );
  return (scope) => conditions.every((condition) => condition(scope));
}
