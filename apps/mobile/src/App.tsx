import '@/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/queryClient';
import { restoreFromDevice } from '@/api/restore';
import { onSessionEnd, useSession } from '@/api/session';
import { hideToast, TopLayer, useQuestion } from '@/components/common';
import { Navigation } from '@/navigation/Navigation';
import { colors, fontFiles } from '@/theme';

// Either may name something of the account's.
onSessionEnd(() => {
  hideToast();
  useQuestion.getState().question?.settle(undefined);
});

export function App(): ReactElement {
  const [fontsLoaded, fontFailure] = useFonts(fontFiles);
  const restored = useSession((session) => session.restored);
  useEffect(() => void restoreFromDevice(), []);

  return (
    <GestureHandlerRootView style={styles.app}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          {restored && (fontsLoaded || fontFailure) ? <Navigation /> : null}
          <TopLayer />
        </SafeAreaProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.page } });
