import {
  createNavigatorFactory,
  useNavigationBuilder,
  type ParamListBase,
  type Route,
  type StackActionHelpers,
  type StackRouterOptions,
} from '@react-navigation/native';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { rowIdOf } from '@/navigation/panes';
import { useShortcut } from '@/navigation/useShortcut';

import { Pane } from './Pane';
import { lastSplit, SplitRouter, type StackState } from './router';
import { splitOf } from './split';

/** A stack that, in a wide window, shows a detail beside the list that it was opened from. */
function SplitNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(SplitRouter, props);
  const { routes } = state;
  const split = splitOf(routes, useWindowDimensions().width);
  const [list, ...inPanel] = split ? routes.slice(split.listIndex) : [];
  const top = inPanel.at(-1);

  useShortcut('Escape', split && (() => navigation.pop(inPanel.length)));
  useEffect(() => {
    if (!list || !top) return undefined;
    lastSplit.setState({ routes: [list, top] });
    return () => void lastSplit.setState({ routes: [] });
  }, [list, top]);

  return render(
    <View style={styles.panes}>
      {routes.map(({ key }, index) => (
        <Pane
          key={key}
          index={index}
          isTop={index === state.index}
          split={split}
          openId={rowIdOf(inPanel[0]?.params)}
        >
          {descriptors[key]?.render()}
        </Pane>
      ))}
    </View>,
  );
}

export const createStack = createNavigatorFactory(SplitNavigator);

export function useListBesidePanel(routes: Route<string>[]): Route<string> | undefined {
  const split = splitOf(routes, useWindowDimensions().width);
  return split && routes[split.listIndex];
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
