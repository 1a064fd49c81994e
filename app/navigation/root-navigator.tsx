import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { BreathingResetScreen } from '@/app/breathing/breathing-reset-screen';
import { CourseEditorScreen } from '@/app/courses/course-editor-screen';
import { CourseSearchScreen } from '@/app/courses/course-search-screen';
import { HoleLoggerScreen } from '@/app/logger/hole-logger-screen';
import { RoundSetupScreen } from '@/app/play/round-setup-screen';
import { RoundDetailScreen } from '@/app/rounds/round-detail-screen';
import { RoundEditorScreen } from '@/app/rounds/round-editor-screen';
import { RoundSummaryScreen } from '@/app/rounds/round-summary-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { useTheme } from '@/components/theme';

import type { RootStackParams } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Gives each round its own screen instance, so one round never shows the state of another. */
const getRoundId = ({ params }: { params: { roundId: string } }): string => params.roundId;

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme: Theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
    },
  };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="CourseSearch" component={CourseSearchScreen} />
        <Stack.Screen name="CourseEditor" component={CourseEditorScreen} />
        <Stack.Screen name="RoundSetup" component={RoundSetupScreen} />
        <Stack.Screen
          name="HoleLogger"
          component={HoleLoggerScreen}
          getId={getRoundId}
          // From iOS 26 the back swipe starts anywhere, so a thumb sliding on a control would close the logger.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="BreathingReset"
          component={BreathingResetScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="RoundSummary" component={RoundSummaryScreen} getId={getRoundId} />
        <Stack.Screen name="RoundDetail" component={RoundDetailScreen} getId={getRoundId} />
        <Stack.Screen name="RoundEditor" component={RoundEditorScreen} getId={getRoundId} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
