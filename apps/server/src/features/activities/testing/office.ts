import { beforeAll } from 'vitest';

import { foundCompany } from '../../../testing/company';
import { serveForTests } from '../../../testing/server';

export const workshop = {
  title: 'Workshop',
  description: 'A day of making things.',
  place: 'Studio',
  startAt: '2027-03-10T09:00:00.000Z',
  endAt: '2027-03-10T11:00:00.000Z',
  timeZone: 'Europe/Berlin',
};

/** A company with an organizer, three members and a stranger to it, for one test file. */
export function officeForTests() {
  const server = serveForTests();
  const office = {
    server,

    /** Creates an activity and signs people up, in order. `path` is its address. */
    async announce(fields = {}, participants = []) {
      const activity = await office.organizer.post('/activities', { ...workshop, ...fields });
      const path = `/activities/${activity.id}`;
      for (const person of participants) await person.post(`${path}/waiting-list`);
      return { ...activity, path };
    },
  };

  beforeAll(async () => {
    const company = await foundCompany(server);
    Object.assign(office, company, {
      organizer: await company.hire('Oda Organizer', { role: 'Organizer' }),
      ann: await company.hire('Ann', { department: await company.department('Sales') }),
      bob: await company.hire('Bob'),
      cyd: await company.hire('Cyd'),
      outsider: (await foundCompany(server, 'Elsewhere')).admin,
    });
  });
  return office;
}

/** What an activity has put into a person's schedule, earliest first. */
export async function itemsOf(person, activity) {
  const { items } = await person.get('/schedule?from=2027-02-01T00:00:00Z&to=2027-06-01T00:00:00Z');
  return items
    .filter(({ sourceActivityId }) => sourceActivityId === activity.id)
    .sort((one, other) => one.startAt.localeCompare(other.startAt));
}

/** A refusal as `409 full`. */
export async function refusalOf(person, method, path, body?) {
  const { status, code } = await person.refusal(method, path, body);
  return `${status} ${code}`;
}
