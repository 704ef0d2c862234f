import FractionClass from "fraction.js";

export const Fraction = FractionClass;
/** The CommonJS typings of fraction.js export the class as a value only. */
export type Fraction = InstanceType<typeof FractionClass>;
