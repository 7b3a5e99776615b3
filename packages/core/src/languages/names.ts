import { FORMER_MEMBER } from '../organization';
import type { Say } from './translator';

/** The roles and columns that things start with. They are stored in English. */
export const STARTING_NAMES: readonly string[] = [
  'Administrator',
  'Team lead',
  'Organizer',
  'Editor',
  'Member',
  'To do',
  'In progress',
  'Done',
];

/** For a name, or a title that the server made of names, as a conversation's is. */
export function translateFormerMembers(names: string, say: Say): string {
  return names
    .split(', ')
    .map((name) => (name === FORMER_MEMBER ? say(name) : name))
    .join(', ');
}
