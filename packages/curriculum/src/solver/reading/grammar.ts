/**
 * School notation, for Ohm. A fraction bar binds tighter than ÷. Notation that has two readings is
 * left out, so it fails to parse: `1/2x`, `1/2/3`, `2^3^2`, `√4x`, `x2`, `3 4` and `007`.
 */
export const GRAMMAR_SOURCE = String.raw`
SchoolMath {
  Text = Part "÷" Part "=" Part "…" Part  -- division
       | NonemptyListOf<Relation, ";">    -- relations
       | Side                             -- expression

  Part = integer | blank
  Relation = Side comparator Side
  Side = Ratio | Sum
  Ratio = (Ratio | Product) ":" Product

  Sum = Sum ("+" | "-") Product           -- binary
      | Product
  Product = Product ("×" | "÷") Signed<Quotient>  -- binary
          | Signed<Quotient>
  Signed<Operand> = ("-" | "+") Operand   -- unary
                  | Operand
  Quotient = mixedNumber
           | Monomial "/" Signed<Power>   -- binary
           | Monomial
  Monomial = Monomial ~(digit | "|") Power  -- implied
           | Power
  Power = Atom "^" ~"1/" Signed<(number | Group)>  -- binary
        | Atom "%"                        -- percent
        | Root
        | Atom
  Root = ("√" | "∛") (Radicand | Group)
  Radicand = Signed<number> ~letter

  Atom = number | variable | blank | Group | Absolute
  Group = "(" Sum ")" | "[" Sum "]" | "{" Sum "}"
  Absolute = "|" Sum "|"

  mixedNumber = integer " " integer "/" integer
  number = integer ("." digit+)?
  integer = ~("0" digit) digit+
  variable = "a".."z"
  blank = "□"
  comparator = "=" | "<" | ">" | "≤" | "≥"
}`;
