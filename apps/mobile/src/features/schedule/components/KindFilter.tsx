import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choice, FilterToggle, Icon, Sheet } from '@/components';
import { tones } from '@/theme';

import { EVENT_KINDS, KIND_LOOKS } from '../calendarEvents';
import { showKind, useCalendarChoices } from '../hooks/calendarState';

export function KindFilter(): ReactElement {
  const { t } = useTranslation('schedule');
  const [open, setOpen] = useState(false);
  const hidden = useCalendarChoices(({ hiddenKinds }) => hiddenKinds);
  const usuallyHidden = useCalendarChoices.getInitialState().hiddenKinds;
  const changed = EVENT_KINDS.filter(
    (kind) => hidden.includes(kind) !== usuallyHidden.includes(kind),
  );

  return (
    <>
      <FilterToggle count={changed.length} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('filter')} onClose={() => setOpen(false)}>
          <View>
            {EVENT_KINDS.map((kind) => {
              const { icon = 'ellipse', tone } = KIND_LOOKS[kind];
              return (
                <Choice
                  key={kind}
                  role="checkbox"
                  lead={<Icon name={icon} color={tones[tone].fill} size={18} />}
                  label={t(`kinds.${kind}`)}
                  checked={!hidden.includes(kind)}
                  onChange={(shown) => showKind(kind, shown)}
                />
              );
            })}
          </View>
        </Sheet>
      )}
    </>
  );
}
