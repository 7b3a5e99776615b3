export const untouched = () => ({
  /** What the member has said about notifications: 'granted', 'denied' or 'undetermined'. */
  permission: 'granted',
  /** What they will say to the system's question, and how often it was shown. */
  answer: 'granted',
  questions: 0,
  channels: new Set(),
  pending: [],
  shown: [],
  lastTap: null,
  tasks: new Set(),
  idleCallbacks: [],
  locked: false,
  biometrics: true,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24hourClock: true,
  /** Android's date or time dialog, while it is open. */
  dialog: null,
  /** What the member will choose in the document picker: each file's content, by its name. */
  documents: {},
  /** The same for the photo picker and the camera. */
  photos: {},
  allowsCamera: true,
});

export const state = untouched();
