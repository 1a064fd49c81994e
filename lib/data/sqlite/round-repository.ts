import type { RoundRepository } from '@/lib/data/repository';
import { newRoundSchema, roundChangeSchema } from '@/lib/golf/round';
import {
  assertRoundAcceptsChange,
  assertRoundFitsCourse,
  assertRoundIsFinishable,
  requireRound,
} from '@/lib/golf/round-rules';

import { selectCourse, upsertCourse } from './course-rows';
import type { SqlConnection } from './database';
import { selectExistingRound, selectRoundDetail, selectRounds } from './round-rows';

export function createRoundRepository(connection: SqlConnection): RoundRepository {
  const { database, getTimestamp, runRead, runWrite } = connection;
  return {
    listRounds: () => runRead(() => selectRounds(database, '', [])),

    listRecentRounds: (roundCount) =>
      runRead(() =>
        selectRounds(
          database,
          `WHERE status = 'completed' ORDER BY date DESC, created_at DESC, id DESC LIMIT ?`,
          [roundCount],
        ),
      ),

    getRound: (roundId) => runRead(() => selectRoundDetail(database, roundId)),

    getRoundInProgressId: () =>
      runRead(async () => {
        const source = `SELECT id FROM rounds WHERE status = 'in_progress'`;
        return (await database.getFirstAsync<{ id: string }>(source, []))?.id ?? null;
      }),

    startRound: (input) =>
      runWrite(async () => {
        const round = newRoundSchema.parse(input);
        const course = await selectCourse(connection, round.courseId);
        if (!course) throw new Error(`courseId ${round.courseId} does not exist`);
        assertRoundFitsCourse(round, course);
        // Stores a catalog course on its first play; a stored course is written back unchanged.
        await upsertCourse(database, course);
        await database.runAsync(
          `INSERT INTO rounds (id, course_id, tee_box_id, date, hole_count, start_hole, created_at, status)
           VALUES (?, ?, ?, ?, ?, ?, ?, 'in_progress')`,
          [
            round.id,
            course.id,
            round.teeBoxId,
            round.date,
            round.holeCount,
            round.startHole,
            round.createdAt,
          ],
        );
      }),

    updateRound: (roundId, input) =>
      runWrite(async () => {
        const change = roundChangeSchema.parse(input);
        const round = requireRound(await selectRoundDetail(database, roundId), roundId);
        assertRoundAcceptsChange(round, change);
        await database.runAsync('UPDATE rounds SET tee_box_id = ?, date = ?, hole_count = ? WHERE id = ?', [
          change.teeBoxId,
          change.date,
          change.holeCount,
          roundId,
        ]);
      }),

    finishRound: (roundId) =>
      runWrite(async () => {
        assertRoundIsFinishable(await selectExistingRound(database, roundId));
        await database.runAsync('DELETE FROM hole_drafts WHERE round_id = ?', [roundId]);
        await database.runAsync(
          `UPDATE rounds SET status = 'completed', completed_at = coalesce(completed_at, ?) WHERE id = ?`,
          [getTimestamp(), roundId],
        );
      }),

    deleteRound: (roundId) => runWrite(() => database.runAsync('DELETE FROM rounds WHERE id = ?', [roundId])),
  };
}
