import { posix } from "node:path";
import { INTERFACE_LANGUAGES, type Subject, SUBJECTS } from "@dogear/contract";
import { CORE_SCHEMA, load } from "js-yaml";
import { withErrorContext } from "../error-context";
import { compileFamily, type Family } from "../family/compile-family";
import { type DataFile, readDataFiles } from "./data-files";
import { parsePointDefinition, type PointDefinition } from "./definitions";

/** The validated and compiled content of one data file. */
export interface CompiledPoint extends Omit<PointDefinition, "families"> {
  id: string;
  path: string;
  subject: Subject;
  families: Family[];
}

let cachedPoints: CompiledPoint[] | undefined;

/** Reads and compiles the data directory on the first call. */
export function loadCurriculum(): CompiledPoint[] {
  cachedPoints ??= compileCurriculum(readDataFiles());
  return cachedPoints;
}

export function compileCurriculum(files: DataFile[]): CompiledPoint[] {
  const points = files.map((file) => withErrorContext(file.path, () => compilePoint(file)));
  assertUniqueKeys(points);
  return points;
}

function compilePoint({ path, content }: DataFile): CompiledPoint {
  const subject = SUBJECTS.find((candidate) => path.startsWith(`${candidate}/`));
  if (!subject) throw new Error(`the top directory must be one of ${SUBJECTS.join(", ")}`);

  const definition = parsePointDefinition(load(content, { schema: CORE_SCHEMA }));
  const families = definition.families.map((family) =>
    withErrorContext(`family ${family.id}`, () => compileFamily(family)),
  );
  return { ...definition, id: `${subject}-${posix.parse(path).name}`, path, subject, families };
}

function assertUniqueKeys(points: CompiledPoint[]): void {
  const pathsByKey = new Map<string, string>();
  for (const point of points) {
    const keys = [
      `knowledge point "${point.id}"`,
      ...INTERFACE_LANGUAGES.map(
        (language) => `${point.subject} ${language}.name "${point[language].name}"`,
      ),
      ...[...point.families, ...point.questions].map(({ id }) => `id "${id}"`),
    ];
    for (const key of keys) {
      const otherPath = pathsByKey.get(key);
      if (otherPath) throw new Error(`${point.path}: ${key} is already used in ${otherPath}`);
      pathsByKey.set(key, point.path);
    }
  }
}
