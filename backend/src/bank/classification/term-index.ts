import type { CurriculumKnowledgePoint } from "@dogear/curriculum";
import { getPointTerms } from "./point-terms";
import { tokenizeText } from "./tokenize";

/** Drops the words that many summaries share, which cost time and say nothing. */
const MIN_POSTING_WEIGHT = 0.25;

/** A node of a trie of tokens. Its postings belong to the term that ends at it. */
interface TermNode {
  children?: Map<string, TermNode>;
  postings: { pointIndex: number; weight: number }[];
}

/** Scores text against knowledge points by the terms that they share. */
export class TermIndex {
  private readonly root: TermNode = { postings: [] };

  constructor(readonly points: CurriculumKnowledgePoint[]) {
    const termNodes = new Set<TermNode>();
    points.forEach((point, pointIndex) => {
      for (const [term, weight] of getPointTerms(point)) {
        const node = this.insertTerm(term);
        node.postings.push({ pointIndex, weight });
        termNodes.add(node);
      }
    });
    for (const node of termNodes) {
      const inverseFrequency = Math.log((points.length + 1) / node.postings.length);
      for (const posting of node.postings) posting.weight *= inverseFrequency;
      node.postings = node.postings.filter(({ weight }) => weight >= MIN_POSTING_WEIGHT);
    }
  }

  /** Adds to each point's entry of `scores` the weight of its distinct terms in `text`. */
  addScores(scores: number[], text: string, textWeight: number): void {
    for (const { postings } of this.findTerms(tokenizeText(text))) {
      for (const { pointIndex, weight } of postings) scores[pointIndex] += weight * textWeight;
    }
  }

  private insertTerm(term: string): TermNode {
    let node = this.root;
    for (const token of term.split(" ")) {
      node.children ??= new Map();
      const child = node.children.get(token) ?? { postings: [] };
      node.children.set(token, child);
      node = child;
    }
    return node;
  }

  private findTerms(tokens: string[]): Set<TermNode> {
    const nodes = new Set<TermNode>();
    for (let start = 0; start < tokens.length; start++) {
      let node = this.root.children?.get(tokens[start]);
      for (let index = start + 1; node; index++) {
        if (node.postings.length > 0) nodes.add(node);
        node = node.children?.get(tokens[index]);
      }
    }
    return nodes;
  }
}
