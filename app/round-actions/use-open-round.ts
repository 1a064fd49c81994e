import { CommonActions, useNavigation } from '@react-navigation/native';

import { getPlayOrder, getResumeHole, type RoundProgress } from '@/lib/golf/play-order';

/**
 * Returns a function that replaces every screen above the tabs with the logger of a round in progress.
 * When the final hole is logged, the summary opens above the logger.
 */
export function useOpenRound(): (round: RoundProgress) => void {
  const navigation = useNavigation();
  return (round) => {
    const resumeHole = getResumeHole(round);
    const holeNumber = resumeHole ?? getPlayOrder(round)[round.holeCount - 1];
    const roundRoutes = [
      { name: 'HoleLogger', params: { roundId: round.id, holeNumber } },
      ...(resumeHole === null ? [{ name: 'RoundSummary', params: { roundId: round.id } }] : []),
    ];
    // A tab screen reaches the root stack through its parent; a stack screen has no parent.
    (navigation.getParent() ?? navigation).dispatch((state) =>
      CommonActions.reset({ ...state, index: roundRoutes.length, routes: [state.routes[0], ...roundRoutes] }),
    );
  };
}
