import {
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigationAction,
  type Route,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useOnline } from '@/api/connection';
import { NoticeReader } from '@/features/inbox';
import { MembershipProvider, useMembershipIfAny } from '@/features/organization';
import { PageNotifications } from '@/features/reminders';
import { useRememberOpened, useSearchKey } from '@/features/search';
import { idOf } from '@/navigation/routes';
import { colors, layout, useIsWideWindow } from '@/theme';

import type { FeatureRoutes, TabName } from '@/navigation/routes';
import { subjectOn } from '@/navigation/subjects';
import { CurrentTab } from '@/navigation/useGoBack';
import { OfflineBar } from './OfflineBar';
import { paths } from './paths';
import { RailLinks } from './RailLinks';
import { Shortcuts } from './Shortcuts';
import { Slots } from './Slots';
import { useListBesidePanel } from './stack';
import { TabBar } from './TabBar';
import { TopBar } from './TopBar';

interface FrameProps {
  routes: Route<string>[];
  dispatch: (action: NavigationAction) => void;
  children: ReactNode;
}

function tabOf(route: Route<string> | undefined): TabName {
  if (!route) return 'Schedule';
  if (route.name in paths) return paths[route.name as keyof FeatureRoutes].tab;
  return (getFocusedRouteNameFromRoute(route) ?? 'Schedule') as TabName;
}

/** What stays around every screen: the offline bar and, when wide, the header and the rail. */
export function Frame({ routes, dispatch, children }: FrameProps): ReactElement {
  const membership = useMembershipIfAny();
  const isWide = useIsWideWindow();
  const online = useOnline();
  const route = routes.at(-1);
  const place = useListBesidePanel(routes) ?? route;
  const tab = tabOf(place);
  useRememberOpened(subjectOn(route));
  useSearchKey(Boolean(membership) && route?.name !== 'Search', () => open('Search'));

  /** On top of the present screen, even one of the same kind, so that Back returns to it. */
  function open(name: string, params?: { id: string }): void {
    const isOpen = name === route?.name && params?.id === idOf(route);
    if (!isOpen) dispatch(StackActions.push(name, params));
  }

  return (
    <MembershipProvider membership={membership}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.frame}>
        {membership && isWide && <TopBar open={open} />}
        {membership && <Shortcuts />}
        {membership && <NoticeReader route={route} />}
        {!online && <OfflineBar />}
        <PageNotifications />
        <View style={styles.body}>
          {membership && isWide && (
            <TabBar
              rail
              current={tab}
              onChoose={(screen) => dispatch(StackActions.popTo('Tabs', { screen }))}
            >
              <RailLinks current={place?.name} onChoose={open} />
            </TabBar>
          )}
          <View role="main" style={layout.fill}>
            <CurrentTab value={tab}>
              <Slots>{children}</Slots>
            </CurrentTab>
          </View>
        </View>
      </SafeAreaView>
    </MembershipProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.bar },
  body: { flex: 1, flexDirection: 'row' },
});
