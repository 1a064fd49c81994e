import type { CourseListing, CourseSearchResult } from '@/lib/data/repository';
import { MAX_CATALOG_RESULT_COUNT, parseSearchQuery, type SearchQuery } from '@/lib/golf/course-search';

import { selectJsonArray, type SqlDatabase } from './database';

const NO_LIMIT = -1;
const STORED_COURSES = 'courses';
const UNCOPIED_CATALOG_COURSES = `(
  SELECT course_id AS id, * FROM catalog_courses WHERE course_id NOT IN (SELECT id FROM courses))`;

/** Binds the whole query as ?1, the limit as ?2 and the terms from ?3. instr has no wildcard characters. */
function selectMatches(
  database: SqlDatabase,
  table: typeof STORED_COURSES | typeof UNCOPIED_CATALOG_COURSES,
  { terms, isLiteral }: SearchQuery,
  limit: number,
): Promise<CourseListing[]> {
  const [name, city] = isLiteral ? ['name', 'city'] : ['name_key', 'city_key'];
  const requireEveryTerm = (createCondition: (parameter: string) => string): string =>
    terms.map((_, index) => `(${createCondition(`?${index + 3}`)})`).join(' AND ');

  return selectJsonArray(
    database,
    `SELECT json_group_array(json_object('id', id, 'name', name, 'city', city, 'holeCount', hole_count)
                             ORDER BY rank, name_key, id) AS json
     FROM (
       SELECT id, name, city, hole_count, name_key,
         CASE WHEN instr(${name}, ?1) = 1 THEN 0
              WHEN ${requireEveryTerm((term) => `instr(' ' || ${name}, ' ' || ${term})`)} THEN 1
              WHEN ${requireEveryTerm((term) => `instr(${name}, ${term})`)} THEN 2
              ELSE 3 END AS rank
       FROM ${table}
       WHERE ${requireEveryTerm((term) => `instr(${name}, ${term}) OR instr(${city}, ${term})`)}
       ORDER BY rank, name_key, id LIMIT ?2)`,
    [terms.join(' '), limit, ...terms],
  );
}

export async function searchCourses(database: SqlDatabase, queryText: string): Promise<CourseSearchResult> {
  const query = parseSearchQuery(queryText);
  return {
    stored: await selectMatches(database, STORED_COURSES, query, NO_LIMIT),
    catalog: await selectMatches(database, UNCOPIED_CATALOG_COURSES, query, MAX_CATALOG_RESULT_COUNT),
  };
}
