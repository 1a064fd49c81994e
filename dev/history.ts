import type { Repository } from '@/lib/data/repository';
import { upsertCourse } from '@/lib/data/sqlite/course-rows';
import type { SqlDatabase } from '@/lib/data/sqlite/database';
import { encodeEntry, ENTRY_COLUMNS } from '@/lib/data/sqlite/round-rows';
import type { Course } from '@/lib/golf/course';
import type { Round } from '@/lib/golf/round';

export const HISTORY_TEE_BOX_ID = 'white';

export type HistoryRound = Omit<Round, 'courseName' | 'completedAt'>;

/** A golfer's courses and rounds, in any order. */
export type History = { courses: Course[]; rounds: HistoryRound[] };

type CourseOutline = { id: string; name: string; city: string; pars: number[] };

/** Returns a course of the golfer's own with one tee box, White, which has no yardages. */
export function createHistoryCourse({ id, name, city, pars }: CourseOutline): Course {
  return {
    id,
    source: 'user',
    catalogId: null,
    name,
    city,
    holeCount: pars.length === 9 ? 9 : 18,
    createdAt: new Date(0).toISOString(),
    holes: pars.map((par, index) => ({ number: index + 1, par, handicapIndex: null })),
    teeBoxes: [{ id: HISTORY_TEE_BOX_ID, name: 'White', yardages: pars.map(() => null) }],
  };
}

async function storeRound(repository: Repository, round: HistoryRound): Promise<void> {
  await repository.startRound(round);
  for (const entry of round.entries) await repository.saveEntry(round.id, entry);
  if (round.status === 'completed') await repository.finishRound(round.id);
}

/** Stores `history` with the calls that the screens make, so every rule is checked. */
export async function storeHistory(repository: Repository, { courses, rounds }: History): Promise<void> {
  for (const course of courses) await repository.saveCourse(course);
  // No round can start while another is in progress, so that one goes last.
  const completedRounds = rounds.filter((round) => round.status === 'completed');
  for (const round of [...completedRounds, ...rounds.filter((round) => round.status === 'in_progress')]) {
    await storeRound(repository, round).catch((error: Error) => {
      throw new Error(`round ${round.id}: ${error.message}`);
    });
  }
}

/** Inserts `history` into a migrated database in a few statements, for histories too long for storeHistory. */
export async function insertHistory(database: SqlDatabase, { courses, rounds }: History): Promise<void> {
  const entryRows = rounds.flatMap(({ id, createdAt, entries }) =>
    entries.map((entry) => [id, createdAt, ...encodeEntry(entry)]),
  );
  const entryValues = Array.from({ length: 14 }, (_, index) => `value ->> ${index}`).join(', ');
  await database.withTransactionAsync(async () => {
    for (const course of courses) await upsertCourse(database, course);
    await database.runAsync(
      `INSERT INTO rounds (id, course_id, tee_box_id, date, hole_count, start_hole, status, created_at, completed_at)
       SELECT value ->> 'id', value ->> 'courseId', value ->> 'teeBoxId', value ->> 'date', value ->> 'holeCount',
         value ->> 'startHole', value ->> 'status', value ->> 'createdAt',
         iif(value ->> 'status' = 'completed', value ->> 'createdAt', NULL)
       FROM json_each(?)`,
      [JSON.stringify(rounds.map((round) => ({ ...round, entries: undefined })))],
    );
    await database.runAsync(
      `INSERT INTO hole_entries (round_id, saved_at, ${ENTRY_COLUMNS}) SELECT ${entryValues} FROM json_each(?)`,
      [JSON.stringify(entryRows)],
    );
  });
}
