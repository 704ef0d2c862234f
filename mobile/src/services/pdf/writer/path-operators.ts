import parseSvgPath from "svgpath";
import { formatNumbers } from "./operands";

/** Returns the PDF operator for an absolute SVG path command that starts at `x` and `y`. */
function convertCommand(command: string, values: number[], x: number, y: number): string {
  switch (command) {
    case "M":
      return `${formatNumbers(values)} m`;
    case "L":
      return `${formatNumbers(values)} l`;
    case "H":
      return `${formatNumbers([values[0], y])} l`;
    case "V":
      return `${formatNumbers([x, values[0]])} l`;
    case "C":
      return `${formatNumbers(values)} c`;
    case "Q": {
      // PDF has only cubic curves.
      const [controlX, controlY, endX, endY] = values;
      const firstControl = [(x + 2 * controlX) / 3, (y + 2 * controlY) / 3];
      const secondControl = [(endX + 2 * controlX) / 3, (endY + 2 * controlY) / 3];
      return `${formatNumbers([...firstControl, ...secondControl, endX, endY])} c`;
    }
    default:
      return "h";
  }
}

/** Returns the operators that fill `path`. pdf-lib's own converter distorts quadratic curves. */
export function convertPathToOperators(path: string): string {
  const operators: string[] = [];
  parseSvgPath(path)
    .abs()
    .unshort()
    .unarc()
    .iterate(([command, ...values], _index, x, y) => {
      operators.push(convertCommand(command, values, x, y));
    });
  return `${operators.join("\n")}\nf`;
}
