import type { Repository } from '@/lib/data/repository';
import type { Round } from '@/lib/golf/round';

/** A string is a month heading, given as the date of the month's newest round. */
export type RoundListItem = string | Round;

const getMonth = (round: Round): string => round.date.slice(0, 'YYYY-MM'.length);

/** Returns every round, newest first, each month preceded by its heading. */
export async function readRoundList(repository: Repository): Promise<RoundListItem[]> {
  const rounds = (await repository.listRounds()).reverse();
  return rounds.flatMap((round, index): RoundListItem[] =>
    index > 0 && getMonth(rounds[index - 1]) === getMonth(round) ? [round] : [round.date, round],
  );
}
