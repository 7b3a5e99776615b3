import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Segments } from '@/components/common';
import { EntryScreen } from '@/components/screen';
import { useSignOut } from '@/features/auth';
import type { ScreenProps } from '@/navigation/routes';

import { FoundingForm, InviteForm } from '../components/JoinForms';

const WAYS = ['join', 'create'] as const;

export function JoinScreen({ route }: ScreenProps<'Join'>): ReactElement {
  const { t } = useTranslation('organization');
  const [way, setWay] = useState<(typeof WAYS)[number]>('join');
  const signOut = useSignOut();
  return (
    <EntryScreen title={t('join.title')} lead={t('join.lead')}>
      <Segments
        options={WAYS.map((value) => ({ value, label: t(`join.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'join' ? <InviteForm code={route.params?.code} /> : <FoundingForm />}
      <Button kind="link" label={t('join.signOut')} onPress={() => signOut.mutate()} />
    </EntryScreen>
  );
}
