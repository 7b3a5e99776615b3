import type {
  BottomTabNavigationEventMap,
  BottomTabNavigationOptions,
  BottomTabNavigatorProps,
} from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Page } from '@/components';
import { layout } from '@/theme';

/** Bottom tabs without the library's headers and animations, which are slow to load and unused. */
function TabNavigator({ tabBar, ...props }: BottomTabNavigatorProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    BottomTabNavigationOptions,
    BottomTabNavigationEventMap
  >(TabRouter, props);
  const insets = useSafeAreaInsets();
  const [visited, setVisited] = useState([state.index]);
  if (!visited.includes(state.index)) setVisited([...visited, state.index]);

  return render(
    <>
      <View style={layout.fill}>
        {state.routes.map(
          ({ key }, index) =>
            (visited.includes(index) || descriptors[key]?.options.lazy === false) && (
              <Page key={key} shown={index === state.index} style={StyleSheet.absoluteFill}>
                {descriptors[key]?.render()}
              </Page>
            ),
        )}
      </View>
      {tabBar?.({ state, descriptors, navigation, insets })}
    </>,
  );
}

export const createTabs = createNavigatorFactory(TabNavigator);
