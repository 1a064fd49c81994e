import type { CourseListing, CourseSearchResult } from '@/lib/data/repository';
import { MAX_CATALOG_RESULT_COUNT, parseSearchQuery, type SearchQuery } from '@/lib/golf/course-search';

import { selectJsonArray, type SqlDatabase } from './database';

const NO_LIMIT = -1;

/** All but `limit` are SQL fragments. */
type SearchSource = { table: string; condition: string; isFeatured: string; limit: number };

const STORED_COURSES: SearchSource = {
  table: 'courses',
  condition: 'true',
  isFeatured: 'false',
  limit: NO_LIMIT,
};
const UNCOPIED_CATALOG_COURSES: SearchSource = {
  table: 'catalog_courses',
  condition: 'id NOT IN (SELECT id FROM courses)',
  isFeatured: 'is_featured',
  limit: MAX_CATALOG_RESULT_COUNT,
};

/** Binds the whole query as ?1, the limit as ?2 and the terms from ?3. instr has no wildcard characters. */
function selectMatches(
  database: SqlDatabase,
  { table, condition, isFeatured, limit }: SearchSource,
  { terms, isLiteral }: SearchQuery,
): Promise<CourseListing[]> {
  const [name, city] = isLiteral ? ['name', 'city'] : ['name_key', 'city_key'];
  const requireEveryTerm = (createCondition: (parameter: string) => string): string =>
    terms.map((_, index) => `(${createCondition(`?${index + 3}`)})`).join(' AND ');
  const isNameMatch = requireEveryTerm((term) => `instr(${name}, ${term})`);
  const isAnyMatch = requireEveryTerm((term) => `instr(${name}, ${term}) OR instr(${city}, ${term})`);
  const nameRank = `CASE WHEN instr(${name}, ?3) = 1 THEN iif(instr(${name}, ?1) = 1, 0, 1)
                         WHEN instr(${name}, ' ' || ?3) THEN 1 ELSE 2 END`;
  const selectRanked = (rank: string, match: string): string => `SELECT * FROM (
    SELECT id, name, city, hole_count, name_key, ${isFeatured} AS featured, ${rank} AS rank
    FROM ${table} WHERE ${match} AND ${condition} ORDER BY rank, featured DESC, name_key, id LIMIT ?2)`;

  // SQLite skips the scan for city matches when the name matches reach the limit.
  return selectJsonArray(
    database,
    `SELECT json_group_array(json_object('id', id, 'name', name, 'city', city, 'holeCount', hole_count)
                             ORDER BY rank, featured DESC, name_key, id) AS json
     FROM (${selectRanked(nameRank, isNameMatch)}
           UNION ALL ${selectRanked('3', `${isAnyMatch} AND NOT (${isNameMatch})`)} LIMIT ?2)`,
    [terms.join(' '), limit, ...terms],
  );
}

export async function searchCourses(database: SqlDatabase, queryText: string): Promise<CourseSearchResult> {
  const query = parseSearchQuery(queryText);
  return {
    stored: await selectMatches(database, STORED_COURSES, query),
    catalog: await selectMatches(database, UNCOPIED_CATALOG_COURSES, query),
  };
}
