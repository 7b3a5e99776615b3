import { describe, expect, it } from 'vitest';

import { merge } from './merge';

function merged(base, mine, theirs, side = 'mine') {
  const conflicts = [];
  const choose = (conflict) => (conflicts.push(conflict), side);
  const value = merge('field', { base, mine, theirs }, { zone: 'Europe/Berlin', choose });
  return { value, conflicts };
}
const cleanly = (value) => ({ value, conflicts: [] });

it('takes the change of whoever made one', () => {
  expect(merged('a', 'a', 'b')).toEqual(cleanly('b'));
  expect(merged('a', null, 'a')).toEqual(cleanly(null));
});

it('leaves the space that I have just typed, which the server trims', () => {
  expect(merged('Dear', 'Dear all ', 'Dear all')).toEqual(cleanly('Dear all '));
  expect(merged('Dear ', 'Dear ', 'Dear')).toEqual(cleanly('Dear '));
});

it('asks about a value that both changed', () => {
  expect(merged('a', 'b', 'c', 'theirs')).toEqual({
    value: 'c',
    conflicts: [{ path: 'field', mine: 'b', theirs: 'c' }],
  });
});

it('joins sets by member, and brings back none that either removed', () => {
  expect(merged(['a', 'b', 'c'], ['a', 'b', 'd'], ['b', 'c', 'e'])).toEqual(
    cleanly(['b', 'e', 'd']),
  );
});

it('joins my hour with their date, over a clock change', () => {
  const [base, mine] = ['2027-03-20T14:00:00.000Z', '2027-03-20T15:00:00.000Z'];
  expect(merged(base, mine, '2027-04-03T13:00:00.000Z')).toEqual(
    cleanly('2027-04-03T14:00:00.000Z'),
  );
  expect(merged(base, mine, '2027-04-03T08:00:00.000Z').conflicts).toEqual([
    { path: 'field', mine, theirs: '2027-04-03T08:00:00.000Z' },
  ]);
});

describe('a list of things', () => {
  const [mat, shoes, towel] = ['Mat', 'Shoes', 'Towel'].map((id) => ({ id, title: id, days: 1 }));
  const renamed = { ...shoes, title: 'Boots' };

  it('is joined by id and field', () => {
    expect(merged([mat, shoes], [renamed], [mat, { ...shoes, days: 3 }, towel])).toEqual(
      cleanly([{ ...renamed, days: 3 }, towel]),
    );
  });

  it('names a conflict by its place in my list', () => {
    expect(merged([mat, shoes], [renamed], [mat, { ...shoes, title: 'Socks' }]).conflicts).toEqual([
      { path: 'field.0.title', mine: 'Boots', theirs: 'Socks' },
    ]);
  });

  it('asks about a thing that one changed and the other removed', () => {
    expect(merged([mat, shoes], [mat, renamed], [mat], 'theirs')).toEqual({
      value: [mat],
      conflicts: [{ path: 'field.1', mine: renamed, theirs: undefined }],
    });
    expect(merged([mat, shoes], [mat], [mat, renamed], 'theirs').value).toEqual([mat, renamed]);
  });
});

describe('an audience', () => {
  const audience = (departmentIds, memberIds = []) => ({ departmentIds, roleIds: [], memberIds });

  it('stays shut to whoever either shut out', () => {
    const both = ['sales', 'finance'];
    expect(merged(audience(both), audience(both, ['ada']), audience(['sales']))).toEqual(
      cleanly(audience(['sales'], ['ada'])),
    );
  });

  it.each([
    [audience(['sales', 'finance']), null, audience(['sales'])],
    [audience(['sales', 'finance']), audience(['sales']), null],
    [null, audience(['sales']), audience(['finance'])],
  ])('is never widened without a question', (base, mine, theirs) => {
    expect(merged(base, mine, theirs).conflicts).toEqual([{ path: 'field', mine, theirs }]);
  });
});
