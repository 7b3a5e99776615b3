import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useIsWideWindow } from '@/theme';

import type { TabRoutes } from '@/navigation/routes';
import { ScreenLayout } from './ScreenLayout';
import { tabs } from './screens';
import { TabBar } from './TabBar';
import { TopBar } from './TopBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const isWide = useIsWideWindow();
  const root = useNavigation();
  return (
    <>
      {!isWide && (
        <TopBar open={(name, params) => root.dispatch(StackActions.push(name, params))} />
      )}
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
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
        {tabs.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </>
  );
}
