import { fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';

import { RequestFailure } from '@/api/failure';
import { beginSession } from '@/api/session';
import { useUnsent } from '@/api/unsent';
import { fill, press } from '@/testing/app';

import { LineAdder } from './LineAdder';
import { useUnsentLines } from './useLineQueue';

/** Each line that is sent waits for the test to answer it. */
async function openBox(placeId) {
  await beginSession('token');
  const sent = [];
  const add = (line) => new Promise((accept, fail) => sent.push({ ...line, accept, fail }));
  render(<LineAdder {...{ placeId, add }} label="Add a task" fieldLabel="New task" limit={10} />);
  await press('Add a task');
  const nth = (index) => waitFor(() => sent[index] ?? Promise.reject(new Error('Not sent')));
  return { sent, nth };
}

async function enter(text) {
  await fill('New task', text);
  await screen.findByDisplayValue(text);
  fireEvent(screen.getByLabelText('New task'), 'submitEditing');
  await screen.findByDisplayValue('');
}

it('sends lines in turn, keeps them through a failure, and tries again under the same id', async () => {
  const { sent, nth } = await openBox('failing');
  for (const text of ['One', 'Two']) await enter(text);
  expect(sent).toHaveLength(1);

  sent[0].fail(new RequestFailure({}));
  await screen.findByText('Not added yet');
  expect(screen.getByText('Two')).toBeOnTheScreen();
  await press('Retry');
  (await nth(1)).accept();

  expect(await nth(2)).toMatchObject({ text: 'Two' });
  expect(sent[1]).toMatchObject({ id: sent[0].id, text: 'One' });
});

it('adds pasted lines each by itself, once none is too long', async () => {
  const { nth } = await openBox('pasted');
  await fill('New task', 'One\nMuch too long');
  await press('Add 2');
  await screen.findByText('Use at most 10 characters.');

  await enter('One\r\n\n Two ');
  (await nth(0)).accept();

  expect([await nth(0), await nth(1)]).toMatchObject([{ text: 'One' }, { text: 'Two' }]);
});

it('starts a new line although the phone’s box was typed into before it could be emptied', async () => {
  await openBox('fast');
  await enter('One');
  for (const shown of ['OneT', 'OneTw']) await fill('New task', shown);

  expect(await screen.findByDisplayValue('Tw')).toBeOnTheScreen();
});

it('opens a line that release 0.1.0 kept, and hands over the lines of a place that is gone', async () => {
  const kept = { values: { line: 'Kept' }, companion: { values: { line: '' }, unanswered: [] } };
  useUnsent.setState({ 'undefined:form:line:gone': JSON.stringify(kept) });
  await openBox('gone');
  await screen.findByDisplayValue('Kept');
  await press('Add');
  await screen.findByDisplayValue('');
  await fill('New task', 'Typed');

  expect(renderHook(() => useUnsentLines('gone')).result.current.texts).toEqual(['Kept', 'Typed']);
});
