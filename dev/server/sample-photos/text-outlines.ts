import { type Font, openSync } from "fontkit";

const FONT_FILES = [
  "@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf",
  "@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf",
  "@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf",
];

/** SVG shapes with their origin at the left end of the baseline. All lengths are in ems. */
export interface Outline {
  svg: string;
  width: number;
  ascent: number;
  descent: number;
}

let fonts: Font[] | undefined;

function findFont(text: string): Font | undefined {
  fonts ??= FONT_FILES.map((fontFile) => openSync(require.resolve(fontFile)) as Font);
  return fonts.find((font) =>
    [...text].every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)),
  );
}

/** Shapes `word` in one font, or character by character when no font has all of it. */
export function outlineWord(word: string): Outline[] {
  const font = findFont(word);
  if (!font) {
    if ([...word].length === 1) throw new Error(`No sample font has a glyph for "${word}".`);
    return [...word].flatMap(outlineWord);
  }
  const { glyphs, positions } = font.layout(word);
  let advance = 0;
  const paths = glyphs.map((glyph, index) => {
    const { xAdvance, xOffset, yOffset } = positions[index];
    const translation = `translate(${advance + xOffset} ${yOffset})`;
    advance += xAdvance;
    return `<path transform="${translation}" d="${glyph.path.toSVG()}"/>`;
  });
  const scale = 1 / font.unitsPerEm;
  const svg = word.trim() && `<g transform="scale(${scale} ${-scale})">${paths.join("")}</g>`;
  return [{ svg, width: advance * scale, ascent: 0.9, descent: 0.25 }];
}
