/**
 * Sources of regular expressions for the two ends of an operand. Punctuation between two operands is
 * notation, as in `3:x` or `A, B`. A letter of an ordinary word, or an option's label, is no operand.
 */
export const OPERAND_END = String.raw`(?:[\d)α-ωA-Z]|(?<![A-Za-z])[a-z])`;
export const OPERAND_START = String.raw`(?:[\d(√∛α-ω-]|[A-Z](?![a-z.)]| [a-z])|(?!a [a-z\d])[a-z](?![a-z]))`;
