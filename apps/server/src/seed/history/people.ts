import { fold } from '@office/core/common';
import { eq } from 'drizzle-orm';

import { onlyRow } from '../../db/sql';
import { accounts } from '../../features/auth';
import { foldedNames } from '../../features/organization/members';
import { recountRoles } from '../../features/organization/recountRoles';
import { departments, members, roles } from '../../features/organization/tables';
import { times, type Bulk } from './bulk';

const DEPARTMENT_SIZE = 20;
const SUB_DEPARTMENTS = 5;

export async function addPeople(
  { db, now, orgId, people, faker, insert }: Bulk,
  count: number,
): Promise<void> {
  const role = await db.select().from(roles).where(eq(roles.forJoiners, true)).then(onlyRow);
  const departmentIds = times(Math.ceil(count / DEPARTMENT_SIZE), () => faker.string.uuid());
  await insert(
    departments,
    departmentIds.map((id, index) => {
      const name = `${faker.commerce.department()} ${index + 1}`;
      const parentId = departmentIds[Math.floor(index / SUB_DEPARTMENTS) - 1] ?? null;
      return {
        id,
        orgId,
        parentId,
        name,
        searchText: fold(name),
        sortOrder: DEPARTMENT_SIZE + index,
      };
    }),
  );

  const users = times(count, (index) => ({
    id: faker.string.uuid(),
    email: `colleague${index}@acme.example`,
    createdAt: now,
  }));
  const joiners = users.map((user, index) => {
    const [displayName, title] = [faker.person.fullName(), faker.person.jobTitle()];
    return {
      id: faker.string.uuid(),
      orgId,
      userId: user.id,
      roleId: role.id,
      departmentId: departmentIds[Math.floor(index / DEPARTMENT_SIZE)] ?? null,
      displayName,
      title,
      ...foldedNames({ displayName, title }),
      timeZone: 'UTC',
      joinedAt: now,
    };
  });
  await insert(accounts, users);
  await insert(members, joiners);
  await recountRoles(db, orgId);
  people.push(...joiners);
}
