import {
  addParentheses,
  createRun,
  joinRuns,
  type PrintedRun,
  printFraction,
  printRoot,
  printScript,
} from "./printed-runs";
import {
  ACCENTS,
  FRACTION_COMMANDS,
  INVISIBLE_COMMANDS,
  SPACE_COMMANDS,
  STYLE_COMMANDS,
  SYMBOLS,
  TEXT_COMMANDS,
} from "./symbols";

const TEX_TOKEN = /\\[a-zA-Z]+|\\[^]|\s+|[^]/gu;
/** Deeper tokens print as their source, which bounds the recursion on malformed input. */
const MAX_DEPTH = 40;

interface Atom {
  /** An `open` atom ends in an operand or a name that an adjacent digit would seem to extend. */
  kind: "fraction" | "open" | "name" | "ordinary";
  runs: PrintedRun[];
}

function createAtom(runs: PrintedRun[], kind: Atom["kind"] = "ordinary"): Atom {
  return { kind, runs };
}

/** Adds the parentheses or the space that keep an atom's meaning on a single line. */
function delimitAtom({ kind, runs }: Atom, previousText: string, nextText: string): PrintedRun[] {
  const space = createRun(" ", runs[0]);
  if (kind === "fraction") {
    if (/\d$/.test(previousText) && /^\d+\/\d+$/.test(joinRuns(runs))) return [space, ...runs];
    const isAmbiguous = /[\d÷/]$/.test(previousText) || /^[\da-zα-ω(√^²³⁰-⁻]/i.test(nextText);
    return isAmbiguous ? addParentheses(runs, runs[0]) : runs;
  }
  const needsSpace =
    (kind === "open" && /^\d/.test(nextText)) || (kind === "name" && /^[\da-z]/i.test(nextText));
  return needsSpace ? [...runs, space] : runs;
}

class FormulaPrinter {
  private index = 0;
  private depth = 0;
  private isTextMode = false;

  constructor(private readonly tokens: PrintedRun[]) {}

  /** Reads up to and including `terminator`, or to the end of the formula. */
  readSequence(terminator?: string): Atom {
    const atoms: Atom[] = [];
    while (this.index < this.tokens.length && !this.skipToken(terminator)) {
      const atom = this.readAtom();
      if (atom.runs.length > 0) atoms.push(atom);
    }
    if (atoms.length === 1) return atoms[0];
    const runs = atoms.flatMap((atom, index) => {
      const previousText = atoms[index - 1]?.runs.at(-1)?.text ?? "";
      return delimitAtom(atom, previousText, atoms[index + 1]?.runs[0].text ?? "");
    });
    return createAtom(runs);
  }

  private skipToken(text: string | undefined): boolean {
    const isNext = this.index < this.tokens.length && this.tokens[this.index].text === text;
    if (isNext) this.index++;
    return isNext;
  }

  private readArgument(): PrintedRun[] {
    this.skipToken(" ");
    return this.index < this.tokens.length ? this.readAtom().runs : [];
  }

  private readTextArgument(): PrintedRun[] {
    const wasTextMode = this.isTextMode;
    this.isTextMode = true;
    const runs = this.readArgument();
    this.isTextMode = wasTextMode;
    return runs;
  }

  private readAtom(): Atom {
    const token = this.tokens[this.index++];
    if (this.depth >= MAX_DEPTH) return createAtom([token]);
    this.depth++;
    const atom = token.text.startsWith("\\") ? this.readCommand(token) : this.readCharacter(token);
    this.depth--;
    return atom;
  }

  private readCharacter(token: PrintedRun): Atom {
    const { text } = token;
    if (text === "{") return this.readSequence("}");
    if (text === "^" || text === "_") {
      return createAtom(printScript(text, this.readArgument(), token), "open");
    }
    if (text === "~" || text === "&") return createAtom([createRun(" ", token)]);
    const isInvisible = text === "}" || (text === " " && !this.isTextMode);
    return createAtom(isInvisible ? [] : [token]);
  }

  private readCommand(token: PrintedRun): Atom {
    const name = token.text.slice(1);
    if (FRACTION_COMMANDS.has(name)) {
      return createAtom(printFraction(this.readArgument(), this.readArgument(), token), "fraction");
    }
    if (name === "sqrt") {
      const degree = this.skipToken("[") ? this.readSequence("]").runs : [];
      return createAtom(printRoot(degree, this.readArgument(), token), "open");
    }
    const runs = this.readDecoration(name, token) ?? this.readLayout(name, token);
    if (runs) return createAtom(runs);
    const text = SYMBOLS.get(name) ?? name;
    return createAtom([createRun(text, token)], text.length > 1 ? "name" : "ordinary");
  }

  private readDecoration(name: string, token: PrintedRun): PrintedRun[] | undefined {
    if (TEXT_COMMANDS.has(name)) return this.readTextArgument();
    if (name === "textsuperscript") return printScript("^", this.readArgument(), token);
    if (name === "textsubscript") return printScript("_", this.readArgument(), token);
    const accent = ACCENTS.get(name);
    return accent ? this.readArgument().map((run) => createRun(run.text + accent, run)) : undefined;
  }

  private readLayout(name: string, token: PrintedRun): PrintedRun[] | undefined {
    if (STYLE_COMMANDS.has(name)) return [];
    if (SPACE_COMMANDS.has(name)) return [createRun(" ", token)];
    if (name === "\\") return [createRun("; ", token)];
    if (name === "left" || name === "right") {
      this.skipToken(".");
      return [];
    }
    if (name !== "begin" && name !== "end" && !INVISIBLE_COMMANDS.has(name)) return undefined;
    const argument = joinRuns(this.readArgument());
    const hasColumnFormat = name === "begin" && (argument === "array" || argument === "tabular");
    if (hasColumnFormat) this.readArgument();
    return [];
  }
}

/** Prints `tex` on one line. `offset` is the formula's position in its source. Never throws. */
export function printFormula(tex: string, offset: number): PrintedRun[] {
  const tokens = Array.from(tex.matchAll(TEX_TOKEN), ({ 0: text, index }) => ({
    text: text.trim() ? text : " ",
    start: offset + index,
    end: offset + index + text.length,
  }));
  return new FormulaPrinter(tokens).readSequence().runs;
}
