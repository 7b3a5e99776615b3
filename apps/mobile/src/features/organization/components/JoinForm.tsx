import { tidyCode } from '@office/core/common';
import {
  INVITE_CODE_LENGTH,
  inviteCodeIn,
  JoinByCode,
  NAME_LIMIT,
  NewOrganization,
} from '@office/core/organization';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components';
import { CodeField, SubmitButton, TextField, useCheckedForm } from '@/components/form';
import { deviceZone } from '@/i18n/dates';

import { useFoundOrganization, useJoinOrganization } from '../hooks/membership';

const WAYS = ['join', 'create'] as const;

/** Joins an organization or creates one. What was typed outlasts a change of mind. */
export function JoinForm({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('organization');
  const [way, setWay] = useState<(typeof WAYS)[number]>('join');
  const join = useJoinOrganization();
  const found = useFoundOrganization();
  const form = useCheckedForm({
    schema: way === 'join' ? JoinByCode : NewOrganization,
    initial: { id: randomUUID(), name: '', inviteCode: tidyCode(code), displayName: '' },
    send: ({ id, name, inviteCode, displayName }) =>
      way === 'join'
        ? join.mutateAsync({ inviteCode, displayName, timeZone: deviceZone })
        : found.mutateAsync({ id, name, displayName, timeZone: deviceZone }),
  });

  return (
    <>
      <Segments
        options={WAYS.map((value) => ({ value, label: t(`join.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'join' ? (
        <CodeField
          form={form}
          name="inviteCode"
          label={t('join.inviteCode')}
          hint={code ? undefined : t('join.inviteHint')}
          length={INVITE_CODE_LENGTH}
          read={inviteCodeIn}
        />
      ) : (
        <TextField form={form} name="name" label={t('join.organizationName')} limit={NAME_LIMIT} />
      )}
      <TextField
        form={form}
        name="displayName"
        label={t('join.yourName')}
        limit={NAME_LIMIT}
        autoComplete="name"
        autoFocus={code !== ''}
      />
      <SubmitButton form={form} label={t(`join.${way}Action`)} />
    </>
  );
}
