import { searchForm } from '@office/core/common';

import { rebuildOf, type Rebuild } from '../../db/rebuild';
import { invitationSearchText } from './invitePeople';
import { foldedNames } from './members';
import { departments, invitations, members } from './tables';

export const organizationRebuilds: Rebuild[] = [
  rebuildOf(departments, 2, ({ name }) => ({ searchText: searchForm(name) })),
  rebuildOf(members, 3, foldedNames),
  rebuildOf(invitations, 1, (row) => ({ searchText: invitationSearchText(row) })),
];
