import { DAY, HOUR, shiftInstant } from '@office/core/common';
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

describe('Needs you', () => {
  const fromNow = (ms) => shiftInstant(new Date().toISOString(), ms);
  const tomorrow = () => ({ startAt: fromNow(DAY), endAt: fromNow(DAY + HOUR), timeZone: 'UTC' });

  let admin, gia;
  beforeEach(async () => {
    const company = await foundCompany();
    admin = company.admin;
    gia = await company.hire('Gia Guest');
  });

  it('clears the notice of an invitation that is answered in its row', async () => {
    await admin.post('/schedule', { title: 'Review', participantIds: [gia.id], ...tomorrow() });
    await openApp(gia, 'inbox');

    await press('Yes');

    await waitFor(async () => expect((await gia.get('/inbox/unread')).count).toBe(0));
  });

  it('shows a question that is added later, and feedback that is taken back', async () => {
    const { id } = await admin.post('/activities', { title: 'Ski day', ...tomorrow() });
    await gia.post(`/activities/${id}/signup`);
    await openApp(gia, 'inbox');
    await screen.findByText('Ski day');

    const questions = [{ text: 'Shoe size', kind: 'text', required: true }];
    await admin.patch(`/activities/${id}`, { questions });
    await screen.findByText('Questions to answer');

    await admin.patch(`/activities/${id}`, { startAt: fromNow(-DAY), endAt: fromNow(-HOUR) });
    await press('4 stars', 'radio');
    await waitFor(() => expect(screen.queryByText('Feedback to give')).toBeNull());
    await press('Undo');
    await screen.findByText('Feedback to give');
  });
});
