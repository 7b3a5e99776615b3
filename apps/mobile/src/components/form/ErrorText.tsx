import type { ReactElement } from 'react';

import { translateMessage } from '@/i18n';
import { Text } from '../basics/Text';

/** Why some input was refused, by its schema or by the server. Nothing without a message. */
export function ErrorText({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" color="overdueText">
      {translateMessage(message)}
    </Text>
  );
}
