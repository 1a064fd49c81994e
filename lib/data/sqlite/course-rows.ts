import { copyCatalogCourse, type CatalogCourse } from '@/lib/golf/catalog-course';
import type { Course } from '@/lib/golf/course';
import { createSearchKey } from '@/lib/golf/course-search';

import { selectJson, type SqlConnection, type SqlDatabase } from './database';

export function selectStoredCourse(database: SqlDatabase, courseId: string): Promise<Course | null> {
  return selectJson(
    database,
    `SELECT json_object(
       'id', id, 'source', source, 'catalogId', catalog_id, 'name', name, 'city', city,
       'holeCount', hole_count, 'createdAt', created_at,
       'holes', (
         SELECT json_group_array(json_object('number', number, 'par', par, 'handicapIndex', handicap_index)
                                 ORDER BY number)
         FROM course_holes WHERE course_id = courses.id),
       'teeBoxes', (
         SELECT json_group_array(json_object('id', id, 'name', name, 'yardages', json(yardages))
                                 ORDER BY position)
         FROM tee_boxes WHERE course_id = courses.id)
     ) AS json FROM courses WHERE id = ?`,
    [courseId],
  );
}

/** Returns the stored course, or an unstored copy when `courseId` names a catalog course. */
export async function selectCourse(connection: SqlConnection, courseId: string): Promise<Course | null> {
  const storedCourse = await selectStoredCourse(connection.database, courseId);
  if (storedCourse) return storedCourse;
  const catalogCourse = await selectJson<CatalogCourse>(
    connection.database,
    'SELECT record AS json FROM catalog_courses WHERE id = ?',
    [courseId],
  );
  return catalogCourse && copyCatalogCourse(catalogCourse, connection.getTimestamp());
}

export async function upsertCourse(database: SqlDatabase, course: Course): Promise<void> {
  const { id, source, catalogId, name, city, holeCount, createdAt } = course;
  await database.runAsync(
    `INSERT INTO courses (id, source, catalog_id, name, city, hole_count, created_at, name_key, city_key)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, city = excluded.city,
       hole_count = excluded.hole_count, name_key = excluded.name_key, city_key = excluded.city_key`,
    [id, source, catalogId, name, city, holeCount, createdAt, createSearchKey(name), createSearchKey(city)],
  );

  await database.runAsync('DELETE FROM course_holes WHERE course_id = ?', [id]);
  await database.runAsync(
    `INSERT INTO course_holes (course_id, number, par, handicap_index)
     SELECT ?, value ->> 'number', value ->> 'par', value ->> 'handicapIndex' FROM json_each(?)`,
    [id, JSON.stringify(course.holes)],
  );

  const teeBoxesJson = JSON.stringify(course.teeBoxes);
  await database.runAsync(
    `DELETE FROM tee_boxes WHERE course_id = ? AND id NOT IN (SELECT value ->> 'id' FROM json_each(?))`,
    [id, teeBoxesJson],
  );
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await database.runAsync(
    `INSERT INTO tee_boxes (course_id, id, position, name, yardages)
     SELECT ?, value ->> 'id', key, value ->> 'name', value ->> 'yardages' FROM json_each(?) WHERE true
     ON CONFLICT (course_id, id) DO UPDATE SET
       position = excluded.position, name = excluded.name, yardages = excluded.yardages`,
    [id, teeBoxesJson],
  );
}
