import { NewScheduleItem, scheduleApi } from '@office/core/schedule';
import { onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { RequestFailure } from '@/api/failure';
import { http } from '@/api/http';
import { serviceFor } from '@/api/service';
import { beginSession, useSession } from '@/api/session';
import { restoreUnsent, useUnsent } from '@/api/unsent';
import { useQuestion, useToast } from '@/components';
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
  if (!loss) return reply;
  onlineManager.setOnline(false);
  throw new RequestFailure({});
}

function openEditor(stored?, blank = BLANK) {
  const saved = [];
  const { result, rerender, unmount } = renderHook(
    (latest) =>
      useEditor({
        schema: NewScheduleItem,
        initial: latest ? valuesOf(latest) : blank,
        stored: latest,
        valuesOf,
        create: (body) => overBadNetwork(() => schedule.create({ body })),
        find: (id) => schedule.get({ params: { id } }),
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
    conflicts: () => result.current.conflicts?.listFor(result.current.getValues()) ?? [],
    choose: (sides) => act(() => result.current.conflicts.resolve(sides)),
    refetch: async () => rerender(await storedNow(stored)),
    async save(values, { losing, answering } = {}) {
      loss = losing;
      type(values);
      const stop = useQuestion.subscribe(({ question }) => question?.settle(answering));
      await act(() => result.current.submit());
      stop();
    },
    async reload() {
      unmount();
      useUnsent.setState({}, true);
      await restoreUnsent();
      return openEditor(stored && (await storedNow(stored)), blank);
    },
  };
}

const existing = () => owner.post('/schedule', { ...BLANK, title: 'Review' });
const storedNow = ({ id }) => owner.get(`/schedule/${id}`);
const editElsewhere = ({ id }, changes) => owner.patch(`/schedule/${id}`, changes);
const named = async (word) => (await owner.get(`/schedule/search?q=${word}`)).items;
const reconnect = () => act(() => onlineManager.setOnline(true));
const toast = () => useToast.getState().toast?.message;

describe.each(['request', 'answer'])('when the network loses the %s', (losing) => {
  it('makes one thing, as it was last typed, even across a reload', async () => {
    const editor = openEditor();
    await editor.save({ title: `Lost ${losing}`, location: 'Room 1' }, { losing });
    await (await editor.reload()).save({ location: 'Room 2' }, { answering: 'change' });

    const { items } = await owner.get(`/schedule/search?q=${losing}`);
    expect(items).toMatchObject([{ title: `Lost ${losing}`, location: 'Room 2' }]);
  });

  it('saves a changed edit with no conflict', async () => {
    const editor = openEditor(await existing());
    await editor.save({ title: ' Budget ' }, { losing });
    await editor.save({ title: 'Budget 20' }, { losing });
    editor.type({ title: 'Budget 2027' });
    await editor.refetch();
    await editor.save({});

    expect(editor.saved).toMatchObject([{ title: 'Budget 2027' }]);
  });

  it('undoes an edit that is taken back', async () => {
    const item = await existing();
    const editor = openEditor(item);
    await editor.save({ title: 'Budget' }, { losing });
    editor.type({ title: 'Review' });
    await editor.refetch();
    await editor.save({});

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
    expect(editor.conflicts()).toEqual([
      { path: 'location', mine: 'My room', theirs: 'Their room' },
    ]);
  });
});

it('follows the server in the fields that are untouched', async () => {
  const item = await existing();
  const editor = openEditor(item);
  editor.type({ title: 'Mine' });
  for (const location of ['Roof', 'Cellar']) {
    await editElsewhere(item, { location });
    await editor.refetch();
    expect(editor.form().getValues()).toMatchObject({ title: 'Mine', location });
  }

  await editor.save({});
  expect(editor.saved).toMatchObject([{ title: 'Mine', location: 'Cellar' }]);
});

it.each([
  ['mine', 'Mine'],
  ['theirs', 'Theirs'],
])('saves a field that both changed only once %s is chosen', async (side, title) => {
  const item = await existing();
  const before = openEditor(item);
  before.type({ title: 'Mine' });
  await editElsewhere(item, { title: 'Theirs', location: 'Their room' });
  await before.refetch();
  await before.save({});

  const editor = await before.reload();
  await editor.save({});
  await editor.save({});
  expect(await storedNow(item)).toMatchObject({ title: 'Theirs' });
  expect(editor.conflicts()).toEqual([{ path: 'title', mine: 'Mine', theirs: 'Theirs' }]);

  editor.choose({ title: side });
  await editor.save({});
  expect(editor.saved).toMatchObject([{ title, location: 'Their room' }]);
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

it('edits twice from a form that stays open', async () => {
  const editor = openEditor(await existing());
  for (const title of ['First', 'Second']) await editor.save({ title });

  expect(editor.saved).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
});

it('opens the unsent values that release 0.1.0 kept, for a form with fewer fields', async () => {
  const item = await existing();
  const key = `[null,["timeZone","title"],["${item.id}",{}]]`;
  const values = { title: 'Review', timeZone: 'UTC' };
  const companion = { version: item.version, values, unanswered: [] };
  const kept = { values: { ...values, title: 'Unsent' }, companion };
  useUnsent.setState({ [`undefined:form:${key}`]: JSON.stringify(kept) });

  const editor = openEditor(await editElsewhere(item, { location: 'Roof' }));
  await editor.save({});
  expect(editor.saved).toMatchObject([{ title: 'Unsent', location: 'Roof' }]);
});

describe('when only the answer was lost', () => {
  const losing = 'answer';

  it('finishes a create by itself, and says so', async () => {
    const editor = openEditor();
    await editor.save({ title: 'Pilates' }, { losing });
    reconnect();

    await waitFor(() => expect(editor.saved).toMatchObject([{ title: 'Pilates' }]));
    expect(toast()).toBe('“Pilates” was saved');
    expect((await editor.reload()).form().getValues('title')).toBe('');
  });

  it('finishes an edit by itself', async () => {
    const editor = openEditor(await existing());
    await editor.save({ title: 'Budget' }, { losing });
    await editor.refetch();

    await waitFor(() => expect(editor.saved).toMatchObject([{ title: 'Budget' }]));
  });

  it('opens empty next time, with word of what was saved', async () => {
    const before = openEditor();
    await before.save({ title: 'Club yoga' }, { losing });
    const editor = await before.reload();
    reconnect();

    await waitFor(() => expect(editor.form().getValues('title')).toBe(''));
    expect(toast()).toBe('“Club yoga” was saved');
    await editor.save({ title: 'Club wine tasting' });
    expect(await named('club')).toHaveLength(2);
  });

  it('asks before text that was typed over the form changes the saved thing', async () => {
    const editor = openEditor();
    await editor.save({ title: 'Evening yoga' }, { losing });
    await editor.save({ title: 'Evening wine' });
    expect(await named('evening')).toMatchObject([{ title: 'Evening yoga' }]);

    await editor.save({}, { answering: 'add' });
    const titles = (await named('evening')).map(({ title }) => title);
    expect(titles.sort()).toEqual(['Evening wine', 'Evening yoga']);
  });

  it('makes one copy from a form in which nothing was changed', async () => {
    const before = openEditor(undefined, { ...BLANK, title: 'Duplicate' });
    await before.save({}, { losing });
    await (await before.reload()).save({});

    expect(await named('duplicate')).toHaveLength(1);
  });

  it('tells of a colleague’s edit to what the lost try made', async () => {
    const editor = openEditor();
    await editor.save({ title: 'Offsite', location: 'Room 1' }, { losing });
    const [item] = await named('offsite');
    await editElsewhere(item, { location: 'Roof' });

    await editor.save({ location: 'Room 2' }, { answering: 'change' });
    expect(editor.conflicts()).toEqual([{ path: 'location', mine: 'Room 2', theirs: 'Roof' }]);

    editor.choose({ location: 'mine' });
    await editor.save({});
    expect(await named('offsite')).toMatchObject([{ location: 'Room 2' }]);
  });
});
