import type { ReactElement } from 'react';

import { Icon } from '@/components';
import { tones } from '@/theme';

import { KIND_LOOKS, type EventKind } from '../calendarEvents';

/** The icon that stands inside a text, before the title of an activity or a task. */
export function KindMark({ kind }: { kind: EventKind }): ReactElement | null {
  const { tone, icon } = KIND_LOOKS[kind];
  if (!icon) return null;
  return (
    <>
      <Icon name={icon} color={tones[tone].text} size={12} />{' '}
    </>
  );
}
