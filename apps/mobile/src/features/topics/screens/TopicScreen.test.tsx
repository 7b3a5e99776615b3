import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { queryClient } from '@/api/queryClient';
import { fill, foundCompany, openApp, press, standIn } from '@/testing/app';
import { topicsService } from '../services/topics';

it('starts a topic, whose links open outside the app', async () => {
  const { admin } = await foundCompany();
  await openApp(admin, 'more');

  await press('Topics');
  await press('New topic');
  await fill('Title', 'Team lunch');
  await fill('First post', 'See https://menu.example/today');
  await press('Start topic');
  await press('https://menu.example/today', 'link');

  expect(openURL).toHaveBeenCalledWith('https://menu.example/today');
});

it('completes a mention at the caret, and keeps the reply until it is stored', async () => {
  const { admin, hire } = await foundCompany();
  const gia = await hire('Gia Guest');
  const { id } = await gia.post('/topics', { title: 'Team lunch', text: 'Where to?' });
  await openApp(admin, `topics/${id}`);
  await press('Reply to Gia Guest');
  const box = () => screen.getByLabelText('Write a reply');

  // A phone may report the caret before the text.
  fireEvent(box(), 'selectionChange', { nativeEvent: { selection: { start: 7, end: 7 } } });
  await screen.findByText('Replying to Gia Guest');
  await fill('Write a reply', 'Ask @gi to book');
  await press('Mention Gia Guest');
  await waitFor(() => expect(box()).toHaveDisplayValue('Ask @Gia Guest to book'));

  await standIn.switchTo(admin, 409);
  await press('Send');
  await screen.findByText('Someone else changed this while you were editing.');
  expect(box()).toHaveDisplayValue('Ask @Gia Guest to book');

  await standIn.switchTo(admin, null);
  await press('Send');
  await waitFor(() => expect(box()).toHaveDisplayValue(''));
  expect((await gia.get(`/topics/${id}/posts?from=2`)).items).toMatchObject([
    { text: `Ask <@${gia.id}> to book`, quotedId: id },
  ]);
});

it('shows a reaction before its reply, so that a second tap takes it back', async () => {
  const { admin, hire } = await foundCompany();
  const gia = await hire('Gia Guest');
  const { id } = await gia.post('/topics', { title: 'Team lunch', text: 'Where to?' });
  await gia.put(`/posts/${id}/reactions`, { reaction: 'like' });
  await openApp(admin, `topics/${id}`);
  await screen.findByText('👍 1');

  await standIn.switchTo(admin, 'timeout');
  await press(/^Like/, 'checkbox');
  await screen.findByText('👍 2');
  await press(/^Like/, 'checkbox');

  await screen.findByText('👍 1');
  expect(screen.queryByText(/can’t be reached/)).toBeNull();
});

it('suggests a colleague by any of their names, and nobody by their title', async () => {
  const { admin, hire } = await foundCompany();
  const [wei, ann] = [await hire('张伟'), await hire('Ann Archer')];
  await admin.patch(`/members/${wei.id}`, { secondName: 'Mark' });
  await admin.patch(`/members/${ann.id}`, { title: 'Marketing' });
  const { id } = await admin.post('/topics', { title: 'Team lunch', text: 'Where to?' });
  await openApp(admin, `topics/${id}`);

  await fill('Write a reply', '@mark');

  await screen.findByLabelText('Mention 张伟');
  expect(screen.queryByLabelText('Mention Ann Archer')).toBeNull();
});

it('finds out that a post’s edit was stored, although its reply was lost', async () => {
  const { admin } = await foundCompany();
  const { id } = await admin.post('/topics', { title: 'Team lunch', text: 'Where to?' });
  await openApp(admin, `topics/${id}`);
  await press(/^Post by/);
  await press('Edit');
  const box = await screen.findByDisplayValue('Where to?');
  fireEvent.changeText(box, 'Where to, and when?');

  await standIn.switchTo(admin, 'lost');
  await press('Save');

  await waitFor(() => expect(screen.getByText('Saved.')).toBeVisible());
});

it('closes no other screen when a deletion is answered late', async () => {
  const { admin } = await foundCompany();
  const { id } = await admin.post('/topics', { title: 'Lunch', text: `Ask <@${admin.id}>` });
  await openApp(admin, `topics/${id}`);
  const remove = jest.spyOn(topicsService, 'remove');
  remove.mockImplementationOnce(() => screen.findByText('Edit profile'));
  await press('Topic options');
  await press('Delete topic');
  await press('Delete');
  await waitFor(() => expect(remove).toHaveBeenCalled());

  await press('@Ada Admin', 'link');
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  await press('Edit profile');
  expect(await screen.findByDisplayValue('Ada Admin')).toBeVisible();
});
