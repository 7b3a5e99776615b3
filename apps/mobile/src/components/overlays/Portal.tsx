import { useContextBridge } from 'its-fine';
import { Component, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { removeLayer, showLayer } from './layers';

class ErrorRelay extends Component<{ onError: (error: Error) => void; children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}

/**
 * Has `OverlayHost` draw its children, with the context and the error boundary of this place.
 * They are drawn one commit later, so an effect that needs their refs belongs among them.
 */
export function Portal({ id, children }: { id: string; children: ReactNode }): ReactNode {
  const ContextBridge = useContextBridge();
  const [error, setError] = useState<Error>();

  useLayoutEffect(() => {
    // The keyboard would go on typing into the field underneath.
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id]);

  const content = (
    <ErrorRelay key={id} onError={setError}>
      {/* oxlint-disable-next-line react/static-components -- the hook gives the same one each time */}
      <ContextBridge>{children}</ContextBridge>
    </ErrorRelay>
  );
  useLayoutEffect(() => showLayer(id, content));

  if (error) throw error;
  return null;
}
