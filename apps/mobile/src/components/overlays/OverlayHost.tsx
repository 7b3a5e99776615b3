import { FiberProvider } from 'its-fine';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme';

import { useLayers } from './layers';
import { QuestionView } from './QuestionView';
import { ToastView } from './ToastView';

function LayerStack({ children }: { children: ReactNode }): ReactElement {
  const layers = [...useLayers().values()];
  return (
    <View style={layout.fill}>
      <View
        // A browser takes a dialog's word that it is modal, and TalkBack does not.
        aria-hidden={Platform.OS !== 'web' && layers.length > 0}
        collapsable={false}
        style={layout.fill}
      >
        {children}
      </View>
      {layers.length > 0 ? layers : <ToastView />}
    </View>
  );
}

/** Shows every dialog, sheet, question and toast over the app, all clear of the keyboard. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  // Everything leaves room for the home bar, and the keyboard may cover that room.
  const { bottom } = useSafeAreaInsets();
  return (
    <FiberProvider>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={layout.fill}>
        <LayerStack>{children}</LayerStack>
      </KeyboardAvoidingView>
      <QuestionView />
    </FiberProvider>
  );
}
