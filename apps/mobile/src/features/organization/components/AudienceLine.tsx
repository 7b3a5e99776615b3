import type { Audience, LimitedAudience } from '@office/core/audiences';
import type { ReactElement } from 'react';

import { Fact } from '@/components';

import { useAudienceWords } from '../hooks/audiences';

const MOST_NAMES = { card: 3, page: 20 };

interface AudienceLineProps<Shown = Audience> {
  audience: Shown;
  /** A card counts the people who are named, since a list must not look up each card's names. */
  on: 'card' | 'page';
}

function LimitedLine({ audience, on }: AudienceLineProps<LimitedAudience>): ReactElement {
  const inWords = useAudienceWords(MOST_NAMES[on], on === 'page' ? audience.memberIds : undefined);
  return <Fact icon="lock-closed-outline" text={inWords(audience)} />;
}

/** A lock, and who sees a thing. Nothing for what everyone sees. */
export function AudienceLine({ audience, on }: AudienceLineProps): ReactElement | null {
  return audience && <LimitedLine audience={audience} on={on} />;
}
