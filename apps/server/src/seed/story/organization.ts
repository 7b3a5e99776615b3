import {
  departmentsApi,
  inviteApi,
  membersApi,
  membershipApi,
  rolesApi,
} from '@office/core/organization';

import { CAST, DEPARTMENTS, type DepartmentName } from '../cast';
import type { Stage } from '../stage';

export async function stageOrganization({
  as,
  ids,
  names,
  timeZone,
  travelTo,
}: Stage): Promise<void> {
  travelTo(-120);
  await as.Ada(membershipApi.found, {
    body: { name: 'Acme Ops', displayName: `Ada ${CAST.Ada.surname}`, timeZone },
  });
  for (const [name, parent] of Object.entries(DEPARTMENTS)) {
    const { id } = await as.Ada(departmentsApi.create, {
      body: { name, parentId: parent && ids[parent] },
    });
    ids[name as DepartmentName] = id;
  }

  const { inviteCode } = await as.Ada(inviteApi.create, {});
  const { items: roles } = await as.Ada(rolesApi.list, {});
  for (const [index, name] of names.entries()) {
    const { surname, title, department, role } = CAST[name];
    await as[name](membershipApi.join, {
      body: { inviteCode, displayName: `${name} ${surname}`, timeZone },
    });
    // A range of numbers that is set aside for fiction.
    const { id } = await as[name](membersApi.editProfile, {
      body: { title, workPhone: `+44 20 7946 0${100 + index}` },
    });
    ids[name] = id;
    await as.Ada(membersApi.edit, {
      params: { id },
      body: {
        roleId: roles.find((known) => known.name === role)?.id,
        departmentId: department && ids[department],
      },
    });
  }
  travelTo(-1);
  await as.Ada(inviteApi.create, {});
}
