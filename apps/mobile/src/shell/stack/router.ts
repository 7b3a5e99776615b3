import {
  StackRouter,
  type NavigationAction,
  type ParamListBase,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import { Dimensions } from 'react-native';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { idOf } from '@/navigation/routes';

import { splitOf } from './split';

export type StackState = StackNavigationState<ParamListBase>;

const LEAVING = ['NAVIGATE', 'PUSH', 'REPLACE', 'GO_BACK'];

/** The list and the panel in view. The URL names only the panel, so a reload finds the list here. */
export const lastSplit = createStore(
  persist(() => ({ routes: [] as StackState['routes'] }), {
    name: 'split',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

function withListRestored(state: StackState): StackState {
  const [list, panel] = lastSplit.getState().routes;
  const [only, ...others] = state.routes;
  const isReload = others.length === 0 && only?.name === panel?.name && idOf(only) === idOf(panel);
  return list && only && isReload ? { ...state, index: 1, routes: [list, only] } : state;
}

/** Where the list leads, it leads from itself: a second row replaces the first one's panel. */
function withPanelClosed(state: StackState, { type, source }: NavigationAction): StackState {
  const split = splitOf(state.routes, Dimensions.get('window').width);
  if (!split || !source || !LEAVING.includes(type)) return state;
  const routes = state.routes.slice(0, split.listIndex + 1);
  const isFromPanel = state.routes.slice(routes.length).some(({ key }) => key === source);
  return isFromPanel ? state : { ...state, index: split.listIndex, routes };
}

export function SplitRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const stack = StackRouter(options);
  return {
    ...stack,
    getRehydratedState: (state, config) =>
      state.stale === false ? state : withListRestored(stack.getRehydratedState(state, config)),
    getStateForAction: (state, action, config) =>
      stack.getStateForAction(withPanelClosed(state, action), action, config),
  };
}
