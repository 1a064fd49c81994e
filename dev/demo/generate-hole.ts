import type { Emotion, HoleEntry } from '@/lib/golf/hole';

/** Returns a number in [0, 1). */
export type Random = () => number;

export type GolferModel = {
  /** Added to the probability of hitting a green; 0 is a 10-handicap. */
  skill: number;
  /** Added to the probability of hitting a green on a fully committed hole. */
  commitmentEffect: number;
};

export type HoleContext = {
  holeNumber: number;
  par: number;
  previous: HoleEntry | undefined;
  /** From 0 in the first round to 1 in the last; habits improve along it. */
  progress: number;
  golfer: GolferModel;
};

/** Picks one of `values` with probability proportional to its element of `weights`. */
function pickWeighted<const T>(random: Random, values: readonly T[], weights: number[]): T {
  let remainder = random() * weights.reduce((total, weight) => total + weight, 0);
  return values.find((_, index) => (remainder -= weights[index]) < 0) ?? values[0];
}

function pickEmotion(random: Random, toPar: number, progress: number): Emotion {
  const emotions = ['locked_in', 'calm', 'neutral', 'frustrated'] as const;
  if (toPar <= 0) return pickWeighted(random, emotions, [toPar < 0 ? 70 : 30, 52, 16, 2]);
  return pickWeighted(
    random,
    emotions,
    toPar === 1 ? [8, 36 + 24 * progress, 30, 14] : [2, 12 + 16 * progress, 26, 52],
  );
}

export function generateHole(
  random: Random,
  { holeNumber, par, previous, progress, golfer }: HoleContext,
): HoleEntry {
  const isAfterFrustration = previous?.emotion === 'frustrated' && !previous.resetUsed;
  const routineDone = random() < 0.55 + 0.36 * progress;
  const commitment = pickWeighted(random, [1, 2, 3, 4, 5], [2, 6, 18, 30, 26 + 40 * progress]);
  const greenBonus =
    golfer.skill +
    golfer.commitmentEffect * (commitment === 5 ? 0.55 : -0.45) +
    (routineDone ? 0.05 : -0.13) -
    (isAfterFrustration ? 0.16 : 0);

  const isFairwayHit = random() < 0.5 + (routineDone ? 0.05 : -0.13);
  const isGreenHit = random() < 0.36 + greenBonus;
  const extraStrokes = isGreenHit
    ? 0
    : pickWeighted(random, [1, 2, 3], [Math.max(60 + 100 * greenBonus, 1), 33, 8]);
  const penalties = extraStrokes > 1 && random() < 0.25 ? 1 : 0;
  const putts = pickWeighted(
    random,
    [0, 1, 2, 3],
    isGreenHit ? [0, 14 + 50 * golfer.skill, 75, 11] : [2, 41, 53, 4],
  );
  const toPar = extraStrokes + putts - 2;
  const emotion = pickEmotion(random, toPar, progress);
  const teeShot = isFairwayHit ? 'fairway' : pickWeighted(random, ['left', 'right'], [35, 65]);
  const expectationWeights =
    toPar < 0 ? [0, 10, 90] : toPar === 0 ? [4, 66, 30] : toPar === 1 ? [42, 55, 3] : [92, 8, 0];

  return {
    holeNumber,
    par,
    score: par + toPar,
    putts,
    teeShot: par === 3 ? null : teeShot,
    approachMiss: isGreenHit
      ? 'green'
      : pickWeighted(random, ['left', 'right', 'long', 'short'], [20, 28, 12, 40]),
    penalties,
    commitment,
    routineDone,
    emotion,
    expectation: pickWeighted(random, ['below', 'met', 'exceeded'], expectationWeights),
    resetUsed: emotion === 'frustrated' && random() < 0.5,
  };
}
