import { type CommonRun, extendRun, findAnchors } from "./anchors";
import type { PreparedQuery } from "./query";
import type { TokenizedText } from "./tokens";

/** The weight that a run must have for each doubling of its distance from an aligned run. */
const DISTANCE_COST = 0.8;
/** How far from an aligned run, in tokens, runs shorter than an anchor are looked for. */
const SHORT_RUN_RADIUS = 8;
/** Out of order, a lighter run is likely to be a coincidence. */
const MIN_MOVED_RUN_WEIGHT = 12;

export interface Alignment {
  /** In the order of both texts, without overlaps. */
  runs: CommonRun[];
  /** The weight of `runs`, and of text found out of order, as in a table or beside a figure. */
  matchedWeight: number;
}

/** The tokens between two runs. An undefined run stands for the start or the end of both texts. */
export interface Gap {
  before?: CommonRun;
  after?: CommonRun;
  stemStart: number;
  stemEnd: number;
  queryStart: number;
  queryEnd: number;
}

export function createGap(
  stem: TokenizedText,
  query: TokenizedText,
  before?: CommonRun,
  after?: CommonRun,
): Gap {
  return {
    before,
    after,
    stemStart: before ? before.stemStart + before.length : 0,
    stemEnd: after?.stemStart ?? stem.keys.length,
    queryStart: before ? before.queryStart + before.length : 0,
    queryEnd: after?.queryStart ?? query.keys.length,
  };
}

function clipRuns(runs: CommonRun[], gap: Gap): CommonRun[] {
  const clippedRuns: CommonRun[] = [];
  for (const { stemStart, queryStart, length } of runs) {
    const start = Math.max(0, gap.stemStart - stemStart, gap.queryStart - queryStart);
    const end = Math.min(length, gap.stemEnd - stemStart, gap.queryEnd - queryStart);
    if (end <= start) continue;
    clippedRuns.push({
      stemStart: stemStart + start,
      queryStart: queryStart + start,
      length: end - start,
    });
  }
  return clippedRuns;
}

function getDistanceCost({ stemStart, queryStart, length }: CommonRun, gap: Gap): number {
  if (!gap.before && !gap.after) return 0;
  const areaBefore = (1 + stemStart - gap.stemStart) * (1 + queryStart - gap.queryStart);
  const areaAfter =
    (1 + gap.stemEnd - stemStart - length) * (1 + gap.queryEnd - queryStart - length);
  const area = Math.min(gap.before ? areaBefore : Infinity, gap.after ? areaAfter : Infinity);
  return DISTANCE_COST * Math.log2(area);
}

/** Lists the positions from `start` to `end` that are near one of the runs around `gap`. */
function listNearPositions(start: number, end: number, gap: Gap): number[] {
  const positions = new Set<number>();
  for (let distance = 0; distance < Math.min(SHORT_RUN_RADIUS, end - start); distance++) {
    if (gap.before) positions.add(start + distance);
    if (gap.after) positions.add(end - 1 - distance);
  }
  return [...positions];
}

/** Takes the most significant common run, then aligns the text on each side of it in the same way. */
class Aligner {
  private readonly cumulativeWeights = [0];

  constructor(
    private readonly stem: TokenizedText,
    private readonly query: TokenizedText,
  ) {
    stem.tokens.forEach(({ weight }, index) =>
      this.cumulativeWeights.push(this.cumulativeWeights[index] + weight),
    );
  }

  getWeight({ stemStart, length }: CommonRun): number {
    return this.cumulativeWeights[stemStart + length] - this.cumulativeWeights[stemStart];
  }

  alignBetween(anchors: CommonRun[], before?: CommonRun, after?: CommonRun): CommonRun[] {
    const gap = createGap(this.stem, this.query, before, after);
    const gapAnchors = clipRuns(anchors, gap);
    const run = this.selectRun(gapAnchors, gap) ?? this.selectRun(this.findShortRuns(gap), gap);
    if (!run) return [];
    return [
      ...this.alignBetween(gapAnchors, before, run),
      run,
      ...this.alignBetween(gapAnchors, run, after),
    ];
  }

  private findShortRuns(gap: Gap): CommonRun[] {
    const [stemKeys, queryKeys] = [this.stem.keys, this.query.keys];
    const queryStarts = listNearPositions(gap.queryStart, gap.queryEnd, gap);
    const runs = listNearPositions(gap.stemStart, gap.stemEnd, gap).flatMap((stemStart) =>
      queryStarts
        .filter((queryStart) => stemKeys[stemStart] === queryKeys[queryStart])
        .map((queryStart) => extendRun(stemKeys, queryKeys, stemStart, queryStart)),
    );
    return clipRuns(runs, gap);
  }

  private selectRun(runs: CommonRun[], gap: Gap): CommonRun | undefined {
    let bestRun: CommonRun | undefined;
    let bestGain = 0;
    for (const run of runs) {
      const gain = this.getWeight(run) - getDistanceCost(run, gap);
      if (gain > bestGain) [bestRun, bestGain] = [run, gain];
    }
    return bestRun;
  }
}

/** Sums the weight of the stem's tokens that `runs` match, using each token of either text once. */
function sumMatchedWeight(stem: TokenizedText, query: TokenizedText, runs: CommonRun[]): number {
  const usedStemTokens = new Uint8Array(stem.tokens.length);
  const usedQueryTokens = new Uint8Array(query.tokens.length);
  let weight = 0;
  for (const { stemStart, queryStart, length } of runs) {
    for (let offset = 0; offset < length; offset++) {
      if (usedStemTokens[stemStart + offset] || usedQueryTokens[queryStart + offset]) continue;
      usedStemTokens[stemStart + offset] = 1;
      usedQueryTokens[queryStart + offset] = 1;
      weight += stem.tokens[stemStart + offset].weight;
    }
  }
  return weight;
}

export function alignTexts(stem: TokenizedText, query: PreparedQuery): Alignment {
  const aligner = new Aligner(stem, query);
  const anchors = findAnchors(stem.keys, query.keys, query.anchorIndex);
  const runs = aligner.alignBetween(anchors);
  const movedRuns = anchors.filter((anchor) => aligner.getWeight(anchor) >= MIN_MOVED_RUN_WEIGHT);
  return { runs, matchedWeight: sumMatchedWeight(stem, query, [...runs, ...movedRuns]) };
}
