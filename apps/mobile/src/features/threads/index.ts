export { plainTextOf } from './components/EntryText';
export { Thread } from './components/Thread';
export { WritingField } from './components/WritingField';
export { useEditEntry } from './hooks/entries';
export type { Stretch } from './hooks/place';
