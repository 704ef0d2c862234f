/** Formats numbers as PDF operands, which cannot use exponent notation. */
export function formatNumbers(numbers: number[], decimalCount = 2): string {
  const factor = 10 ** decimalCount;
  return numbers.map((value) => Math.round(value * factor) / factor).join(" ");
}

/** Formats a `#RRGGBB` color as three operands from 0 to 1. */
export function formatColor(color: string): string {
  const channels = [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255);
  return formatNumbers(channels, 3);
}

export function formatHex16(value: number): string {
  return value.toString(16).padStart(4, "0");
}

export function formatUtf16Hex(text: string): string {
  return text
    .split("")
    .map((codeUnit) => formatHex16(codeUnit.charCodeAt(0)))
    .join("");
}
