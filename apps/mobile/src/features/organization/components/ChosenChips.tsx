import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components';

const SHOWN_AT_FIRST = 12;

interface ChosenChipsProps {
  chosen: { id: string; name: string }[];
  onRemove: (ids: string[]) => void;
}

/** What a picker holds, each with a cross. A long list is folded. */
export function ChosenChips({ chosen, onRemove }: ChosenChipsProps): ReactElement | null {
  const { t } = useTranslation('organization');
  const [unfolded, setUnfolded] = useState(false);
  if (chosen.length === 0) return null;

  const beyond = chosen.length - SHOWN_AT_FIRST;
  return (
    <Row wrap gap="tiny">
      {(unfolded ? chosen : chosen.slice(0, SHOWN_AT_FIRST)).map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          icon="close"
          aria-label={t('picker.remove', { name })}
          onPress={() => onRemove([id])}
        />
      ))}
      {beyond > 0 && (
        <>
          <Chip
            label={unfolded ? t('picker.fewer') : t('picker.more', { count: beyond })}
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setUnfolded(!unfolded)}
          />
          <Chip
            label={t('picker.removeAll')}
            icon="trash-outline"
            onPress={() => onRemove(chosen.map(({ id }) => id))}
          />
        </>
      )}
    </Row>
  );
}
