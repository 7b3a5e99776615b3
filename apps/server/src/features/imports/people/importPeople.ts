import { fold } from '@office/core/common';
import type { PeopleImportQuery, PeopleImportReport } from '@office/core/imports';
import { STARTING_NAMES } from '@office/core/languages';

import type { MemberRequestContext } from '../../../http/context';
import { conflict } from '../../../http/refusal';
import { speakers } from '../../../languages';
import { canonicalAddress } from '../../auth';
import {
  invitePeople,
  listRoles,
  OBSTACLES,
  readDepartmentPaths,
  readObstacles,
  requirePermission,
  type Invitee,
} from '../../organization';
import { refuseFile } from '../file';
import type { ListedPerson, PeopleList } from './read';

/** Every member's device loads the whole tree. */
const NEW_DEPARTMENT_LIMIT = 5000;
/** They are checked in one transaction, during which the embedded database answers nobody else. */
export const EMBEDDED_INVITEE_LIMIT = 8000;

export async function importPeople(
  context: MemberRequestContext,
  list: PeopleList,
  query: PeopleImportQuery,
): Promise<PeopleImportReport> {
  requirePermission(context.caller, 'manage_org');
  const [obstacleTo, departments, { items: roles }] = await Promise.all([
    readObstacles(context),
    readDepartmentPaths(context),
    listRoles(context),
  ]);
  const rolesByName = new Map([
    // A starting role is also known by the names that it is shown under.
    ...roles
      .filter(({ name }) => STARTING_NAMES.includes(name))
      .flatMap((role) =>
        Object.values(speakers).map((say) => [fold(say(role.name)), role] as const),
      ),
    ...roles.map((role) => [fold(role.name), role] as const),
  ]);
  const firstLines = new Map<string, number>();
  const invitees: Invitee[] = [];
  let unchanged = 0;

  /** Gives why the row is left out, if it is. */
  function take({ line, department, ...person }: ListedPerson): string | undefined {
    const email = canonicalAddress(person.email);
    if (firstLines.has(email)) return `This address is on line ${firstLines.get(email)} too.`;
    const obstacle = obstacleTo(email);
    if (obstacle === 'removed' || obstacle === 'domain') return OBSTACLES[obstacle];
    if (obstacle) {
      unchanged += 1;
    } else {
      const role = rolesByName.get(fold(person.role));
      if (person.role && !role) {
        return `There is no role “${person.role}”. Add it under Roles & permissions, or leave the cell empty.`;
      }
      const departmentId = department.length > 0 ? departments.idOf(department) : null;
      if (departmentId === undefined) {
        return `Several departments are named “${department.join('/')}”. Write the whole path, as in Sales / North.`;
      }
      invitees.push({ ...person, email, role, departmentId });
    }
    firstLines.set(email, line);
    return undefined;
  }

  const problems = new Map(list.problems.map((problem) => [problem.line, problem]));
  for (const person of list.people) {
    const message = take(person);
    if (message) problems.set(person.line, { line: person.line, message, leftOut: true });
    if (departments.missing.length > NEW_DEPARTMENT_LIMIT) {
      refuseFile(
        'A file may add at most 5,000 departments. Check which column is read as the department.',
      );
    }
  }
  if (context.isEmbedded && invitees.length > EMBEDDED_INVITEE_LIMIT) {
    refuseFile(
      'On this server, a file may invite at most 8,000 people. Split it into smaller ones.',
    );
  }

  const administrators = invitees
    .filter(({ role }) => role?.permissions.includes('manage_org'))
    .map(({ email }) => email);

  const report = {
    added: invitees.length,
    unchanged,
    problems: [...problems.values()]
      .sort((one, other) => one.line - other.line)
      .map(({ line, ...problem }) => ({ where: `Line ${line}`, ...problem })),
    columns: list.columns,
    newDepartments: departments.missing.map((path) => path.join(' / ')),
    administrators,
    sendsMail: context.mailDelivery === 'mail',
  };
  if (query.preview) return report;

  if (administrators.length > (query.administrators ?? Infinity)) {
    throw conflict(
      'preview_outdated',
      'This would now make more administrators. Check the preview again.',
    );
  }
  await departments.createMissing();
  await invitePeople(context, invitees);
  return report;
}
