import { EVERYONE } from '@office/core/audiences';

import type { Subject } from '../subjects';
import { getMember } from './members';
import { activeColleague } from './policy';
import { members } from './tables';

export const memberSubject: Subject = {
  kind: 'member',
  table: members,
  title: () => members.displayName,
  visibleTo: activeColleague,
  get: getMember,
  audienceOf: () => EVERYONE,
};
