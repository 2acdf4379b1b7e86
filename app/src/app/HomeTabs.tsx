import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '#app/components/base/Icon.tsx';
import { HistoryScreen } from '#app/screens/history/index.ts';
import { JournalScreen } from '#app/screens/journal/index.ts';
import { RoutinesScreen } from '#app/screens/routines/index.ts';
import { SettingsScreen } from '#app/screens/settings/index.ts';
import { TodayScreen } from '#app/screens/today/index.ts';
import { colours, typeScale } from '#app/theme/index.ts';
import type { TabRoutes } from './routes.ts';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Today', icon: 'sunny', screen: TodayScreen },
  { name: 'History', icon: 'albums', screen: HistoryScreen },
  { name: 'Routines', icon: 'list-circle', screen: RoutinesScreen },
  { name: 'Journal', icon: 'book', screen: JournalScreen },
  { name: 'Settings', icon: 'person-circle', screen: SettingsScreen },
] as const;

const BAR_HEIGHT = 60;

export function HomeTabs() {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colours.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typeScale.tiny,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: 3 },
      }}
    >
      {TABS.map(({ name, icon, screen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                ink={focused ? 'accent' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
