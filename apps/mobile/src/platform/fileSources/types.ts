import type { LocalDocument } from '../documentPicker';

/** Somewhere on this device that files can be taken from. */
export interface FileSource {
  name: 'camera' | 'photos' | 'documents';
  /** None if the member cancels, and null if they have denied the app this source. */
  pick: () => Promise<LocalDocument[] | null>;
}
