import type { Corners, Rectangle } from "@dogear/contract";
import type { PhotoLine, SearchQuery } from "@dogear/text/match";
import type { RecognizedLine } from "@dogear/vision";
import { formatPageText, sortInReadingOrder } from "@dogear/vision/ocr";

function getRelativeBox(corners: Corners, crop: Rectangle): Rectangle {
  const xs = [0, 2, 4, 6].map((index) => (corners[index] - crop.x) / crop.width);
  const ys = [1, 3, 5, 7].map((index) => (corners[index] - crop.y) / crop.height);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Builds the query for the `lines` inside `crop`, which is in pixels of the upright page. */
export function createPhotoQuery(lines: RecognizedLine[], crop: Rectangle): SearchQuery {
  const text = formatPageText(lines);
  let end = 0;
  const photoLines = sortInReadingOrder(lines).map((line): PhotoLine => {
    const start = text.indexOf(line.text, end);
    end = start + line.text.length;
    const confidences = line.characters.flatMap((character) =>
      new Array<number>(character.text.length).fill(character.confidence),
    );
    return { start, end, confidences, box: getRelativeBox(line.corners, crop) };
  });
  return { text, photoLines };
}
