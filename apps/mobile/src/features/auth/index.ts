export { PasskeysSection } from './components/PasskeysSection';
export { useSignOut, useSignOutEverywhere } from './hooks/session';
