import { listPaddleLanguages } from "./language-support";

test("PP-OCR takes only the languages whose letters its dictionary has", () => {
  expect(listPaddleLanguages([..."的这题azAZäöüßÄÖÜéèà"])).toEqual(["zh", "en", "de"]);
});
