import { Component, type ReactNode } from 'react';

import { Button, NothingHere } from '@/components';
import { StackScreen } from '@/components/screen';
import { i18n } from '@/i18n';

/** Keeps a screen that fails to draw from taking the whole app with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <StackScreen>
        <NothingHere
          icon="alert-circle-outline"
          title={i18n.t('broken.title')}
          hint={i18n.t('broken.hint')}
        >
          <Button
            kind="secondary"
            label={i18n.t('retry')}
            onPress={() => this.setState({ failed: false })}
          />
        </NothingHere>
      </StackScreen>
    );
  }
}
