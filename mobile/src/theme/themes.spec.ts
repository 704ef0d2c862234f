import { darkTheme, lightTheme } from "./themes";

function parseColor(color: string) {
  if (!color.startsWith("#")) return (color.match(/[\d.]+/g) ?? []).map(Number);
  return [...[1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16)), 1];
}

/** Returns the WCAG relative luminance of `color` painted over `baseColor`. */
function getLuminance(color: string, baseColor: string) {
  const [top, base] = [parseColor(color), parseColor(baseColor)];
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = (top[index] * top[3] + base[index] * (1 - top[3])) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

const COLOR_PAIRS = [
  ...["text", "secondary", "muted", "link"].flatMap((text) =>
    ["background", "surface", "raised", "inset"].map((fill) => [text, fill]),
  ),
  ...["error", "success", "warning", "info"].map((tone) => [tone, `${tone}Tint`]),
  ["onAction", "action"],
  ["onAction", "difference"],
];

test.each([
  ["light", lightTheme.colors],
  ["dark", darkTheme.colors],
])("text in the %s theme has a contrast of at least 4.5", (_name, colors) => {
  const lowContrastPairs = COLOR_PAIRS.filter((pair) => {
    const luminances = pair.map((name) => getLuminance(colors[name], colors.background) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
  expect(lowContrastPairs).toEqual([]);
});
