export { Bell } from './components/Bell';
export { NeedsLine } from './components/NeedsLine';
export { NoticeReader } from './components/NoticeReader';
export { useUnreadBadge } from './hooks/badge';
