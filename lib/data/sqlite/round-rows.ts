import type { HoleDraft, HoleEntry } from '@/lib/golf/hole';
import { sortByPlayOrder } from '@/lib/golf/play-order';
import { sortRounds, type Round, type RoundDetail } from '@/lib/golf/round';
import { requireRound } from '@/lib/golf/round-rules';

import { selectStoredCourse } from './course-rows';
import { selectJsonArray, type SqlDatabase, type SqlValue } from './database';

/** The columns of an EntryRow, in its order. */
export const ENTRY_COLUMNS = `hole_number, par, score, putts, tee_shot, approach_miss, penalties,
  commitment, routine_done, emotion, expectation, reset_used`;

/** An array instead of an object, which makes the JSON of a long history a quarter of the size. */
type EntryRow = [
  holeNumber: number,
  par: number,
  score: number,
  putts: number,
  teeShot: HoleEntry['teeShot'],
  approachMiss: HoleEntry['approachMiss'],
  penalties: number,
  commitment: number,
  routineDone: number,
  emotion: HoleEntry['emotion'],
  expectation: HoleEntry['expectation'],
  resetUsed: number,
];

type RoundRow = Omit<Round, 'entries'> & { entries: EntryRow[] };

export function encodeEntry(entry: HoleEntry): EntryRow {
  return [
    entry.holeNumber,
    entry.par,
    entry.score,
    entry.putts,
    entry.teeShot,
    entry.approachMiss,
    entry.penalties,
    entry.commitment,
    Number(entry.routineDone),
    entry.emotion,
    entry.expectation,
    Number(entry.resetUsed),
  ];
}

function decodeEntry(row: EntryRow): HoleEntry {
  return {
    holeNumber: row[0],
    par: row[1],
    score: row[2],
    putts: row[3],
    teeShot: row[4],
    approachMiss: row[5],
    penalties: row[6],
    commitment: row[7],
    routineDone: row[8] === 1,
    emotion: row[9],
    expectation: row[10],
    resetUsed: row[11] === 1,
  };
}

/** Returns the rounds that the SQL `clauses` select from the rounds table, in round order. */
export async function selectRounds(
  database: SqlDatabase,
  clauses: string,
  params: SqlValue[],
): Promise<Round[]> {
  const rows = await selectJsonArray<RoundRow>(
    database,
    `SELECT json_group_array(json_object(
       'id', id, 'courseId', course_id, 'teeBoxId', tee_box_id, 'date', date, 'holeCount', hole_count,
       'startHole', start_hole, 'status', status, 'createdAt', created_at, 'completedAt', completed_at,
       'courseName', (SELECT name FROM courses WHERE id = round.course_id),
       'entries', (SELECT json_group_array(json_array(${ENTRY_COLUMNS}))
                   FROM hole_entries WHERE round_id = round.id)
     )) AS json FROM (SELECT * FROM rounds ${clauses}) AS round`,
    params,
  );
  return sortRounds(rows).map((row) => ({
    ...row,
    entries: sortByPlayOrder(row.entries.map(decodeEntry), row.startHole),
  }));
}

export async function selectRoundDetail(database: SqlDatabase, roundId: string): Promise<RoundDetail | null> {
  const [round] = await selectRounds(database, 'WHERE id = ?', [roundId]);
  const course = round && (await selectStoredCourse(database, round.courseId));
  if (!course) return null;
  const drafts = await selectJsonArray<HoleDraft>(
    database,
    'SELECT json_group_array(json(draft) ORDER BY edit_sequence) AS json FROM hole_drafts WHERE round_id = ?',
    [roundId],
  );
  return { ...round, course, drafts };
}

export async function selectExistingRound(database: SqlDatabase, roundId: string): Promise<Round> {
  const [round] = await selectRounds(database, 'WHERE id = ?', [roundId]);
  return requireRound(round, roundId);
}
