import { generateSeason } from '@/dev/demo/generate-season';
import { buildRounds } from '@/test/support/builders';

import { computeHabitRecommendation } from './habit-recommendation';
import { computeTrends } from './trends';

test('a walk-off never becomes the best scoring round', () => {
  const rounds = buildRounds([
    {},
    { getOverrides: () => ({ score: 5 }) },
    { loggedHoleCount: 12, getOverrides: () => ({ score: 3 }) },
  ]);
  expect(computeTrends(rounds).bestScoringRoundId).toBe('round-1');
});

test('equal mental scores of a nine and an eighteen tie, and the latest wins', () => {
  const getOverrides = (holeNumber) => ({ routineDone: holeNumber % 3 === 0 });
  expect(
    computeTrends(buildRounds([{ getOverrides }, {}, { holeCount: 9, getOverrides }])).bestMentalRoundId,
  ).toBe('round-3');
});

test('a routine share of exactly 80% counts toward the streak', () => {
  const round = { loggedHoleCount: 15, getOverrides: (holeNumber) => ({ routineDone: holeNumber <= 12 }) };
  expect(computeTrends(buildRounds([{}, round, round])).routineStreak).toEqual({ current: 2, longest: 2 });
});

test('a two-hole walk-off weighs two ninths of a round in the rolling average', () => {
  const rounds = buildRounds([
    {},
    { holeCount: 9 },
    { loggedHoleCount: 2, getOverrides: () => ({ routineDone: true }) },
  ]);
  expect(computeTrends(rounds).routinePercent.points[2].rollingAverage).toBeCloseTo(10);
});

test('a habit that only differs between good and bad days is not recommended', () => {
  const goodDay = { getOverrides: () => ({ commitment: 5 }) };
  const badDay = { getOverrides: () => ({ score: 6 }) };
  expect(computeHabitRecommendation(buildRounds([goodDay, goodDay, badDay, badDay]))).toEqual({
    strokeImpacts: [{ habit: 'commitment', strokesPerRound: 0, isSignificant: false }],
    habit: null,
  });
});

test('habits with equal impacts tie, and the earlier is recommended', () => {
  const getOverrides = (holeNumber) => (holeNumber % 2 ? { commitment: 5, routineDone: true } : { score: 5 });
  expect(computeHabitRecommendation(buildRounds(Array(3).fill({ getOverrides }))).habit).toBe('commitment');
});

test('a habit is rarely recommended when scores are unrelated to habits', () => {
  const recommendations = Array.from({ length: 200 }, (_, seed) => {
    const [habits, scores] = [seed + 1, seed + 1001].map(
      (value) => generateSeason({ roundCount: 20, today: '2026-06-15', seed: value }).rounds,
    );
    const rounds = habits.map((round, roundIndex) => ({
      ...round,
      entries: round.entries.map((entry, index) => ({
        ...entry,
        score: scores[roundIndex].entries[index].score,
      })),
    }));
    return computeHabitRecommendation(rounds).habit;
  });
  // The design rate is 5%; 0.08 adds two standard errors for a sample of 200.
  expect(recommendations.filter(Boolean).length / 200).toBeLessThan(0.08);
});
