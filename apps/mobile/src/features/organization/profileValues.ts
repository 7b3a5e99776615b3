import type { Member, ProfileEdit } from '@office/core/organization';
import type { PictureUpload } from '@office/core/pictures';

export interface ProfileValues extends Required<Omit<ProfileEdit, 'version'>> {
  /** A newly chosen photo, or null to remove the stored one. */
  photo?: PictureUpload | null;
}

export function valuesOfProfile(member: Member): ProfileValues {
  const { displayName, title, workPhone, timeZone, workingHours } = member;
  return { displayName, title, workPhone: workPhone ?? '', timeZone, workingHours };
}
