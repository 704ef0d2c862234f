import { type GradeRange, parseGradeBand, type Subject } from "@dogear/contract";
import type { CurriculumKnowledgePoint } from "@dogear/curriculum";
import { TermIndex } from "./term-index";

const MAX_POINT_COUNT = 3;
const TOPIC_WEIGHT = 1.5;
const STEM_WEIGHT = 1;
const EXPLANATION_WEIGHT = 0.8;
/** The start of a long text names its topic; the rest adds noise and time. */
const MAX_SCORED_LENGTH = 500;
/** A point's score is multiplied by this for each grade between its band and the question's. */
const GRADE_GAP_FACTOR = 0.7;

export interface ClassifiedQuestion {
  subject: Subject;
  grades: GradeRange;
  /** The source's own names for what the question teaches. */
  topics: string[];
  stem: string;
  explanation: string;
}

function getNameKey(subject: Subject, name: string): string {
  return `${subject} ${name.trim().toLowerCase()}`;
}

function getGradeGap(first: GradeRange, second: GradeRange): number {
  return Math.max(0, first.firstIndex - second.lastIndex, second.firstIndex - first.lastIndex);
}

/** Assigns questions to the curriculum's knowledge points, each of which has a summary. */
export class KnowledgePointClassifier {
  private readonly pointByName = new Map<string, CurriculumKnowledgePoint>();
  private readonly termIndexes: Partial<Record<Subject, TermIndex>> = {};
  private readonly gradeFactors: Partial<Record<string, number[]>> = {};

  constructor(private readonly points: CurriculumKnowledgePoint[]) {
    for (const point of points) {
      for (const name of [point.id, ...Object.values(point.name)])
        this.pointByName.set(getNameKey(point.subject, name), point);
    }
  }

  /** Returns the points whose id or name is in `topics`, or else the subject's best-scoring point. */
  classifyQuestion(question: ClassifiedQuestion): CurriculumKnowledgePoint[] {
    const namedPoints = question.topics.flatMap(
      (topic) => this.pointByName.get(getNameKey(question.subject, topic)) ?? [],
    );
    if (namedPoints.length > 0) return [...new Set(namedPoints)].slice(0, MAX_POINT_COUNT);
    return this.findBestPoint(question);
  }

  private findBestPoint(question: ClassifiedQuestion): CurriculumKnowledgePoint[] {
    const terms = this.getTermIndex(question.subject);
    // With no shared term, the nonzero start lets the nearest band decide.
    const scores = terms.points.map(() => Number.EPSILON);
    for (const topic of question.topics) terms.addScores(scores, topic, TOPIC_WEIGHT);
    terms.addScores(scores, question.stem.slice(0, MAX_SCORED_LENGTH), STEM_WEIGHT);
    terms.addScores(scores, question.explanation.slice(0, MAX_SCORED_LENGTH), EXPLANATION_WEIGHT);

    let bestIndex = 0;
    this.getGradeFactors(question, terms.points).forEach((factor, index) => {
      scores[index] *= factor;
      if (scores[index] > scores[bestIndex]) bestIndex = index;
    });
    return terms.points.slice(bestIndex, bestIndex + 1);
  }

  private getTermIndex(subject: Subject): TermIndex {
    return (this.termIndexes[subject] ??= new TermIndex(
      this.points.filter((point) => point.subject === subject),
    ));
  }

  private getGradeFactors(
    { subject, grades }: ClassifiedQuestion,
    points: CurriculumKnowledgePoint[],
  ): number[] {
    const cacheKey = `${subject} ${grades.firstIndex} ${grades.lastIndex}`;
    return (this.gradeFactors[cacheKey] ??= points.map(
      (point) => GRADE_GAP_FACTOR ** getGradeGap(parseGradeBand(point.gradeBand) ?? grades, grades),
    ));
  }
}
