export { PasskeysSection } from './components/PasskeysSection';
export { useSignOut, useSignOutEverywhere } from './hooks/session';
export type { SentCode } from './services/sentCode';
