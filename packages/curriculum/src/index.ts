export { listBankRecords } from "./bank/bank-records";
export { type CurriculumKnowledgePoint, listKnowledgePoints } from "./bank/knowledge-points";
export { getCurriculumVersion } from "./data/data-files";
export { solveFamilyQuestion } from "./matching/solve-family-question";
