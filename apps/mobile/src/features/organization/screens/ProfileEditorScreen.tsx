import { ProfileEdit, type Member } from '@office/core/organization';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, Row } from '@/components';
import {
  choosePicture,
  FormScreen,
  useEditor,
  ZoneField,
  type CheckedForm,
} from '@/components/form';
import { useGoBack } from '@/navigation/useGoBack';
import { radius } from '@/theme';

import { useMembership } from '../components/MembershipProvider';
import { ProfileFields } from '../components/ProfileFields';
import { WorkingHoursFields } from '../components/WorkingTime';
import { useEditProfile, useSetPhoto } from '../hooks/members';
import { valuesOfProfile, type ProfileValues } from '../profileValues';

const PHOTO_SIZE = 80;
const PHOTO_SHAPE = { width: 320, square: true };

interface PhotoFieldProps {
  form: CheckedForm<ProfileValues>;
  member: Member;
}

function PhotoField({ form, member }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation('organization');
  const { field } = useController({ control: form.control, name: 'photo' });
  const chosen = field.value;
  const photoId = chosen === undefined ? member.photoId : null;
  const hasPhoto = Boolean(chosen ?? photoId);

  async function choose(): Promise<void> {
    const picture = await choosePicture(PHOTO_SHAPE);
    if (picture) field.onChange(picture);
  }

  return (
    <Row gap="medium">
      {chosen ? (
        <Image
          source={`data:image/jpeg;base64,${chosen.data}`}
          accessibilityLabel=""
          cachePolicy="none"
          style={styles.photo}
        />
      ) : (
        <Avatar person={{ ...member, photoId }} size={PHOTO_SIZE} />
      )}
      <Row wrap fill gap="medium">
        <Button
          compact
          kind="secondary"
          label={t(hasPhoto ? 'profile.changePhoto' : 'profile.addPhoto')}
          onPress={choose}
        />
        {hasPhoto && (
          <Button
            compact
            kind="quiet"
            label={t('profile.removePhoto')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </Row>
  );
}

export function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation('organization');
  const { member } = useMembership();
  const editProfile = useEditProfile();
  const setPhoto = useSetPhoto();
  const form = useEditor({
    schema: ProfileEdit,
    initial: valuesOfProfile(member),
    stored: member,
    valuesOf: valuesOfProfile,
    async edit({ photo, ...changes }) {
      const saved = await editProfile.mutateAsync(changes);
      return photo === undefined ? saved : setPhoto.mutateAsync(photo);
    },
    onDone: useGoBack(),
  });

  return (
    <FormScreen form={form} title={t('profile.edit')}>
      <PhotoField form={form} member={member} />
      <ProfileFields form={form} isOwn />
      <ZoneField form={form} name="timeZone" label={t('profile.zone')} />
      <WorkingHoursFields form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.round },
});
