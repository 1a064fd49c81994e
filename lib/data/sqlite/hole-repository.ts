import type { HoleRepository } from '@/lib/data/repository';
import { holeDraftSchema, holeEntrySchema, parSchema } from '@/lib/golf/hole';
import type { Round } from '@/lib/golf/round';
import { assertHoleInRound, assertHoleIsClearable } from '@/lib/golf/round-rules';

import type { SqlConnection } from './database';
import { encodeEntry, ENTRY_COLUMNS, selectExistingRound } from './round-rows';

const WHERE_HOLE = 'WHERE round_id = ? AND hole_number = ?';

export function createHoleRepository({ database, getTimestamp, runWrite }: SqlConnection): HoleRepository {
  /** Runs `task` as a write, after checking that `holeNumber` is in the round's play order. */
  function writeHole(
    roundId: string,
    holeNumber: number,
    task: (round: Round) => Promise<void>,
  ): Promise<void> {
    return runWrite(async () => {
      const round = await selectExistingRound(database, roundId);
      assertHoleInRound(round, holeNumber);
      await task(round);
    });
  }

  return {
    saveEntry: (roundId, entry) =>
      writeHole(roundId, entry.holeNumber, async () => {
        await database.runAsync(
          `REPLACE INTO hole_entries (round_id, saved_at, ${ENTRY_COLUMNS})
           VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
          [roundId, getTimestamp(), ...encodeEntry(holeEntrySchema.parse(entry))],
        );
        await database.runAsync(`DELETE FROM hole_drafts ${WHERE_HOLE}`, [roundId, entry.holeNumber]);
      }),

    saveDraft: (roundId, draft) =>
      writeHole(roundId, draft.holeNumber, async () => {
        await database.runAsync(
          `REPLACE INTO hole_drafts (round_id, hole_number, draft, edit_sequence)
           SELECT ?1, ?2, ?3, coalesce(max(edit_sequence), 0) + 1 FROM hole_drafts WHERE round_id = ?1`,
          [roundId, draft.holeNumber, JSON.stringify(holeDraftSchema.parse(draft))],
        );
        await database.runAsync(`UPDATE hole_entries SET reset_used = ? ${WHERE_HOLE}`, [
          Number(draft.resetUsed),
          roundId,
          draft.holeNumber,
        ]);
      }),

    clearHole: (roundId, holeNumber) =>
      writeHole(roundId, holeNumber, async (round) => {
        assertHoleIsClearable(round, holeNumber);
        await database.runAsync(`DELETE FROM hole_entries ${WHERE_HOLE}`, [roundId, holeNumber]);
        await database.runAsync(`DELETE FROM hole_drafts ${WHERE_HOLE}`, [roundId, holeNumber]);
      }),

    correctPar: (roundId, holeNumber, input) =>
      writeHole(roundId, holeNumber, async (round) => {
        const par = parSchema.parse(input);
        await database.runAsync(`UPDATE hole_entries SET par = ? ${WHERE_HOLE}`, [par, roundId, holeNumber]);
        // Some platforms bind every number as REAL, which JSON would store as 4.0.
        await database.runAsync(
          `UPDATE hole_drafts SET draft = json_set(draft, '$.par', CAST(? AS INTEGER)) ${WHERE_HOLE}`,
          [par, roundId, holeNumber],
        );
        await database.runAsync('UPDATE course_holes SET par = ? WHERE course_id = ? AND number = ?', [
          par,
          round.courseId,
          holeNumber,
        ]);
      }),
  };
}
