import { cropPage, findBands, type RenderedPage } from "../support/pdf-reader";

/** In pixels at two a point: where the text of questions 1 to 9 starts. */
const QUESTION_TEXT_LEFT = 140;
const FOOTER_HEIGHT = 125;

/** Returns the area of a worksheet's first page between its header, numbers and footer. */
export function cropQuestionArea(page: RenderedPage): RenderedPage {
  const rule = findBands(page).find(({ width, height }) => width > 0.8 * page.width && height < 5);
  if (!rule) throw new Error("page has no header rule.");
  const y = rule.y + rule.height;
  const size = { width: page.width - QUESTION_TEXT_LEFT, height: page.height - FOOTER_HEIGHT - y };
  return cropPage(page, { x: QUESTION_TEXT_LEFT, y, ...size });
}

/** Describes each band of ink in the question area as a "rule" or a "glyph", top first. */
export function listInkShapes(page: RenderedPage): string[] {
  const bands = findBands(cropQuestionArea(page));
  return bands.map(({ width, height }) => (width > 4 * height ? "rule" : "glyph"));
}
