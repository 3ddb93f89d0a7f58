import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { layout } from '@/components/layoutStyles';
import { EventScreen } from '@/screens/event/EventScreen';
import { BackupsScreen } from '@/screens/events/BackupsScreen';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { AdjustmentHistoryScreen } from '@/screens/results/AdjustmentHistoryScreen';
import { CompetitorScreen } from '@/screens/results/CompetitorScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { EmailScreen } from '@/screens/share/EmailScreen';
import { ShareScreen } from '@/screens/share/ShareScreen';
import { usePalette } from '@/theme';
import type { ScreenParamList } from '@/types/navigation';

const Stack = createStackNavigator<ScreenParamList>();

const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: layout.fill,
  // A detached screen can lose its layout, and its list would then mount every row.
  detachPreviousScreen: false,
};

export function RootNavigator(): ReactElement {
  const { background } = usePalette();
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Events" component={EventsScreen} />
        <Stack.Screen
          name="Event"
          component={EventScreen}
          // In Register a right swipe removes a place, so it must not navigate back.
          options={({ route }) => (route.params.tab === 'register' ? { gestureEnabled: false } : {})}
        />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Competitor" component={CompetitorScreen} />
        <Stack.Screen name="AdjustmentHistory" component={AdjustmentHistoryScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Backups" component={BackupsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
