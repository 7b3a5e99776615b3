import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSpareTime } from '@/hooks/useSpareTime';
import { useIsWideWindow } from '@/theme';

import type { TabRoutes } from '@/navigation/routes';
import { createTabs } from './createTabs';
import { DRAWN_AHEAD, tabs } from './paths';
import { ScheduleTab } from './ScheduleTab';
import { ScreenLayout } from './ScreenLayout';
import { screenNamed } from './screenNamed';
import { TabBar } from './TabBar';
import { TopBar } from './TopBar';

const Tab = createTabs<TabRoutes>();

const tabScreens = tabs.map(({ name }) => (
  <Tab.Screen
    key={name}
    name={name}
    component={name === 'Schedule' ? ScheduleTab : screenNamed(name)}
  />
));

export function Tabs(): ReactElement {
  const isWide = useIsWideWindow();
  const root = useNavigation();
  const drawn = DRAWN_AHEAD.slice(0, useSpareTime(DRAWN_AHEAD.length));
  return (
    <>
      {!isWide && (
        <TopBar open={(name, params) => root.dispatch(StackActions.push(name, params))} />
      )}
      <Tab.Navigator
        backBehavior="history"
        screenOptions={({ route }) => ({
          headerShown: false,
          lazy: !drawn.some((name) => name === route.name),
        })}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
        tabBar={({ state, navigation }) =>
          !isWide && (
            <TabBar
              current={tabs[state.index]?.name}
              onChoose={(name) => navigation.navigate(name)}
            />
          )
        }
      >
        {tabScreens}
      </Tab.Navigator>
    </>
  );
}
