import type { ReactElement } from 'react';

import { AppText, TextSpan } from '@/components/app-text';
import { formatStrokeGap } from '@/lib/format/numbers';

/** The three sentences of a comparison. `{…}` marks the emphasized part, and `#` the stroke gap. */
export type GapWording = { better: string; worse: string; equal: string };

/** States `strokeDifference` by its sign; a positive one is better, and a displayed 0.0 is equal. */
export function GapSentence({
  strokeDifference,
  wording,
}: {
  strokeDifference: number;
  wording: GapWording;
}): ReactElement {
  const gap = formatStrokeGap(strokeDifference);
  if (gap === null) return <AppText variant="heading">{wording.equal}</AppText>;
  const isBetter = strokeDifference > 0;
  const [before, emphasis, after] = (isBetter ? wording.better : wording.worse)
    .replace('#', gap)
    .split(/[{}]/);
  return (
    <AppText variant="heading">
      {before}
      <TextSpan color={isBetter ? 'primary' : 'error'}>{emphasis}</TextSpan>
      {after}
    </AppText>
  );
}
