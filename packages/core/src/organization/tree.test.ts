import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  DEPARTMENT_DEPTH_LIMIT,
  departmentTree,
  nestingFault,
  pathTo,
  reportsTo,
  subtreeOf,
} from './tree';

const department = (id, parentId, memberCount = 0, sortOrder = 0) => ({
  id,
  name: id,
  parentId,
  memberCount,
  sortOrder,
  permissions: [],
});
const idsOf = (branches) => branches.map(({ id }) => id);

describe('the department tree', () => {
  const tree = departmentTree([
    department('berlin', 'europe', 4),
    department('finance', null, 2, 1),
    department('europe', 'sales', 0, 1),
    department('asia', 'sales', 3, 0),
    department('sales', null, 1, 0),
  ]);

  it('puts sub-departments under their parent, and counts their people into it', () => {
    expect(tree.map(({ id, headCount }) => [id, headCount])).toEqual([
      ['sales', 8],
      ['asia', 3],
      ['europe', 4],
      ['berlin', 4],
      ['finance', 2],
    ]);
  });

  it('gives the way down to a department, and all that is under one', () => {
    expect(idsOf(pathTo(tree, 'berlin'))).toEqual(['sales', 'europe', 'berlin']);
    expect(pathTo(tree, null)).toEqual([]);
    expect(idsOf(subtreeOf(tree, 'europe'))).toEqual(['europe', 'berlin']);
  });

  it('allows exactly the moves that lose no department and stay within the depth', () => {
    // Mostly long chains, so that the limit is met.
    const stepsUp = fc.array(fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 1, 2, 99), {
      minLength: 40,
      maxLength: 40,
    });
    const index = fc.nat(39);
    const depthOf = (branches) => Math.max(0, ...branches.map(({ path }) => path.length));
    const seen = new Set();

    fc.assert(
      fc.property(stepsUp, index, index, (steps, moved, target) => {
        const before = departmentTree(
          steps.map((step, at) => department(`${at}`, at < step ? null : `${at - step}`)),
        );
        fc.pre(depthOf(before) <= DEPARTMENT_DEPTH_LIMIT);
        const after = departmentTree(
          before.with(moved, { ...before[moved], parentId: before[target].id }),
        );
        const fault = nestingFault(before, before[moved].id, before[target]);

        seen.add(fault);
        expect(fault === 'under_itself').toBe(after.length < before.length);
        expect(fault === 'too_deep').toBe(depthOf(after) > DEPARTMENT_DEPTH_LIMIT);
      }),
      { seed: 8, numRuns: 200 },
    );
    expect(seen.size).toBe(3);
  });
});

it('has everyone report to the nearest head who is not themselves', () => {
  const tree = departmentTree([
    { ...department('sales', null), head: { id: 'sam' } },
    department('europe', 'sales'),
    { ...department('berlin', 'europe'), head: { id: 'bea' } },
  ]);
  const headOf = (id, departmentId) => reportsTo(tree, { id, departmentId })?.id;

  expect([headOf('mo', 'berlin'), headOf('bea', 'berlin')]).toEqual(['bea', 'sam']);
  expect([headOf('sam', 'sales'), headOf('mo', null)]).toEqual([undefined, undefined]);
  expect(headOf('sam', 'berlin')).toBeUndefined();
});
