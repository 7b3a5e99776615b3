import { TITLE_LIMIT } from '@office/core/common';
import { NAME_LIMIT, type Profile } from '@office/core/organization';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type CheckedForm } from '@/components/form';

interface ProfileFieldsProps<Values extends Profile> {
  form: CheckedForm<Values>;
  /** Lets the device fill in its owner's name and number. */
  isOwn?: boolean;
}

export function ProfileFields<Values extends Profile>({
  form,
  isOwn,
}: ProfileFieldsProps<Values>): ReactElement {
  const { t } = useTranslation('organization');
  const bind = (name: keyof Profile): { form: typeof form; name: Path<Values> } => ({
    form,
    name: name as Path<Values>,
  });
  return (
    <>
      <TextField
        {...bind('displayName')}
        label={t('profile.name')}
        limit={NAME_LIMIT}
        autoComplete={isOwn ? 'name' : 'off'}
      />
      <TextField
        {...bind('secondName')}
        label={t('profile.secondName')}
        hint={t('profile.secondNameHint')}
        limit={NAME_LIMIT}
      />
      <TextField {...bind('title')} label={t('profile.jobTitle')} limit={TITLE_LIMIT} />
      <TextField {...bind('office')} label={t('profile.office')} limit={TITLE_LIMIT} />
      <TextField
        {...bind('workPhone')}
        label={t('profile.phone')}
        inputMode="tel"
        autoComplete={isOwn ? 'tel' : 'off'}
      />
    </>
  );
}
