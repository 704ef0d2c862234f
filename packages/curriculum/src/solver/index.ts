export { mayHaveCubeRoot, mayStartWithDecimal } from "./reading/second-reading";
export { solveProblem } from "./solve-problem";
