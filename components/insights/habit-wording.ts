import type { Habit } from '@/lib/stats/habit-recommendation';

/** `advice` is the headline, `lapse` labels the habit's bar, and `subject` starts a sentence about the lapse. */
export const HABIT_WORDING: Record<Habit, { advice: string; lapse: string; subject: string }> = {
  commitment: {
    advice: 'Commit fully before every swing.',
    lapse: 'Not fully committed',
    subject: 'Holes short of full commitment',
  },
  routine: {
    advice: 'Complete your routine on every hole.',
    lapse: 'Routine skipped',
    subject: 'Holes without your routine',
  },
  recovery: {
    advice: 'Let it go before the next tee.',
    lapse: 'After frustration',
    subject: 'Holes straight after frustration',
  },
};
