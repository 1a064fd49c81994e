import type { CourseRepository } from '@/lib/data/repository';
import { assertCourseCoversRounds, courseSchema, type CourseUsage } from '@/lib/golf/course';
import { usesBackNine, type RoundSetup } from '@/lib/golf/round';

import { selectCourse, upsertCourse } from './course-rows';
import { searchCourses } from './course-search';
import { selectJsonArray, type SqlConnection, type SqlDatabase } from './database';

async function selectCourseUsage(database: SqlDatabase, courseId: string): Promise<CourseUsage> {
  const courseRow = await database.getFirstAsync('SELECT 1 FROM courses WHERE id = ?', [courseId]);
  const rounds = await selectJsonArray<Omit<RoundSetup, 'date'>>(
    database,
    `SELECT json_group_array(json_object('teeBoxId', tee_box_id, 'holeCount', hole_count, 'startHole', start_hole)
                             ORDER BY date DESC, created_at DESC, id DESC) AS json
     FROM rounds WHERE course_id = ?`,
    [courseId],
  );
  return {
    isStored: courseRow !== null,
    roundCount: rounds.length,
    playedTeeBoxIds: [...new Set(rounds.map((round) => round.teeBoxId))],
    isBackNinePlayed: rounds.some(usesBackNine),
  };
}

export function createCourseRepository(connection: SqlConnection): CourseRepository {
  const { database, runRead, runWrite } = connection;
  return {
    listCourses: () =>
      runRead(() =>
        selectJsonArray(
          database,
          `SELECT json_group_array(
             json_object('id', courses.id, 'name', name, 'city', city, 'holeCount', courses.hole_count,
                         'lastPlayedDate', last_round.date)
             ORDER BY last_round.date DESC, last_round.created_at DESC, last_round.id DESC, name_key, courses.id
           ) AS json
           FROM courses LEFT JOIN rounds AS last_round ON last_round.id = (
             SELECT id FROM rounds WHERE course_id = courses.id
             ORDER BY date DESC, created_at DESC, id DESC LIMIT 1)`,
          [],
        ),
      ),

    searchCourses: (query) => runRead(() => searchCourses(database, query)),

    getCourse: (courseId) => runRead(() => selectCourse(connection, courseId)),

    getCourseUsage: (courseId) => runRead(() => selectCourseUsage(database, courseId)),

    saveCourse: (input) =>
      runWrite(async () => {
        const course = courseSchema.parse(input);
        assertCourseCoversRounds(course, await selectCourseUsage(database, course.id));
        await upsertCourse(database, course);
      }),

    deleteCourse: (courseId) =>
      runWrite(() => database.runAsync('DELETE FROM courses WHERE id = ?', [courseId])),
  };
}
