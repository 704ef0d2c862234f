import { Fraction, isInteger } from "../fraction";
import { countDecimalPlaces, raiseToPower, requireNonZero, takeSquareRoot } from "./exact-numbers";

type UnaryOperation<Result> = (value: Fraction) => Result;
type BinaryOperation<Result> = (left: Fraction, right: Fraction) => Result;

export const ARITHMETIC_OPERATORS = new Map<string, BinaryOperation<Fraction>>([
  ["+", (left, right) => left.add(right)],
  ["-", (left, right) => left.sub(right)],
  ["*", (left, right) => left.mul(right)],
  ["/", (left, right) => left.div(requireNonZero(right))],
  ["%", (left, right) => left.mod(requireNonZero(right))],
  ["**", raiseToPower],
]);

export const COMPARISON_OPERATORS = new Map<string, BinaryOperation<boolean>>([
  ["==", (left, right) => left.equals(right)],
  ["!=", (left, right) => !left.equals(right)],
  ["<", (left, right) => left.lt(right)],
  ["<=", (left, right) => left.lte(right)],
  [">", (left, right) => left.gt(right)],
  [">=", (left, right) => left.gte(right)],
]);

/** A function's `length` is the argument count that the compiler requires. */
export const NUMBER_FUNCTIONS = new Map<string, (...values: Fraction[]) => Fraction>([
  ["abs", (value) => value.abs()],
  ["floor", (value) => value.floor()],
  ["ceil", (value) => value.ceil()],
  ["sqrt", takeSquareRoot],
  ["decimals", (value) => new Fraction(countDecimalPlaces(value))],
  ["min", (left, right) => (left.lte(right) ? left : right)],
  ["max", (left, right) => (left.gte(right) ? left : right)],
  ["gcd", (left, right) => left.gcd(right)],
  ["lcm", (left, right) => left.lcm(right)],
]);

/** A predicate takes any number of arguments and must hold for each. */
export const PREDICATES = new Map<string, UnaryOperation<boolean>>([
  ["isInteger", isInteger],
  ["isCount", (value) => isInteger(value) && value.gt(0)],
  ["isNonZero", (value) => !value.equals(0)],
]);
