const OPTION_LIST = /^A\. .*(?:\n[B-G]\. .*)+/gm;
/** A part is numbered at the start of a line, or inside its blank. */
const PART_NUMBER_PATTERNS = [/^\d+(?=\.(?: |$))/gm, /(?<=__)\d+(?=__)/g];

function listPartNumbers(stem: string, partCount: number): string[] {
  const candidates = PART_NUMBER_PATTERNS.map((pattern) => stem.match(pattern));
  return (
    candidates.find((numbers) => numbers?.length === partCount) ??
    Array.from({ length: partCount }, (_, index) => String(index + 1))
  );
}

/** Returns each part's options, or none when the lists cannot be matched to the parts for certain. */
function listPartOptions(stem: string, partCount: number): string[][] {
  const lists = (stem.match(OPTION_LIST) ?? []).map((list) => list.split("\n"));
  const isSharedList = lists.length === 1 && lists[0].length > Math.max(4, partCount);
  if (isSharedList) return Array.from({ length: partCount }, () => lists[0]);
  return lists.length === partCount ? lists : [];
}

/** Formats the answer to a passage, which has one letter a part, with each option's text. */
export function formatPassageAnswer(letters: string[], stem: string): string {
  if (letters.length === 1) return letters[0].trim();
  const numbers = listPartNumbers(stem, letters.length);
  const partOptions = listPartOptions(stem, letters.length);
  const lines = letters.map((letter, index) => {
    const option = partOptions.at(index)?.find((line) => line.startsWith(`${letter}.`));
    return `（${numbers[index]}）${option ?? letter}`;
  });
  return lines.join("\n");
}

/** Adds the option's text to each line of a written answer that is only a choice, such as （1）B. */
export function addOptionTexts(answer: string, stem: string): string {
  return answer.replace(/^(（\d）)([A-E])$/gm, (line, partLabel: string, letter: string) => {
    const parts = stem.split(/^(?=（\d）)/m).filter((part) => part.startsWith(partLabel));
    const lines = parts.length === 1 ? parts[0].split("\n") : [];
    const option = lines.find((stemLine) => stemLine.startsWith(`${letter}. `));
    return option ? partLabel + option : line;
  });
}
