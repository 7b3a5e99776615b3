import type { Member, Profile, ProfileEdit } from '@office/core/organization';
import type { PictureUpload } from '@office/core/pictures';

export interface ProfileValues extends Required<Omit<ProfileEdit, 'version'>> {
  /** A newly chosen photo, or null to remove the stored one. */
  photo?: PictureUpload | null;
}

export function profileOf({ displayName, secondName, title, office, workPhone }: Member): Profile {
  return { displayName, secondName, title, office, workPhone: workPhone ?? '' };
}

export function valuesOfProfile(member: Member): ProfileValues {
  const { timeZone, workingHours } = member;
  return { ...profileOf(member), timeZone, workingHours };
}
