import type { ReactElement } from 'react';

import { COMMITMENT_GROUPS, ComparisonCard, type GroupWording } from '@/components/insights/comparison-card';
import type { GapWording } from '@/components/insights/gap-sentence';
import type { Patterns } from '@/lib/stats/patterns';
import type { PlayedCourse } from '@/lib/stats/played-courses';

import { EmotionCard } from './emotion-card';
import { NinesCard } from './nines-card';
import { ParAveragesCard } from './par-averages-card';
import { TroubleHolesCard } from './trouble-holes-card';

const ROUTINE_GROUPS: GroupWording = {
  withHabit: { label: 'With your routine', noun: 'hole(s) with your routine' },
  withoutHabit: { label: 'Without it', noun: 'hole(s) with no routine' },
};

const RESET_GROUPS: GroupWording = {
  withHabit: { label: 'After Let It Go', noun: 'frustrated hole(s) followed by Let It Go' },
  withoutHabit: { label: 'Without it', noun: 'frustrated hole(s) with no reset' },
};

const RESET_WORDING: GapWording = {
  better: 'After Let It Go, your next hole was {# strokes} better.',
  worse: 'After Let It Go, your next hole was {# strokes} worse.',
  equal: 'Let It Go went with no difference on your next hole.',
};

const createImpactWording = (subject: string): GapWording => ({
  better: `${subject} went with {# fewer strokes} a hole.`,
  worse: `${subject} went with {# more strokes} a hole.`,
  equal: `${subject} went with no difference in score.`,
});

/** The seven pattern cards. */
export function PatternCards({
  patterns,
  courses,
}: {
  patterns: Patterns;
  courses: PlayedCourse[];
}): ReactElement {
  const { sampleSizes } = patterns;
  return (
    <>
      <ComparisonCard
        title="Commitment Impact"
        scope="history"
        comparison={patterns.commitmentImpact}
        sampleSizes={sampleSizes.commitment}
        groups={COMMITMENT_GROUPS}
        wording={createImpactWording('Full commitment')}
      />
      <ComparisonCard
        title="Routine Impact"
        scope="history"
        comparison={patterns.routineImpact}
        sampleSizes={sampleSizes.routine}
        groups={ROUTINE_GROUPS}
        wording={createImpactWording('Your routine')}
      />
      <EmotionCard impact={patterns.emotionImpact} />
      <ComparisonCard
        title="Reset Recovery"
        scope="history"
        comparison={patterns.resetRecovery}
        sampleSizes={sampleSizes.reset}
        groups={RESET_GROUPS}
        wording={RESET_WORDING}
      />
      <TroubleHolesCard holes={patterns.troubleHoles} courses={courses} />
      <ParAveragesCard averages={patterns.parAverages} />
      <NinesCard result={patterns.frontAndBackNine} />
    </>
  );
}
