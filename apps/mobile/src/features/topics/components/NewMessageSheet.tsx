import { toggled } from '@office/core/common';
import { CONVERSATION_LIMIT } from '@office/core/topics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showFailure } from '@/components';
import { ColleagueSheet, useMembership } from '@/features/organization';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Picks one colleague or a few, and opens the conversation with them. */
export function NewMessageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('topics');
  const navigation = useAppNavigation();
  const { member: me } = useMembership();
  const [ids, setIds] = useState<string[]>([]);

  function toggle(id: string): void {
    const chosen = toggled(ids, id).sort();
    if (chosen.length <= CONVERSATION_LIMIT) setIds(chosen);
    else showFailure(t('message.tooMany', { limit: CONVERSATION_LIMIT }));
  }

  function open(): void {
    onClose();
    navigation.navigate('Conversation', { with: ids.join(',') });
  }

  return (
    <ColleagueSheet
      multiple
      title={t('message.new')}
      without={[me.id]}
      chosenIds={ids}
      onChoose={({ id }) => toggle(id)}
      onClose={onClose}
      done={{ label: t('message.write'), disabled: ids.length === 0, onPress: open }}
    />
  );
}
