import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecovery } from '@/api/recovery';
import { useSession } from '@/api/session';
import { NotLoaded } from '@/components';
import { useInviteLinks, useMe } from '@/features/organization';
import { UnsentAuthor } from '@/hooks/useUnsentText';
import { inOneLine } from '@/i18n/lines';
import { withBadge } from '@/platform/badge';
import { colors } from '@/theme';

import type { FeatureRoutes, Routes } from '@/navigation/routes';
import { Frame } from './Frame';
import { later } from './later';
import { linking } from './linking';
import { paths } from './paths';
import { ScreenLayout } from './ScreenLayout';
import { screenNamed } from './screenNamed';
import { SessionEffects } from './SessionEffects';
import { createStack } from './stack';
import { Tabs } from './Tabs';

const Root = createStack<Routes>();

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.bar,
  },
};

function OpeningScreen(): ReactElement {
  return <NotLoaded query={useMe()} />;
}

const SignInScreen = later('entrance', (code) => code.SignInScreen);
const NoOrganizationScreen = later('entrance', (code) => code.NoOrganizationScreen);
const InvitedElsewhere = later('entrance', (code) => code.InvitedElsewhere);

const workspace = (
  <>
    <Root.Screen name="Tabs" component={Tabs} />
    {(Object.keys(paths) as (keyof FeatureRoutes)[]).map((name) => (
      <Root.Screen key={name} name={name} component={screenNamed(name)} />
    ))}
  </>
);

/** The session picks the screens. A link opened too early is followed once they include it. */
function useScreens(): ReactElement {
  const signedIn = useSession(({ token }) => token !== null);
  const { data: me } = useMe();
  if (!signedIn) return <Root.Screen name="SignIn" component={SignInScreen} />;
  if (!me) return <Root.Screen name="Opening" component={OpeningScreen} />;
  return me.member ? workspace : <Root.Screen name="Join" component={NoOrganizationScreen} />;
}

export function Navigation(): ReactElement {
  const { t } = useTranslation();
  const screens = useScreens();
  const { data: me } = useMe();
  useRecovery();
  const hasInviteLink = useInviteLinks();

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options?: { title?: string }) =>
          withBadge(inOneLine(options?.title, me?.organization?.name ?? t('appName'))),
      }}
    >
      <Root.Navigator
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
        layout={({ state, navigation, children }) => (
          <Frame routes={state.routes} dispatch={(action) => navigation.dispatch(action)}>
            <UnsentAuthor value={me?.account.id}>{children}</UnsentAuthor>
            {me?.member && hasInviteLink && <InvitedElsewhere />}
          </Frame>
        )}
      >
        {screens}
      </Root.Navigator>
      {me?.member && <SessionEffects accountId={me.account.id} />}
    </NavigationContainer>
  );
}
