export { previewOf } from './components/EntryText';
export { SubjectReactions } from './components/Reactions';
export { ThreadScreen } from './components/ThreadScreen';
export { WritingField } from './components/WritingField';
export { useEditEntry, useSubjectReactions } from './hooks/entries';
export type { Stretch } from './hooks/place';
export { threadService } from './services/threads';
export { useSendReaction, useShownReactions } from './hooks/reactions';
