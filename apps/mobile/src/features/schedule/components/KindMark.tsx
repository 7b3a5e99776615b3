import type { ReactElement } from 'react';

import { Icon } from '@/components/common';
import { tones } from '@/theme';

import { KIND_LOOKS, type EntryKind } from '../entries';

/** The icon that stands inside a text, before the title of an activity or a task. */
export function KindMark({ kind }: { kind: EntryKind }): ReactElement | null {
  const { tone, icon } = KIND_LOOKS[kind];
  if (!icon) return null;
  return (
    <>
      <Icon name={icon} color={tones[tone].text} size={12} />{' '}
    </>
  );
}
