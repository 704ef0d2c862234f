import { renderPhoto } from "@dogear/dev-server/sample-photos/render-photo";
import type { TemporaryServer } from "@dogear/dev-server/start-temporary-server";
import type { Rectangle, Rotation } from "@dogear/contract";
import { createRecord, importRecords } from "../support/bank-records";

const STEMS = {
  rope: "一根绳子长48米，平均剪成6段，每段长多少米？",
  books: "书架上有35本书，借走12本，还剩多少本？",
};

/** On the upright paper, each holds exactly one question. */
export const FIRST_LINE: Rectangle = { x: 0, y: 0.15, width: 1, height: 0.24 };
export const SECOND_LINE: Rectangle = { x: 0, y: 0.39, width: 1, height: 0.22 };

export function importPaperQuestions(server: TemporaryServer) {
  const records = Object.entries(STEMS).map(([id, stem]) =>
    createRecord({ id, stem, language: "zh" }),
  );
  return importRecords(server, records);
}

/** Three lines: the two bank questions, and an equation that is not in the bank. */
export function renderPaper(rotation: Rotation = 0): Promise<Buffer> {
  const text = `(1) ${STEMS.rope}\n(2) ${STEMS.books}\n(3) 解方程：$3x+5=20$`;
  return renderPhoto(text, { skewDegrees: 0, rotation });
}
