export { solveProblem } from "./solve-problem";
