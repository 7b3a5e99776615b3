export { copyLinkAction, useMeetingAction } from './actions';
export { MakeTaskSlot, useMakeTask, type MakeTaskProps } from './components/MakeTask';
export { NamedLink } from './components/NamedLink';
export { MadeFrom, MadeFromThis, SubjectRow } from './components/SubjectRows';
export {
  NEW_ORIGINS,
  useLinks,
  useMeetingProposal,
  useNewReaders,
  useOrigins,
} from './hooks/links';
export { describeKind, withShortLinks } from './wording';
