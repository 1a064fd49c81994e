import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PatternsScreen } from '@/app/patterns/patterns-screen';
import { PlayScreen } from '@/app/play/play-screen';
import { RoundsScreen } from '@/app/rounds/rounds-screen';
import { TrendsScreen } from '@/app/trends/trends-screen';
import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { ICON_SIZE } from '@/constants/layout';
import { useHaptics } from '@/lib/services/contexts';

import type { TabParams } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParams>();

function createTabOptions(label: string, icon: IconName): BottomTabNavigationOptions {
  const getColor = (isFocused: boolean): 'primary' | 'secondaryText' =>
    isFocused ? 'primary' : 'secondaryText';
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={ICON_SIZE.lg} color={getColor(focused)} isBold={focused} />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText variant="tabLabel" color={getColor(focused)}>
        {label}
      </AppText>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const triggerHaptic = useHaptics();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle: { height } }}
      screenListeners={{ tabPress: () => triggerHaptic('selection') }}
    >
      <Tabs.Screen name="Play" component={PlayScreen} options={createTabOptions('Play', 'play')} />
      <Tabs.Screen name="Rounds" component={RoundsScreen} options={createTabOptions('Rounds', 'rounds')} />
      <Tabs.Screen name="Trends" component={TrendsScreen} options={createTabOptions('Trends', 'trends')} />
      <Tabs.Screen
        name="Patterns"
        component={PatternsScreen}
        options={createTabOptions('Patterns', 'patterns')}
      />
    </Tabs.Navigator>
  );
}
