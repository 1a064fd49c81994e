import type { ReactElement } from 'react';

import type { Round } from '@/lib/golf/round';
import { computeInsights } from '@/lib/stats/insights';

import { COMMITMENT_GROUPS, ComparisonCard } from './comparison-card';
import { FrustrationCard } from './frustration-card';
import { MissPatternCard } from './miss-pattern-card';
import { MoodMapCard } from './mood-map-card';
import { RateCard } from './rate-card';
import { RoutineFairwayCard } from './routine-fairway-card';

/** The eight insight cards of one round. */
export function RoundInsights({ round }: { round: Round }): ReactElement {
  const { sampleSizes, ...insights } = computeInsights(round.entries);
  return (
    <>
      <ComparisonCard
        title="Commitment Pays Off"
        scope="round"
        wording={{
          better: 'Fully committed holes were {# strokes} better.',
          worse: 'Fully committed holes were {# strokes} worse.',
          equal: 'There was no difference between fully committed holes and the rest.',
        }}
        comparison={insights.commitmentComparison}
        sampleSizes={sampleSizes.commitment}
        groups={COMMITMENT_GROUPS}
      />
      <RoutineFairwayCard result={insights.routineFairway} sampleSizes={sampleSizes.fairwayAttempts} />
      <RateCard
        title="Bounce-Back Rate"
        rate={insights.bounceBack}
        formatSentence={(fraction) => `Par or better followed ${fraction} bad holes.`}
        sample={{ count: sampleSizes.badHolePairCount, noun: 'hole(s) played after a bogey or worse' }}
      />
      <FrustrationCard round={round} longest={insights.frustrationStreaks.longest} />
      <MissPatternCard pattern={insights.missPattern} missCount={sampleSizes.missCount} />
      <RateCard
        title="Clean Hole Rate"
        rate={insights.cleanHoles}
        formatSentence={(fraction) => `${fraction} holes at par or better, with no penalty and no 3-putt.`}
        sample={{ count: round.entries.length, noun: 'logged hole(s)' }}
      />
      <RateCard
        title="Post-Exceed Letdown"
        rate={insights.postExceedLetdown}
        formatSentence={(fraction) => `A letdown followed ${fraction} holes that beat your expectation.`}
        sample={{
          count: sampleSizes.exceededPairCount,
          noun: 'hole(s) played after beating your expectation',
        }}
        color="error"
      />
      <MoodMapCard round={round} points={insights.moodMap} />
    </>
  );
}
