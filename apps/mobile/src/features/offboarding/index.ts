export { DeleteAccountRow, LeaveRow } from './components/DepartureRows';
export { InvitedElsewhere } from './components/InvitedElsewhere';
