import { offboardingApi } from '@office/core/offboarding';
import {
  departmentsApi,
  invitationsApi,
  inviteApi,
  membersApi,
  membershipApi,
  rolesApi,
} from '@office/core/organization';

import { CAST, DEPARTMENTS, LEAVER, type DepartmentName, type Name } from '../cast';
import type { Stage } from '../stage';
import { portrait } from './files';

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
const PORTRAITS: Partial<Record<Name, Parameters<typeof portrait>>> = {
  Ben: ['#7FA6C9', '#F0C8A8', '#C9A25B'],
  Grace: ['#E3B65C', '#7A4B32', '#1F1A17'],
  Kavya: ['#8DB596', '#B97D55', '#2A211C'],
};

async function stageFounding({ as, ids, names, timeZone, travelTo }: Stage): Promise<void> {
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
}

async function stageProfiles({ as }: Stage): Promise<void> {
  for (const [name, colors] of Object.entries(PORTRAITS)) {
    await as[name as Name](membersApi.setPhoto, { body: await portrait(...colors) });
  }
  await as.Li(membersApi.editProfile, { body: { office: 'Shanghai', timeZone: 'Asia/Shanghai' } });
  await as.Ines(membersApi.editProfile, {
    body: {
      workingHours: {
        days: [1, 2, 3, 4, 5],
        start: '08:00',
        end: '16:30',
        otherHours: [{ day: 5, start: '08:00', end: '12:00' }],
      },
    },
  });
}

async function stagePermissions({ as, ids }: Stage): Promise<void> {
  const role = await as.Ada(rolesApi.create, {
    body: { name: 'Moderator', permissions: ['moderate'] },
  });
  await as.Ada(membersApi.assign, { body: { roleId: role.id, memberIds: [ids.Ines] } });
  await as.Ada(departmentsApi.edit, {
    params: { id: ids.Support },
    body: { permissions: ['publish_article'] },
  });
}

async function stageComingAndGoing({ as, ids, timeZone, travelTo }: Stage): Promise<void> {
  travelTo(-100);
  const { inviteCode } = await as.Ada(inviteApi.create, {});
  await as[LEAVER](membershipApi.join, {
    body: { inviteCode, displayName: `${LEAVER} Walker`, timeZone },
  });
  const { id } = await as[LEAVER](membersApi.editProfile, { body: { title: 'Intern' } });
  travelTo(-70);
  await as.Ada(offboardingApi.removeMember, { params: { id }, query: {} });

  travelTo(-1);
  await as.Ada(inviteApi.create, {});
  await as.Ada(invitationsApi.create, {
    body: { email: 'uma.patel@acme.example', title: 'Accountant', departmentId: ids.Finance },
  });
}

export async function stageOrganization(stage: Stage): Promise<void> {
  await stageFounding(stage);
  await stageProfiles(stage);
  await stagePermissions(stage);
  await stageComingAndGoing(stage);
}
