import { formatList } from './labels';
import { formatCount } from './numbers';

/** `noun` marks its plural ending as "(s)" or "(es)": "hole(s) with your routine". */
export type SampleRequirement = { count: number; requiredCount: number; noun: string };

/** Formats the unmet `requirements` as "Needs 2 more full rounds." */
export function formatShortfall(...requirements: SampleRequirement[]): string {
  const shortfalls = requirements
    .filter(({ count, requiredCount }) => count < requiredCount)
    .map(({ count, requiredCount, noun }) =>
      formatCount(
        requiredCount - count,
        `more ${noun.replace(/\(e?s\)/, '')}`,
        `more ${noun.replace(/\((e?s)\)/, '$1')}`,
      ),
    );
  return `Needs ${formatList(shortfalls)}.`;
}
