import {
  INVITE_CODE_LENGTH,
  JoinRequest,
  NAME_LIMIT,
  NewOrganization,
  tidyInviteCode,
} from '@office/core/organization';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeField, SubmitButton, TextField, useCheckedForm } from '@/components/form';
import { deviceZone } from '@/i18n/dates';

import { useFoundOrganization, useJoinOrganization } from '../hooks/membership';

export function FoundingForm(): ReactElement {
  const { t } = useTranslation('organization');
  const form = useCheckedForm({
    schema: NewOrganization,
    initial: { id: randomUUID(), name: '', displayName: '', timeZone: deviceZone },
    send: useFoundOrganization().mutateAsync,
  });
  return (
    <>
      <TextField form={form} name="name" label={t('join.organizationName')} limit={NAME_LIMIT} />
      <TextField
        form={form}
        name="displayName"
        label={t('join.yourName')}
        limit={NAME_LIMIT}
        autoComplete="name"
      />
      <SubmitButton form={form} label={t('join.createAction')} />
    </>
  );
}

export function InviteForm({ code = '' }: { code?: string }): ReactElement {
  const { t } = useTranslation('organization');
  const form = useCheckedForm({
    schema: JoinRequest,
    initial: { inviteCode: tidyInviteCode(code), displayName: '', timeZone: deviceZone },
    send: useJoinOrganization().mutateAsync,
  });
  return (
    <>
      <CodeField
        form={form}
        name="inviteCode"
        label={t('join.inviteCode')}
        length={INVITE_CODE_LENGTH}
      />
      <TextField
        form={form}
        name="displayName"
        label={t('join.yourName')}
        limit={NAME_LIMIT}
        autoComplete="name"
      />
      <SubmitButton form={form} label={t('join.joinAction')} />
    </>
  );
}
