import { rolesApi } from '@office/core/organization';
import { useQuery } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { serviceFor } from '@/api/service';
import { beginSession, useSession } from '@/api/session';
import { useToast } from '@/components';
import { foundCompany, standIn } from '@/testing/app';

import { useQuickEdit } from './useQuickEdit';

const roles = serviceFor(rolesApi);

/** No live updates reach it, so it learns of a colleague's edit only by being refused. */
async function openRole() {
  const { admin } = await foundCompany();
  useSession.setState({ server: standIn.url });
  await beginSession(admin.token);
  const role = await admin.post('/roles', { name: 'Host', permissions: ['moderate'] });
  const storedNow = async () => (await roles.list()).items.find(({ id }) => id === role.id);
  const { result } = renderHook(() =>
    useQuickEdit({
      stored: useQuery({ queryKey: ['role'], queryFn: storedNow, initialData: role }, queryClient)
        .data,
      valuesOf: ({ name, permissions }) => ({ name, permissions }),
      edit: ({ id, ...body }) => roles.edit({ params: { id }, body }),
    }),
  );
  return { result, storedNow, editElsewhere: (body) => admin.patch(`/roles/${role.id}`, body) };
}

it('saves quick taps in turn, and does not grant again what a colleague took away', async () => {
  const { result, storedNow, editElsewhere } = await openRole();
  await editElsewhere({ permissions: [] });

  const { change } = result.current;
  const taps = [
    change({ permissions: ['create_board', 'moderate'] }),
    change({ permissions: ['publish_article', 'moderate'] }),
  ];

  expect(await Promise.all(taps)).toEqual([true, true]);
  const permissions = ['publish_article', 'create_board'];
  expect(await storedNow()).toMatchObject({ permissions });
  await waitFor(() => expect(result.current.values).toMatchObject({ permissions }));
});

it('does not overwrite a change that it has not shown', async () => {
  const { result, storedNow, editElsewhere } = await openRole();
  await editElsewhere({ name: 'Theirs' });

  expect(await result.current.change({ name: 'Mine' })).toBe(false);
  expect(await storedNow()).toMatchObject({ name: 'Theirs' });
  expect(useToast.getState().toast.message).toMatch(/^Someone else has just changed this/);
});
