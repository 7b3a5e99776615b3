import { NewScheduleItem, scheduleApi } from '@office/core/schedule';
import { act, renderHook } from '@testing-library/react-native';

import { RequestFailure } from '@/api/failure';
import { http } from '@/api/http';
import { serviceFor } from '@/api/service';
import { beginSession, useSession } from '@/api/session';
import { restoreUnsent, useUnsent } from '@/api/unsent';
import { foundCompany, standIn } from '@/testing/app';

import { useEditor } from './useEditor';

const schedule = serviceFor(scheduleApi);
const BLANK = {
  title: '',
  location: null,
  startAt: '2027-03-01T09:00:00.000Z',
  endAt: '2027-03-01T10:00:00.000Z',
  timeZone: 'UTC',
};
const valuesOf = ({ title, location }) => ({ ...BLANK, title, location });

let owner, loss;

beforeAll(async () => void ({ admin: owner } = await foundCompany()));
beforeEach(async () => {
  useSession.setState({ server: standIn.url });
  await beginSession(owner.token);
});

async function overBadNetwork(send) {
  const reply = loss !== 'request' && (await send());
  if (loss) throw new RequestFailure({});
  return reply;
}

function openEditor(stored?) {
  const saved = [];
  const { result, rerender, unmount } = renderHook(
    (latest) =>
      useEditor({
        schema: NewScheduleItem,
        initial: latest ? valuesOf(latest) : BLANK,
        stored: latest,
        valuesOf,
        create: (body) => overBadNetwork(() => schedule.create({ body })),
        edit: ({ id, ...body }) => overBadNetwork(() => schedule.edit({ params: { id }, body })),
        onDone: (item) => saved.push(item),
      }),
    { initialProps: stored },
  );
  const type = (values) =>
    act(() => Object.entries(values).forEach((entry) => result.current.setValue(...entry)));

  return {
    saved,
    type,
    form: () => result.current,
    refetch: async () => rerender(await storedNow(stored)),
    async save(values, { losing } = {}) {
      loss = losing;
      type(values);
      await act(() => result.current.submit());
    },
    async reload() {
      unmount();
      useUnsent.setState({}, true);
      await restoreUnsent();
      return openEditor(stored && (await storedNow(stored)));
    },
  };
}

const existing = () => owner.post('/schedule', { ...BLANK, title: 'Review' });
const storedNow = ({ id }) => owner.get(`/schedule/${id}`);
const editElsewhere = ({ id }, changes) => owner.patch(`/schedule/${id}`, changes);

describe.each(['request', 'answer'])('when the network loses the %s', (losing) => {
  it('makes one thing, as it was last typed, even across a reload', async () => {
    const editor = openEditor();
    await editor.save({ title: `Lost ${losing}`, location: 'Room 1' }, { losing });
    await (await editor.reload()).save({ location: 'Room 2' });

    const { items } = await owner.get(`/schedule/search?q=${losing}`);
    expect(items).toMatchObject([{ title: `Lost ${losing}`, location: 'Room 2' }]);
  });

  it('saves a changed edit with no conflict', async () => {
    const editor = openEditor(await existing());
    await editor.save({ title: ' Budget ' }, { losing });
    await editor.save({ title: 'Budget 20' }, { losing });
    await editor.save({ title: 'Budget 2027' });

    expect(editor.saved).toMatchObject([{ title: 'Budget 2027' }]);
  });

  it('undoes an edit that is taken back', async () => {
    const item = await existing();
    const editor = openEditor(item);
    await editor.save({ title: 'Budget' }, { losing });
    await editor.save({ title: 'Review' });

    expect(await storedNow(item)).toMatchObject({ title: 'Review' });
  });

  it('still tells of an edit that somebody made meanwhile', async () => {
    const item = await existing();
    const editor = openEditor(item);
    await editor.save({ title: 'Budget' }, { losing });
    await editElsewhere(item, { location: 'Their room' });
    await editor.save({ location: 'My room' });
    await editor.refetch();

    expect(editor.saved).toEqual([]);
    expect(editor.form().theirs).toMatchObject({ location: 'Their room' });
  });
});

it('brings unsent values back, and overwrites a later edit only once that has been shown', async () => {
  const item = await existing();
  const before = openEditor(item);
  before.type({ title: 'Mine' });
  await editElsewhere(item, { title: 'Theirs', location: 'Their room' });

  const editor = await before.reload();
  await editor.save({});
  expect(editor.saved).toEqual([]);
  expect([editor.form().getValues('title'), editor.form().theirs.title]).toEqual([
    'Mine',
    'Theirs',
  ]);

  await editor.save({});
  expect(editor.saved).toMatchObject([{ title: 'Mine', location: 'Their room' }]);
});

it('keeps what is typed while a save is under way', async () => {
  const editor = openEditor(await existing());
  editor.type({ title: 'Budget' });
  const interceptor = http.interceptors.response.use((reply) => {
    editor.form().setValue('title', 'Budget 2027');
    return reply;
  });
  await editor.save({});
  http.interceptors.response.eject(interceptor);

  expect(editor.saved).toMatchObject([{ title: 'Budget' }]);
  expect((await editor.reload()).form().getValues('title')).toBe('Budget 2027');
});

it('edits twice, and creates twice, from a form that stays open', async () => {
  const [editor, maker] = [openEditor(await existing()), openEditor()];
  for (const title of ['First', 'Second']) {
    await editor.save({ title });
    await maker.save({ title });
  }

  expect(editor.saved).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
  expect(new Set(maker.saved.map(({ id }) => id)).size).toBe(2);
  expect((await maker.reload()).form().getValues('title')).toBe('');
});

it('tells of an edit that was made while the answer to its create was lost', async () => {
  const editor = openEditor();
  await editor.save({ title: 'Offsite', location: 'Room 1' }, { losing: 'answer' });
  const [{ id }] = (await owner.get('/schedule/search?q=offsite')).items;
  await owner.patch(`/schedule/${id}`, { location: 'Roof' });

  await editor.save({ location: 'Room 2' });
  expect(editor.form().theirs).toMatchObject({ location: 'Roof' });
  expect(await owner.get(`/schedule/${id}`)).toMatchObject({ location: 'Roof' });

  await editor.save({ location: 'Room 2' });
  expect(await owner.get(`/schedule/${id}`)).toMatchObject({ location: 'Room 2' });
});
