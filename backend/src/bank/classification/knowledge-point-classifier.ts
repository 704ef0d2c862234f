import { type GradeRange, parseGradeBand, type Subject } from "@dogear/contract";
import type { CurriculumKnowledgePoint } from "@dogear/curriculum";
import { TermIndex } from "./term-index";

const MAX_POINT_COUNT = 3;
const TOPIC_WEIGHT = 3;
const STEM_WEIGHT = 1;
const EXPLANATION_WEIGHT = 0.5;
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

interface SubjectIndex {
  terms: TermIndex;
  pointGrades: (GradeRange | null)[];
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
  private readonly indexBySubject = new Map<Subject, SubjectIndex>();

  constructor(private readonly points: CurriculumKnowledgePoint[]) {
    for (const point of points) {
      for (const name of Object.values(point.name))
        this.pointByName.set(getNameKey(point.subject, name), point);
    }
  }

  /** Returns the points that `topics` name exactly, or else the subject's best-scoring point. */
  classify(question: ClassifiedQuestion): CurriculumKnowledgePoint[] {
    const namedPoints = question.topics.flatMap(
      (topic) => this.pointByName.get(getNameKey(question.subject, topic)) ?? [],
    );
    if (namedPoints.length > 0) return [...new Set(namedPoints)].slice(0, MAX_POINT_COUNT);
    return this.findBestPoint(question);
  }

  private findBestPoint(question: ClassifiedQuestion): CurriculumKnowledgePoint[] {
    const { terms, pointGrades } = this.getSubjectIndex(question.subject);
    // With no shared term, the nonzero start lets the nearest band decide.
    const scores = new Float64Array(terms.points.length).fill(Number.EPSILON);
    terms.addScores(scores, question.topics.join(" "), TOPIC_WEIGHT);
    terms.addScores(scores, question.stem.slice(0, MAX_SCORED_LENGTH), STEM_WEIGHT);
    terms.addScores(scores, question.explanation.slice(0, MAX_SCORED_LENGTH), EXPLANATION_WEIGHT);

    let bestIndex = 0;
    pointGrades.forEach((grades, index) => {
      if (grades) scores[index] *= GRADE_GAP_FACTOR ** getGradeGap(grades, question.grades);
      if (scores[index] > scores[bestIndex]) bestIndex = index;
    });
    return terms.points.slice(bestIndex, bestIndex + 1);
  }

  private getSubjectIndex(subject: Subject): SubjectIndex {
    const cachedIndex = this.indexBySubject.get(subject);
    if (cachedIndex) return cachedIndex;
    const points = this.points.filter((point) => point.subject === subject);
    const index = {
      terms: new TermIndex(points),
      pointGrades: points.map((point) => parseGradeBand(point.gradeBand)),
    };
    this.indexBySubject.set(subject, index);
    return index;
  }
}
