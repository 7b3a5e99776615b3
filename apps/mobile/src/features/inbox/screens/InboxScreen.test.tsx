import { screen, waitFor } from '@testing-library/react-native';

import { foundCompany, openApp, press } from '@/testing/app';

it('opens a notice’s subject from the bell, and then counts it as read', async () => {
  const { admin, hire } = await foundCompany();
  const gia = await hire('Gia Guest');
  const { id } = await gia.post('/topics', { title: 'Team lunch', text: 'Where to?' });
  await admin.post(`/topics/${id}/posts`, { text: 'Noodles' });
  await openApp(gia);

  await press('Inbox, 1 unread');
  await press(/Ada Admin posted in a topic/);

  expect(await screen.findByText('Noodles')).toBeOnTheScreen();
  await press('Back');
  await press('Back');
  expect(await screen.findByLabelText('Inbox')).toBeOnTheScreen();
});

it('gets no notice of a kind that was switched off in Settings', async () => {
  const { admin, hire } = await foundCompany();
  const gia = await hire('Gia Guest');
  await openApp(gia, 'settings');

  await press('I am mentioned', 'switch');
  await waitFor(async () => expect((await gia.get('/settings')).notices.mention).toBe(false));
  await admin.post('/topics', { title: 'Team lunch', text: `<@${gia.id}>` });

  expect((await gia.get('/inbox')).items).toEqual([]);
});
