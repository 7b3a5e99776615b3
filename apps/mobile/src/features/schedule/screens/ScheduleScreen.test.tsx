import { DAY, shiftDate, shiftInstant } from '@office/core/common';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { http } from '@/api/http';
import { fill, foundCompany, openApp, press, standIn } from '@/testing/app';
import { layoutFaults } from '@/testing/layout';
import { phone } from '@/testing/phone';

const MONDAY = '?date=2091-03-05';
const weekly = {
  title: 'Stand-up',
  startAt: new Date(2091, 2, 5, 9).toISOString(),
  endAt: new Date(2091, 2, 5, 10).toISOString(),
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  repeatRule: 'weekly',
  repeatUntil: '2091-04-02',
};

async function pickDate(label, date) {
  await press(label);
  if (Platform.OS === 'android') {
    await waitFor(() => expect(phone.dialog).toBeTruthy());
    phone.dialog.shows = date.getTime();
    return act(async () => phone.dialog.confirm());
  }
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await press('Done');
}

it('saves an all-day item on the day chosen in the system’s picker, and shows that day', async () => {
  const { admin } = await foundCompany();
  await openApp(admin);

  await press('New item');
  await fill('Title', 'Trade fair');
  await press('All day', 'switch');
  await pickDate(/^First day:/, new Date(2091, 2, 7));
  await pickDate(/^Last day:/, new Date(2091, 2, 8));
  await press('Save');

  expect(await screen.findByText('Trade fair')).toBeVisible();
  expect((await admin.get('/schedule/search')).items).toMatchObject([
    { allDay: true, startAt: '2091-03-07T00:00:00.000Z', endAt: '2091-03-09T00:00:00.000Z' },
  ]);
});

it('sends a series’ time of day and number of times as they were entered', async () => {
  const { admin } = await foundCompany();
  const sent = jest.spyOn(http, 'request');
  await openApp(admin, `schedule/new${MONDAY}&time=09:00`);
  await fill('Title', 'Stand-up');
  await press(/^Repeat:/);
  await press(/Weekly/, 'radio');
  await fill('Number of times', '4');

  await press('Save');

  // The server's zone rules may differ from the device's, so an instant alone would not do.
  const data = expect.objectContaining({ localTime: '09:00', repeatCount: 4, repeatUntil: null });
  await screen.findByText('Stand-up');
  expect(sent).toHaveBeenCalledWith(expect.objectContaining({ url: '/schedule', data }));
  sent.mockRestore();
});

it('suggests a long link by a chip that fits, and enters all of it', async () => {
  const { admin } = await foundCompany();
  const location = `https://meet.test/${'x'.repeat(332)}`;
  await admin.post('/schedule', { ...weekly, location });
  await openApp(admin, 'schedule/new');

  expect(await screen.findByText(/meet\.test/)).toHaveTextContent(/^meet\.test\/x{1,30}…$/);
  expect(await layoutFaults()).toEqual([]);
  await press(/^Use the location/);

  expect(await screen.findByDisplayValue(location)).toBeOnTheScreen();
});

it('keeps the form filled when a save is refused', async () => {
  const { admin } = await foundCompany();
  await openApp(admin, 'schedule/new');
  await fill('Title', 'Budget review');

  await standIn.switchTo(admin, 403);
  await press('Save');

  expect(await screen.findByText('You don’t have permission to do this.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Budget review');
});

it('edits this and following from the time grid', async () => {
  const { admin } = await foundCompany();
  await admin.post('/schedule', weekly);
  await openApp(admin, MONDAY);

  await press(/ 19 March, 1 item/);
  await press('Day', 'tab');
  await press(/^Stand-up, /);
  await press('Edit item');
  await press('This and following');
  await fill('Title', 'Check-in');
  await press('Save');

  expect(await screen.findByRole('heading', { name: 'Check-in' })).toBeVisible();
  expect((await admin.get('/schedule/search')).items).toMatchObject([
    { title: 'Stand-up', repeatUntil: '2091-03-19' },
    { title: 'Check-in', repeatUntil: '2091-04-02' },
  ]);
});

it('lets a participant find a series, skip one occurrence and set their own reminder', async () => {
  const company = await foundCompany();
  const guest = await company.hire('Gia Guest');
  const { id } = await company.admin.post('/schedule', { ...weekly, participantIds: [guest.id] });
  await openApp(guest, 'schedule/search');

  await press(/Stand-up/);
  await press(/Skip this one/, 'switch');
  await screen.findByText('Skips this one');
  await press(/No reminder/);
  await press('5 minutes before', 'radio');
  await screen.findByRole('button', { name: /5 minutes before/ });

  expect(await company.admin.get(`/schedule/${id}`)).toMatchObject({
    reminderMinutes: null,
    participants: [{ skippedDates: ['2091-03-05'] }],
  });
});

it('warns a participant of a clash, until they decline', async () => {
  const company = await foundCompany();
  const guest = await company.hire('Gia Guest');
  const { id } = await company.admin.post('/schedule', { ...weekly, participantIds: [guest.id] });
  await guest.post('/schedule', { ...weekly, title: 'Dentist', repeatRule: 'none' });
  await openApp(guest, `schedule/${id}`);
  expect(await screen.findByText('This clashes with “Dentist” in your schedule.')).toBeVisible();

  await press('No', 'radio');

  await screen.findByRole('radio', { name: /No/, checked: true });
  expect(screen.queryByText(/^This clashes/)).toBeNull();
});

it('shows a participant no editor, even by its link', async () => {
  const company = await foundCompany();
  const guest = await company.hire('Gia Guest');
  const { id } = await company.admin.post('/schedule', { ...weekly, participantIds: [guest.id] });
  await openApp(guest, `schedule/${id}/edit`);

  expect(await screen.findByText('You can’t edit this item')).toBeVisible();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

it('says who is busy at a later repeat, and does not count the series against itself', async () => {
  const company = await foundCompany();
  const guest = await company.hire('Gia Guest');
  const { id } = await company.admin.post('/schedule', { ...weekly, participantIds: [guest.id] });
  await guest.post('/schedule', {
    title: 'Trade fair',
    startAt: new Date(2091, 2, 18).toISOString(),
    endAt: new Date(2091, 2, 24).toISOString(),
  });
  await openApp(company.admin, `schedule/${id}/edit`);

  expect(await screen.findByText('Busy on later dates: Gia Guest (19 Mar 2091)')).toBeVisible();

  await fill('Number of times', '2');
  // By their number, since each failed try would take seconds to print the elements.
  await waitFor(() => expect(screen.queryAllByText(/later date/).length).toBe(0));
});

it('declines and hands over what falls in an absence in spite of a lost reply, and undoes it', async () => {
  const { admin, hire } = await foundCompany();
  const mia = await hire('Mia Member');
  const day = (days) => shiftDate(new Date().toISOString().slice(0, 10), days);
  const meeting = {
    startAt: `${day(4)}T12:00:00Z`,
    endAt: `${day(4)}T12:30:00Z`,
    participantIds: [mia.id],
  };
  const review = await admin.post('/schedule', { ...meeting, title: 'Review' });
  const daily = await admin.post('/schedule', { ...meeting, title: 'Daily', repeatRule: 'daily' });
  await mia.patch(`/schedule/${review.id}/participation`, { answer: 'yes' });
  const board = await admin.post('/boards', { name: 'Fair', kind: 'team' });
  await admin.put(`/boards/${board.id}/shares`, { departmentIds: [], memberIds: [mia.id] });
  const task = await mia.post(`/boards/${board.id}/tasks`, {
    title: 'Print',
    assigneeId: mia.id,
    dueDate: day(4),
  });
  const { id } = await mia.post('/schedule', {
    title: 'Holiday',
    allDay: true,
    startAt: `${day(3)}T00:00:00Z`,
    endAt: `${day(7)}T00:00:00Z`,
    away: true,
    standInId: admin.id,
  });
  const stored = async () => ({
    answer: (await mia.get(`/schedule/${review.id}`)).answer,
    skips: (await mia.get(`/schedule/${daily.id}`)).skippedDates.length > 0,
    ownerId: (await mia.get(`/tasks/${task.id}`)).assigneeId,
  });
  await openApp(mia, `schedule/${id}/absence`);
  await screen.findByText('Print');

  await standIn.switchTo(mia, 'lost');
  await press('Decline 2 meetings · Hand over 1 task');
  await screen.findByText('Your colleagues are told');
  expect(await stored()).toEqual({ answer: 'no', skips: true, ownerId: admin.id });

  await press('Undo');
  await waitFor(async () =>
    expect(await stored()).toEqual({ answer: 'yes', skips: false, ownerId: mia.id }),
  );
});

it('says once that a room was taken meanwhile, and no longer at another time', async () => {
  const { admin } = await foundCompany();
  const room = await admin.post('/rooms', { name: 'Fjord' });
  await openApp(admin, 'schedule/new');
  await fill('Title', 'Vendor');
  await press(/Fjord/);
  const startAt = new Date().toISOString();
  await admin.post('/schedule', {
    title: 'Audit',
    startAt,
    endAt: shiftInstant(startAt, 2 * DAY),
    roomId: room.id,
  });

  await press('Save');
  await waitFor(() =>
    expect(screen.getByText(/^This room is taken on/)).not.toHaveTextContent(/-/),
  );
  await press('All day', 'switch');
  await waitFor(() => expect(screen.queryByText(/^This room is taken on/)).not.toBeOnTheScreen());
});

it('keeps showing a meeting’s notes once its last participant has gone', async () => {
  const { admin, hire } = await foundCompany();
  const gia = await hire('Gia Guest');
  const { id } = await admin.post('/schedule', { ...weekly, participantIds: [gia.id] });
  await admin.post(`/schedule/${id}/comments`, { text: 'Agreed: ship in May' });
  await admin.delete(`/members/${gia.id}`);

  await openApp(admin, `schedule/${id}`);

  expect(await screen.findByText('Agreed: ship in May')).toBeVisible();
});
