export { useSignOut } from './hooks/session';
