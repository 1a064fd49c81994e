export const PHASE_DURATION_MS = 4000;
export const PHASE_LABELS = ['Breathe in', 'Hold', 'Breathe out', 'Hold'];
export const CYCLE_COUNT = 4;
export const CYCLE_DURATION_MS = PHASE_LABELS.length * PHASE_DURATION_MS;
export const EXERCISE_DURATION_MS = CYCLE_COUNT * CYCLE_DURATION_MS;

export type BreathingStep = {
  cycleIndex: number;
  phaseIndex: number;
  /** The second within the phase, from 1 to 4. */
  count: number;
};

/** Returns null once the exercise is complete. */
export function getBreathingStep(elapsedMs: number): BreathingStep | null {
  if (elapsedMs >= EXERCISE_DURATION_MS) return null;
  return {
    cycleIndex: Math.floor(elapsedMs / CYCLE_DURATION_MS),
    phaseIndex: Math.floor((elapsedMs % CYCLE_DURATION_MS) / PHASE_DURATION_MS),
    count: Math.floor((elapsedMs % PHASE_DURATION_MS) / 1000) + 1,
  };
}
