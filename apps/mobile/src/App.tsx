import '@/shell/atStart';

import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { onWriteFailure, queryClient } from '@/api/queryClient';
import { restoreFromDevice } from '@/api/restore';
import { onSessionEnd, useSession } from '@/api/session';
import { hideToast, OverlayHost, showFailure, useQuestion } from '@/components';
import { GestureRoot } from '@/shell/GestureRoot';
import { Navigation } from '@/shell/Navigation';
import { ScreenBoundary } from '@/shell/ScreenBoundary';
import { colors, useFontsReady } from '@/theme';

onWriteFailure((error) => showFailure(error.message));

// A toast or a question may name something that only the signed-out account may see.
onSessionEnd(() => {
  hideToast();
  useQuestion.getState().question?.settle(undefined);
});

export function App(): ReactElement {
  const fontsReady = useFontsReady();
  const restored = useSession((session) => session.restored);
  useEffect(() => void restoreFromDevice(), []);

  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider style={styles.app}>
        <StatusBar style="light" />
        <OverlayHost>
          {restored && fontsReady ? (
            <GestureRoot>
              <ScreenBoundary frame={SafeAreaView}>
                <Navigation />
              </ScreenBoundary>
            </GestureRoot>
          ) : null}
        </OverlayHost>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ app: { backgroundColor: colors.page } });
