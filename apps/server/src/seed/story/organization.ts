import {
  departmentsApi,
  invitationsApi,
  inviteApi,
  membersApi,
  membershipApi,
  rolesApi,
} from '@office/core/organization';

import { CAST, DEPARTMENTS, type DepartmentName, type Name } from '../cast';
import type { Stage } from '../stage';

const HEADS: Partial<Record<DepartmentName, Name>> = {
  Management: 'Ada',
  Product: 'Kavya',
  Engineering: 'Ben',
  Sales: 'Farid',
  Support: 'Ines',
  Finance: 'Grace',
};
const SECOND_NAMES: Partial<Record<Name, string>> = { Hiro: '田中 宏', Li: '李伟' };
const OFFICES = ['London', 'London', 'Manchester', 'Remote'];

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
      body: {
        title,
        secondName: SECOND_NAMES[name],
        office: OFFICES[index % OFFICES.length],
        workPhone: `+44 20 7946 0${100 + index}`,
      },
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
  for (const [department, head] of Object.entries(HEADS)) {
    const params = { id: ids[department as DepartmentName] };
    await as.Ada(departmentsApi.edit, { params, body: { headId: ids[head] } });
  }
  await as.Ada(membershipApi.edit, { body: { showsFirstSteps: false } });

  travelTo(-1);
  await as.Ada(inviteApi.create, {});
  for (const [email, title, department] of [
    ['otto.berg@acme.example', 'Engineer', 'Engineering'],
    ['priya.nair@acme.example', 'Account executive', 'Sales'],
  ] as const) {
    await as.Ada(invitationsApi.create, { body: { email, title, departmentId: ids[department] } });
  }
}
