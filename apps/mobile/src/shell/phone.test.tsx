import { shiftDate } from '@office/core/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { closeApp, fill, foundCompany, openApp, press } from '@/testing/app';
import { phone } from '@/testing/phone';

const measures = require('@shopify/flash-list/dist/recyclerview/utils/measureLayout');

const DATE = shiftDate(new Date().toISOString(), 5);
const REVIEW = {
  title: 'Review',
  description: 'Bring the figures',
  startAt: `${DATE}T09:00:00.000Z`,
  endAt: `${DATE}T10:00:00.000Z`,
  timeZone: 'UTC',
  reminderMinutes: 0,
};

const pendingTimes = () => phone.pending.map(({ trigger }) => new Date(trigger.date).toJSON());
const expectPendingAt = (time) =>
  waitFor(() => expect(pendingTimes()).toEqual([`${DATE}T${time}:00.000Z`]));

async function whileAway(change) {
  await act(async () => phone.leaveApp());
  await change();
  await act(async () => phone.returnToApp());
}

let admin, hire;

beforeEach(async () => {
  ({ admin, hire } = await foundCompany());
  phone.timeZone = 'UTC';
});

describe('a fresh install', () => {
  it('asks whether it may notify, and then sets its reminders', async () => {
    phone.permission = 'undetermined';
    await admin.post('/schedule', REVIEW);
    await openApp(admin);
    await expectPendingAt('09:00');
  });

  it('takes one refusal for an answer, and lets its banner be put away', async () => {
    Object.assign(phone, { permission: 'undetermined', answer: 'denied' });
    await admin.post('/schedule', REVIEW);
    await openApp(admin);
    await screen.findByText(/^Notifications are turned off/);

    await whileAway(() => admin.post('/schedule', { ...REVIEW, title: 'Another' }));

    await screen.findByText(/^Notifications are turned off/);
    expect(phone.questions).toBe(1);

    await press('Hide this banner');
    await whileAway(() => admin.post('/schedule', { ...REVIEW, title: 'A third' }));
    expect(screen.queryByText(/^Notifications are turned off/)).toBeNull();
  });
});

describe('after a journey', () => {
  const flyToTokyo = () => Object.assign(phone, { timeZone: 'Asia/Tokyo', uses24hourClock: false });

  it('the open screen and the reminders take the new zone and clock format', async () => {
    const { id } = await admin.post('/schedule', REVIEW);
    await openApp(admin, `schedule/${id}`);
    await screen.findByText(/9:00 – 10:00/);

    await whileAway(flyToTokyo);

    await screen.findByText(/6:00\spm – 7:00\spm/);
    await waitFor(() => expect(phone.pending[0].content.body).toMatch(/6:00\spm/));
  });

  it('the open tab stays, and a form keeps what was typed', async () => {
    await openApp(admin, 'activities');
    await press(/^(New|Create) activity/);
    await fill('Title', 'Sushi night');

    await whileAway(flyToTokyo);

    await screen.findByDisplayValue('Sushi night');
    await press('Back');
    await press('Discard');
    await screen.findByRole('tab', { name: 'Activities', selected: true });
  });

  it('a locked phone moves an all-day reminder to the new morning by itself', async () => {
    const days = { startAt: `${DATE}T00:00:00.000Z`, endAt: `${shiftDate(DATE, 1)}T00:00:00.000Z` };
    await admin.post('/schedule', { ...REVIEW, ...days, allDay: true });
    await openApp(admin);
    await expectPendingAt('09:00');
    await closeApp();

    flyToTokyo();
    phone.locked = true;
    await phone.runBackgroundTasks();

    await expectPendingAt('00:00');
  });
});

it('catches up after it was suspended, and then hears of changes again', async () => {
  const { id } = await admin.post('/schedule', REVIEW);
  await openApp(admin, `schedule/${id}`);
  await screen.findByText(REVIEW.description);

  await whileAway(() => admin.patch(`/schedule/${id}`, { title: 'Missed' }));
  await screen.findByText('Missed');

  await admin.patch(`/schedule/${id}`, { title: 'Heard' });
  await screen.findByText('Heard');
});

describe('a cold start', () => {
  it('follows its link, however slowly the phone names it', async () => {
    const { id } = await admin.post('/schedule', REVIEW);
    await openApp(admin, `schedule/${id}`, { linkDelay: 1000 });
    await screen.findByText(REVIEW.description);
  });

  it('opens a tapped reminder with nothing cached', async () => {
    await admin.post('/schedule', REVIEW);
    await openApp(admin);
    await expectPendingAt('09:00');
    await closeApp();
    await AsyncStorage.clear();

    phone.tap(phone.pending[0]);
    await openApp(admin);

    await screen.findByText(REVIEW.description);
  });
});

// FlashList first places an `initialScrollIndex` by a guess of 200 a row.
it('opens a long topic of tall posts at the linked one, and marks no further as read', async () => {
  const { id } = await admin.post('/topics', { title: 'Essays', text: 'Post 1' });
  for (let number = 2; number <= 40; number++) {
    await admin.post(`/topics/${id}/posts`, { text: `Post ${number}` });
  }
  const reader = await hire('Rea Reader');
  await reader.put(`/topics/${id}/read`, { number: 19 });
  const tall = jest
    .spyOn(measures, 'measureItemLayout')
    .mockReturnValue({ width: 390, height: 450 });
  ScrollView.prototype.scrollTo.mockImplementation(function (contentOffset) {
    setTimeout(() => this.props.onScroll({ nativeEvent: { contentOffset } }));
  });

  await openApp(reader, `topics/${id}?entry=20`);

  await screen.findByText('Post 20');
  await waitFor(async () => expect((await reader.get(`/topics/${id}`)).readNumber).toBe(20));
  tall.mockRestore();
  ScrollView.prototype.scrollTo.mockReset();
});
