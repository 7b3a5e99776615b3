import { TITLE_LIMIT } from '@office/core/common';
import { NAME_LIMIT, ProfileEdit, type Member } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Row } from '@/components';
import { choosePicture, FormScreen, TextField, useEditor, ZoneField } from '@/components/form';
import { useGoBack } from '@/navigation/useGoBack';

import { useMembership } from '../components/MembershipProvider';
import { WorkingHoursFields } from '../components/WorkingTime';
import { useEditProfile, useSetPhoto } from '../hooks/members';

const PHOTO_SHAPE = { side: 320, square: true };

function valuesOf({
  displayName,
  title,
  workPhone,
  timeZone,
  workingHours,
}: Member): Required<ProfileEdit> {
  return { displayName, title, workPhone: workPhone ?? '', timeZone, workingHours };
}

/** A photo is saved as soon as it is chosen, apart from the form. */
function PhotoControls({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('organization');
  const setPhoto = useSetPhoto();

  async function choose(): Promise<void> {
    const picture = await choosePicture(PHOTO_SHAPE);
    if (picture) setPhoto.mutate(picture);
  }

  return (
    <Row gap="medium">
      <Avatar person={member} size={80} />
      <Row wrap fill gap="medium">
        <Button
          compact
          writes
          kind="secondary"
          label={t(member.photoId ? 'profile.changePhoto' : 'profile.addPhoto')}
          busy={setPhoto.isPending}
          onPress={choose}
        />
        {member.photoId ? (
          <Button
            compact
            writes
            kind="quiet"
            label={t('profile.removePhoto')}
            onPress={() => setPhoto.mutate(null)}
          />
        ) : null}
      </Row>
    </Row>
  );
}

export function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const { member } = useMembership();
  const form = useEditor({
    schema: ProfileEdit,
    initial: valuesOf(member),
    stored: member,
    valuesOf,
    edit: useEditProfile().mutateAsync,
    onDone: useGoBack(),
  });

  return (
    <FormScreen form={form} title={t('profile.edit')}>
      <PhotoControls member={member} />
      <TextField
        form={form}
        name="displayName"
        label={t('name')}
        limit={NAME_LIMIT}
        autoComplete="name"
      />
      <TextField form={form} name="title" label={t('profile.jobTitle')} limit={TITLE_LIMIT} />
      <TextField
        form={form}
        name="workPhone"
        label={t('profile.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <ZoneField form={form} name="timeZone" label={t('profile.zone')} />
      <WorkingHoursFields form={form} />
    </FormScreen>
  );
}
