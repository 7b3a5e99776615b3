import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { migrate, readMigrations } from '../../db/migrate';
import { blankForTest, rowsOf } from '../../testing/migrations';
import { START } from '../../testing/server';
import { upgrade } from '../../upgrade';
import { editItem } from './editItem';
import { itemsIn } from './listItems';
import { HALF_YEAR } from './testing/calendar';

const [orgId, roleId, owner, gia, val, series, single] = Array.from({ length: 7 }, () =>
  randomUUID(),
);

const ROWS_OF_FIRST_RELEASE = `
  insert into organizations (id, name, created_at) values ('${orgId}', 'Acme', now());
  insert into roles (id, org_id, name, permissions) values ('${roleId}', '${orgId}', 'Member', '{}');
  insert into members (id, org_id, role_id, display_name, sort_name, search_text, time_zone, joined_at)
  select unnest('{${owner},${gia},${val}}'::uuid[]), '${orgId}', '${roleId}', 'A', 'a', 'a', 'UTC', now();
  insert into schedule_items (id, title, start_at, end_at, ends_by, repeat_rule, series_exceptions,
    series_id, series_date, owner_id, time_zone, wall_time, month_day, search_text)
  values
    ('${series}', 'Weekly', '2027-03-02 09:00Z', '2027-03-02 10:00Z', '9999-01-01', 'weekly', '{2027-03-09}',
     null, null, '${owner}', 'UTC', '09:00:00.000', 2, ''),
    ('${single}', 'Without Val', '2027-03-09 09:00Z', '2027-03-09 10:00Z', '2027-03-09 10:00Z', 'none', '{}',
     '${series}', '2027-03-09', '${owner}', 'UTC', '09:00:00.000', 9, '');
  insert into schedule_participants (item_id, member_id, answer, start_at, ends_by)
  select id, member_id::uuid, answer, start_at, ends_by
  from (values ('${series}', '${gia}', 'yes'), ('${series}', '${val}', 'yes'), ('${single}', '${gia}', 'maybe'))
    as share (item_id, member_id, answer)
  join schedule_items on id = item_id::uuid`;

it('keeps who is in a date that was edited alone in release 0.1.0, and what they said', async () => {
  const database = await blankForTest();
  await migrate(database, readMigrations().slice(0, 1));
  for (const statement of ROWS_OF_FIRST_RELEASE.split(';')) await rowsOf(database, statement);
  await upgrade(database);

  const as = (memberId) => ({ orgId, roleId, memberId, departmentId: null, permissions: [] });
  async function calendarOf(memberId) {
    const items = await database.connection((db) => itemsIn(db, as(memberId), HALF_YEAR));
    return items.map(({ title, answer }) => `${title}: ${answer}`);
  }
  expect(await calendarOf(gia)).toEqual(['Weekly: yes', 'Without Val: maybe']);
  expect(await calendarOf(val)).toEqual(['Weekly: yes']);

  await database.transaction((db) =>
    editItem({ db, now: START, caller: as(owner) }, series, { participantIds: [val] }),
  );
  expect([await calendarOf(gia), await calendarOf(val)]).toEqual([[], ['Weekly: yes']]);
});
