import type { CatalogRepository } from '@/lib/data/repository';
import { formatCatalogCity, getCatalogCourseId, type CatalogCourse } from '@/lib/golf/catalog-course';
import { createSearchKey } from '@/lib/golf/course-search';

import type { SqlConnection } from './database';

function createCatalogRow(course: CatalogCourse): unknown[] {
  const { catalogId, name, pars } = course;
  const city = formatCatalogCity(course);
  return [
    getCatalogCourseId(catalogId),
    name,
    city,
    pars.length,
    createSearchKey(name),
    createSearchKey(city),
    course.isFeatured ? 1 : 0,
    course,
  ];
}

export function createCatalogRepository({ database, runRead, runWrite }: SqlConnection): CatalogRepository {
  return {
    getCatalogVersion: () =>
      runRead(async () => {
        const row = await database.getFirstAsync<{ version: string }>(
          'SELECT version FROM catalog_version',
          [],
        );
        return row?.version ?? null;
      }),

    clearCatalog: () =>
      runWrite(() => database.execAsync('DELETE FROM catalog_version; DELETE FROM catalog_courses')),

    addCatalogCourses: (courses) =>
      runWrite(() =>
        database.runAsync(
          `INSERT INTO catalog_courses (id, name, city, hole_count, name_key, city_key, is_featured, record)
           SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
             value ->> 7
           FROM json_each(?)`,
          [JSON.stringify(courses.map(createCatalogRow))],
        ),
      ),

    setCatalogVersion: (version) =>
      runWrite(() =>
        database.runAsync('REPLACE INTO catalog_version (id, version) VALUES (1, ?)', [version]),
      ),
  };
}
