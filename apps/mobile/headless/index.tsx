import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { create as createRoot } from 'react-test-renderer';
import { create } from 'zustand';

import { http } from '@/api/http';
import { useLiveUpdates } from '@/api/live';
import { OnScreen } from '@/api/OnScreen';
import { queryCache } from '@/api/queryCache';
import { queryClient } from '@/api/queryClient';
import { useRecovery } from '@/api/recovery';
import { useSession } from '@/api/session';
import { useReadOnOpening, useUnreadCount } from '@/features/inbox/hooks/notices';
import { useMe } from '@/features/organization/hooks/membership';
import { useNotifications } from '@/features/reminders/hooks/notifications';
import { DRAWN_AHEAD } from '@/shell/paths';
import { InView } from '@/navigation/panes';
import { splitOf } from '@/shell/stack/split';

import { OnView, screens } from './screens';
import type { HeadlessApp, Launch, ScreenName, View } from './types';

// The app with all of its queries and live updates, and nothing drawn, so that the drills can run
// thousands in one process. `bench/crowd/launcher.ts` gives each its own copy of these modules.

/** At a desk some lists stay in view beside their detail, which makes more requests than a phone. */
const WINDOW_WIDTH = 1280;

interface OpenScreen {
  name: ScreenName;
  id: string;
  onView: (view: View) => void;
}

const useStack = create<{ stack: OpenScreen[] }>(() => ({ stack: [] }));

const Layer = memo(function Layer({ name, id, onView, shown }: OpenScreen & { shown: boolean }) {
  const Screen = screens[name];
  return (
    <OnScreen shown={shown}>
      <InView value={shown}>
        <OnView value={onView}>
          <Screen id={id} />
        </OnView>
      </InView>
    </OnScreen>
  );
});

function Workspace(): ReactNode {
  const { stack } = useStack();
  const routes = stack.map(({ name, id }) => ({ key: name, name, params: { id } }));
  const inView = [stack.length - 1, splitOf(routes, WINDOW_WIDTH)?.listIndex];
  useLiveUpdates();
  useUnreadCount();
  useReadOnOpening(routes.at(-1));
  useNotifications();
  return stack.map((screen, depth) => (
    <Layer key={depth} {...screen} shown={inView.includes(depth)} />
  ));
}

const tabsAhead = DRAWN_AHEAD.map((name) => {
  const Screen = screens[name];
  return (
    <OnScreen key={name} shown={false} ahead>
      <InView value={false}>
        <Screen id="" />
      </InView>
    </OnScreen>
  );
});

function App(): ReactNode {
  useRecovery();
  return (
    useMe().data && (
      <>
        <Workspace />
        {tabsAhead}
      </>
    )
  );
}

export function launch({ server, token, onRequest }: Launch): HeadlessApp {
  const views: (View | undefined)[] = [];
  useSession.setState({ server, token });
  Object.assign(http.defaults, { proxy: false, maxRedirects: 0 });
  http.interceptors.request.use(
    (request) => {
      onRequest(request.method ?? '', request.url ?? '');
      return request;
    },
    null,
    { synchronous: true },
  );

  function open(name: ScreenName, id = ''): void {
    const depth = views.push(undefined) - 1;
    const onView = (view: View): void => void (views[depth] = view.data ? view : undefined);
    useStack.setState(({ stack }) => ({ stack: [...stack, { name, id, onView }] }));
  }

  open('Schedule');
  const root = createRoot(
    <QueryClientProvider client={queryClient}>
      <App />
    </QueryClientProvider>,
  );
  return {
    open,
    view: () => views.at(-1),
    isIdle: () => queryClient.isFetching() + queryClient.isMutating() === 0,
    isBehind: () => queryCache.findAll({ type: 'active' }).some(({ state }) => state.isInvalidated),
    isOnline: () => onlineManager.isOnline(),
    close() {
      root.unmount();
      queryClient.clear();
    },
  };
}
