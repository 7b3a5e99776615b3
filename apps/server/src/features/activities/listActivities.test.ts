import { beforeAll, beforeEach, expect, it } from 'vitest';

import { officeForTests, refusalOf } from './testing/office';

const office = officeForTests();
const { server, announce } = office;

const during = (first, last = first) => ({
  startAt: `2027-03-${first}T09:00:00.500Z`,
  endAt: `2027-03-${last}T17:00:00Z`,
});

/** Every title of a list, fetched two at a time. */
async function titles(person, query, cursor = '') {
  const { items, nextCursor } = await person.get(`/activities?${query}&limit=2&cursor=${cursor}`);
  const rest = nextCursor ? await titles(person, query, nextCursor) : [];
  return [...items.map(({ title }) => title), ...rest];
}

beforeAll(async () => {
  const { ann, bob, organizer } = office;
  const quiz = await announce({ title: 'Quiz', ...during('02') }, [ann]);
  await announce({ title: 'Yoga', ...during('03') }, [ann]);
  await announce({ title: 'Tasting', ...during('04'), capacity: 1 }, [bob, ann]);
  const picnic = await announce({ title: 'Picnic', ...during('05') }, [ann]);
  await announce({ title: 'Fair', ...during('09', '25'), place: 'Übergabe hall' });
  await announce({ title: 'Hike', ...during('12'), capacity: 1 }, [bob, ann]);
  await announce({ title: 'Gala', ...during('20'), description: '下周年会安排' }, [ann]);
  await organizer.patch(picnic.path, { status: 'cancelled' });
  server.now = quiz.endAt;
  await ann.put(`${quiz.path}/feedback`, { score: 5 });
});
beforeEach(() => void (server.now = '2027-03-10T00:00:00.000Z'));

it.each([
  ['', ['Fair', 'Gala', 'Hike', 'Picnic', 'Tasting', 'Yoga', 'Quiz']],
  ['view=upcoming', ['Fair', 'Hike', 'Gala']],
  ['view=past', ['Picnic', 'Tasting', 'Yoga', 'Quiz']],
  ['view=mine', ['Hike', 'Gala', 'Picnic', 'Yoga', 'Quiz']],
  ['view=unrated', ['Yoga']],
  ['from=2027-03-12T00:00:00Z&to=2027-03-13T00:00:00Z', ['Fair', 'Hike']],
  ['q=ubergabe+FAIR', ['Fair']],
  ['view=mine&q=年会', ['Gala']],
  ['q=%25', []],
])('lists “%s”', async (query, expected) => {
  expect(await titles(office.ann, query)).toEqual(expected);
});

it('says where the caller stands', async () => {
  expect((await office.ann.get('/activities?view=upcoming')).items).toMatchObject([
    { standing: null, signupCount: 0 },
    { standing: 'waiting', waitingPlace: 1, signupCount: 1 },
    { standing: 'seated', waitingPlace: null },
  ]);
});

it('counts what I organize as mine, and shows another organization nothing', async () => {
  expect(await titles(office.organizer, 'view=mine')).toHaveLength(7);
  expect(await titles(office.outsider, '')).toEqual([]);
});

it.each(['view=soon', 'cursor=nonsense', 'from=yesterday'])('refuses “%s”', async (query) => {
  expect(await refusalOf(office.ann, 'GET', `/activities?${query}`)).toBe('400 invalid');
});
