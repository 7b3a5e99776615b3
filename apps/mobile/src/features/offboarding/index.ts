export { DeleteAccountRow } from './components/AccountDeletion';
