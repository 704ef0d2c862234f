export { mayStartWithDecimal } from "./reading/question-number";
export { solveProblem } from "./solve-problem";
