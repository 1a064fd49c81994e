import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = { Play: undefined; Rounds: undefined; Trends: undefined; Patterns: undefined };

export type RootStackParams = {
  Tabs: undefined;
  Settings: undefined;
  CourseSearch: { addedCourseId: string } | undefined;
  CourseEditor: { courseId?: string; initialName?: string };
  RoundSetup: { courseId: string };
  /** `isCorrection` is true when Round detail opened the logger, which then returns there. */
  HoleLogger: { roundId: string; holeNumber: number; isCorrection?: boolean };
  BreathingReset: { holeNumber: number };
  RoundSummary: { roundId: string; recapHoleNumber?: number };
  RoundDetail: { roundId: string };
  RoundEditor: { roundId: string };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
