import type { ThreadKind } from '@office/core/threads';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, Row } from '@/components';
import { space } from '@/theme';

import type { Place } from '../hooks/place';

/** An end that is more entries away than this gets a button. */
const FAR = 20;

interface JumpButtonsProps {
  place: Place;
  entryKind: ThreadKind['entryKind'];
}

/** Float over the list. What arrives below the reader is announced here, and moves nothing. */
export function JumpButtons({ place, entryKind }: JumpButtonsProps): ReactElement {
  const { t } = useTranslation('threads');
  const { inView, lastNumber, jump, jumpTo } = place;
  const [known, setKnown] = useState(lastNumber);
  // An entry that the list is on its way to, such as my own, is no news.
  const reached = Math.min(Math.max(inView?.last ?? 0, jump?.number ?? 0), lastNumber);
  if (reached > known) setKnown(reached);
  const count = lastNumber - known;
  const isAboveTheNew = count > 0 && inView !== undefined && inView.last < known;

  return (
    <Row aria-live="polite" style={styles.row}>
      {inView && inView.first > FAR && inView.last < known && (
        <Chip
          icon="arrow-up"
          label={t('toStart')}
          onPress={() => jumpTo({ number: 1, toStart: true })}
        />
      )}
      {(count > 0 || (inView && lastNumber - inView.last > FAR)) && (
        <Chip
          icon="arrow-down"
          label={count > 0 ? t(`${entryKind}.unseen`, { count }) : t('toLatest')}
          onPress={() => jumpTo({ number: isAboveTheNew ? known + 1 : lastNumber })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', bottom: space.tiny, alignSelf: 'center' },
});
