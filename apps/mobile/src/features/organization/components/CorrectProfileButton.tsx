import { MemberEdit, type MemberDetail } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { FormDialog, useEditor } from '@/components/form';

import { useEditMember } from '../hooks/members';
import { profileOf } from '../profileValues';
import { ProfileFields } from './ProfileFields';

function CorrectionDialog({
  member,
  onClose,
}: {
  member: MemberDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('organization');
  const form = useEditor({
    schema: MemberEdit,
    initial: profileOf(member),
    stored: member,
    valuesOf: profileOf,
    edit: useEditMember(member.id).mutateAsync,
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('profile.correct')} onClose={onClose}>
      <ProfileFields form={form} />
    </FormDialog>
  );
}

/** For an administrator, on a colleague's profile. */
export function CorrectProfileButton({ member }: { member: MemberDetail }): ReactElement {
  const { t } = useTranslation('organization');
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="pencil" label={t('profile.correct')} onPress={() => setOpen(true)} />
      {open && <CorrectionDialog member={member} onClose={() => setOpen(false)} />}
    </>
  );
}
