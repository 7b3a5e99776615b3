import { onlineManager } from '@tanstack/react-query';
import { Component, type ComponentType, type ReactNode } from 'react';

import { queryClient } from '@/api/queryClient';
import { Button, NothingHere } from '@/components';
import { StackScreen } from '@/components/screen';
import { i18n } from '@/i18n';

interface ScreenBoundaryProps {
  /** Holds the message. By default it is a screen with a way back. */
  frame?: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

/**
 * Keeps a screen that fails to draw from taking the whole app with it. Cached data may be the
 * cause, and would be at every launch, so the screen first gets one more try with fresh data.
 */
export class ScreenBoundary extends Component<ScreenBoundaryProps, { failed: boolean }> {
  override state = { failed: false };
  private hasRetried = false;

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(): void {
    // The failed screen lets go of its queries only after this has returned.
    if (!this.hasRetried) setTimeout(() => this.retry());
  }

  private retry(): void {
    this.hasRetried = true;
    if (onlineManager.isOnline()) queryClient.removeQueries({ type: 'inactive' });
    this.setState({ failed: false });
  }

  override render(): ReactNode {
    const { frame: Frame = StackScreen, children } = this.props;
    if (!this.state.failed) return children;
    if (!this.hasRetried) return null;
    return (
      <Frame>
        <NothingHere
          icon="alert-circle-outline"
          title={i18n.t('broken.title')}
          hint={i18n.t('broken.hint')}
        >
          <Button kind="secondary" label={i18n.t('retry')} onPress={() => this.retry()} />
        </NothingHere>
      </Frame>
    );
  }
}
