import { group, sum } from 'd3-array';

import { catalogCourseSchema, type CatalogCourse } from '@/lib/golf/catalog-course';
import { createSearchKey } from '@/lib/golf/course-search';
import { parSchema } from '@/lib/golf/hole';

import type { SourceRecord } from './read-releases';

const MAX_NINE_HOLE_YARDAGE = 4000;
const MAX_NAMES_PER_PAR_SEQUENCE = 2;

export type ImportResult = {
  courses: CatalogCourse[];
  /** The number of rejected records by reason. */
  rejections: Map<string, number>;
};

type Candidate = { record: SourceRecord; holeNumbers: number[]; course: CatalogCourse };

/** Returns the candidates that fail a rule. */
type Rule = { reason: string; findRejected: (candidates: Candidate[]) => Candidate[] };

function cleanName(name: string): string {
  return name
    .trim()
    .replace(/(?<=[a-z])tm\b/g, '')
    .replace(/\b(Tpc|Pga)\b/g, (initialism) => initialism.toUpperCase());
}

/** Takes every field from `record`, and each scorecard row from the newest of `versions` that has it. */
function createCandidate(record: SourceRecord, versions: SourceRecord[]): Candidate {
  const rowsByHole = new Map(
    versions.flatMap((version) => version.scorecard ?? []).map((row) => [row.hole, row]),
  );
  const rows = [...rowsByHole.values()].sort((first, second) => first.hole - second.hole);
  const indexes = rows.map((row) => row.handicap_index ?? 0);
  const areIndexesValid =
    new Set(indexes).size === rows.length && indexes.every((index) => index >= 1 && index <= 18);
  return {
    record,
    holeNumbers: rows.map((row) => row.hole),
    course: {
      catalogId: record.id,
      name: cleanName(record.name),
      city: record.city?.trim() ?? '',
      region: record.state ?? '',
      pars: rows.map((row) => row.par ?? 0),
      handicapIndexes: areIndexesValid ? indexes : null,
      teeBoxes: [],
    },
  };
}

function createRecordRule(reason: string, isRejected: (candidate: Candidate) => boolean): Rule {
  return { reason, findRejected: (candidates) => candidates.filter(isRejected) };
}

function createGroupRule(
  reason: string,
  getKey: (candidate: Candidate) => string,
  findRejectedMembers: (members: Candidate[]) => Candidate[],
): Rule {
  return {
    reason,
    findRejected: (candidates) => [...group(candidates, getKey).values()].flatMap(findRejectedMembers),
  };
}

const getIdentity = ({ course }: Candidate): string =>
  [course.name, course.city, course.region].map(createSearchKey).join('|');
const getParSequence = ({ course }: Candidate): string => course.pars.join('');
const countDistinct = (values: string[]): number => new Set(values).size;

function isCopiedParSequence(members: Candidate[]): boolean {
  const { pars } = members[0].course;
  const nameCount = countDistinct(members.map(({ course }) => createSearchKey(course.name)));
  return pars.length === 18 && pars.some((par) => par !== 3) && nameCount > MAX_NAMES_PER_PAR_SEQUENCE;
}

/** Applied in order; each rule sees the candidates that passed the earlier ones. */
const RULES: Rule[] = [
  createRecordRule(
    'holes are not exactly 1-9 or 1-18',
    ({ holeNumbers }) =>
      ![9, 18].includes(holeNumbers.length) || holeNumbers.some((hole, index) => hole !== index + 1),
  ),
  createRecordRule('a par is outside 3-5', ({ course }) =>
    course.pars.some((par) => !parSchema.safeParse(par).success),
  ),
  createRecordRule(
    'pars do not add up to the course par',
    ({ course, record }) => sum(course.pars) !== record.par,
  ),
  createRecordRule(
    'city is missing or has a digit',
    ({ course }) => course.city === '' || /\d/.test(course.city),
  ),
  createRecordRule('every hole is a par 4', ({ course }) => course.pars.every((par) => par === 4)),
  createRecordRule(
    `nine holes with total_yardage over ${MAX_NINE_HOLE_YARDAGE}`,
    ({ course, record }) => course.pars.length === 9 && (record.total_yardage ?? 0) > MAX_NINE_HOLE_YARDAGE,
  ),
  createRecordRule(
    'name or state is missing or too long',
    ({ course }) => !catalogCourseSchema.safeParse(course).success,
  ),
  createGroupRule('records of one course disagree on the pars', getIdentity, (members) =>
    countDistinct(members.map(getParSequence)) > 1 ? members : [],
  ),
  createGroupRule('duplicate of another record', getIdentity, (members) => members.slice(1)),
  createGroupRule('par sequence is shared by three or more names', getParSequence, (members) =>
    isCopiedParSequence(members) ? members : [],
  ),
];

function isReplacedBy(imported: CatalogCourse, featured: CatalogCourse): boolean {
  if (imported.region !== featured.region || imported.pars.join('') !== featured.pars.join('')) return false;
  const featuredWords = createSearchKey(featured.name).split(' ');
  return createSearchKey(imported.name)
    .split(' ')
    .some((word) => featuredWords.includes(word));
}

/** Merges `releases`, which are oldest first, and returns the acceptable courses that are not among `featured`. */
export function importCourses(releases: SourceRecord[][], featured: CatalogCourse[]): ImportResult {
  const versionsById = group(releases.flat(), (record) => record.id);
  let candidates = (releases.at(-1) ?? []).map((record) =>
    createCandidate(record, versionsById.get(record.id) ?? []),
  );

  const featuredRule = createRecordRule('replaced by a featured course', ({ course }) =>
    featured.some((featuredCourse) => isReplacedBy(course, featuredCourse)),
  );
  const rejections = new Map<string, number>();
  for (const { reason, findRejected } of [...RULES, featuredRule]) {
    const rejected = new Set(findRejected(candidates));
    if (rejected.size > 0) rejections.set(reason, rejected.size);
    candidates = candidates.filter((candidate) => !rejected.has(candidate));
  }
  return { courses: candidates.map(({ course }) => course), rejections };
}
