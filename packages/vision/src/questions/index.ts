export type { QuestionRegion } from "./question-region";
export { readBoxes } from "./read-boxes";
export { splitPage } from "./split-page";
