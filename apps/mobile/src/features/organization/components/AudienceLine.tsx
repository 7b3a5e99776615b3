import type { Audience, LimitedAudience } from '@office/core/audiences';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fact } from '@/components';

import { useNamed } from '../hooks/audiences';

const MOST_NAMES = { card: 3, page: 20 };

interface AudienceLineProps<Shown = Audience> {
  audience: Shown;
  /** A card counts the people who are named, since a list must not look up each card's names. */
  on: 'card' | 'page';
}

function LimitedLine({ audience, on }: AudienceLineProps<LimitedAudience>): ReactElement {
  const { t } = useTranslation('organization');
  const counted = on === 'card' ? audience.memberIds.length : 0;
  const names = useNamed(counted ? { ...audience, memberIds: [] } : audience).map(
    ({ name }) => name,
  );
  const more = names.length - MOST_NAMES[on];
  const words = [
    ...names.slice(0, MOST_NAMES[on]),
    ...(more > 0 ? [t('picker.more', { count: more })] : []),
    ...(counted > 0 ? [t('people', { count: counted })] : []),
  ];
  const text =
    words.length > 0 ? t('audience.only', { names: words.join(', ') }) : t('audience.private');
  return <Fact icon="lock-closed-outline" text={text} />;
}

/** A lock, and who sees a thing. Nothing for what everyone sees. */
export function AudienceLine({ audience, on }: AudienceLineProps): ReactElement | null {
  return audience && <LimitedLine audience={audience} on={on} />;
}
