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
  const { inView, lastNumber, jumpTo } = place;
  const [known, setKnown] = useState(lastNumber);
  if (inView && inView.last > known) setKnown(inView.last);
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
