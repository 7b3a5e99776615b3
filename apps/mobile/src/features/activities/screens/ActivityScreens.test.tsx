import { DAY, HOUR, shiftInstant } from '@office/core/common';
import { screen } from '@testing-library/react-native';

import { fill, foundCompany, openApp, press, standIn } from '@/testing/app';
import { layoutFaults } from '@/testing/layout';

function inDays(days) {
  const startAt = shiftInstant(new Date().toISOString(), days * DAY);
  return { startAt, endAt: shiftInstant(startAt, HOUR) };
}

/** An activity tomorrow, whose only seat Ann holds. */
async function fullActivity() {
  const { admin, hire } = await foundCompany();
  const ann = await hire('Ann Archer');
  const { id } = await admin.post('/activities', {
    ...inDays(1),
    title: 'Pottery class',
    capacity: 1,
    templates: [{ title: 'Buy an apron', daysBefore: 3 }],
  });
  await ann.post(`/activities/${id}/signup`);
  return { admin, ann, path: `activities/${id}` };
}

it('creates an activity from the list, and signs up for it', async () => {
  const { admin } = await foundCompany();
  await openApp(admin, 'activities');

  await press('Create activity');
  await fill('Title', 'Summer hike');
  await fill('Capacity', '12');
  await press('Save');
  await press('Sign up');

  expect(await screen.findByText('1 of 12 taken')).toBeVisible();
});

it('shows a task from before the sign-up as overdue, until it is ticked', async () => {
  const { ann, path } = await fullActivity();
  await openApp(ann, path);
  expect(await screen.findByText('Overdue')).toBeVisible();

  await press(/Buy an apron/, 'checkbox');

  expect(await screen.findByText('1 of 1 done')).toBeVisible();
  expect(screen.queryByText('Overdue')).toBeNull();
});

it('shows Full, and lets the organizer take someone off', async () => {
  const { admin, path } = await fullActivity();
  await openApp(admin, path);
  expect(await screen.findByRole('button', { name: 'Full' })).toBeDisabled();

  await press(/Participants/);
  await press('Take Ann Archer off');
  await press('Take off');

  expect(await screen.findByText('Nobody has signed up')).toBeOnTheScreen();
});

it('keeps feedback that was refused, and shows it to organizers once it is sent', async () => {
  const { admin, path } = await fullActivity();
  await admin.post(`/${path}/waiting-list`);
  await admin.patch(`/${path}`, { capacity: 2 });
  await admin.patch(`/${path}`, inDays(-1));
  await openApp(admin, path);
  await press('4 stars', 'radio');
  await fill('Comment (optional)', 'More clay');
  expect(screen.getByText(/may work out who wrote what, and with which score/)).toBeVisible();

  await standIn.switchTo(admin, 409);
  await press('Send feedback');
  await screen.findByText('Someone else changed this while you were editing.');
  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await standIn.switchTo(admin, null);
  await press('Send feedback');
  await press(/1 of 2 answered/);

  expect(await screen.findByText('More clay')).toBeVisible();
});

it.each(['new', 'edit', 'copy'])(
  'opens the %s form only for those who may use it',
  async (form) => {
    const { ann, path } = await fullActivity();
    await openApp(ann, form === 'new' ? 'activities/new' : `${path}/${form}`);

    expect(await screen.findByText('For organizers only')).toBeOnTheScreen();
  },
);

it('compares a title that a colleague changed too, and saves the one that is chosen', async () => {
  const { admin, path } = await fullActivity();
  await openApp(admin, `${path}/edit`);
  await fill('Title', 'Pottery for beginners');
  await admin.patch(`/${path}`, { title: 'Clay evening', capacity: 8 });

  await press('Compare');
  await screen.findByText('Clay evening');
  expect(await layoutFaults()).toEqual([]);
  await press('Your version', 'radio');
  await press('Keep what I chose');

  await screen.findByLabelText('Create activity');
  expect(await admin.get(`/${path}`)).toMatchObject({
    title: 'Pottery for beginners',
    capacity: 8,
  });
});

it('takes answers after a choice was renamed under the form, and after a lost reply', async () => {
  const { admin, hire } = await foundCompany();
  const ann = await hire('Ann Archer');
  const { id, questions } = await admin.post('/activities', {
    ...inDays(1),
    title: 'Outing',
    questions: [{ text: 'Lunch', kind: 'several', choices: ['Fish', 'Soup'], required: true }],
  });
  const [question] = questions;
  await openApp(ann, `activities/${id}`);
  await press('Sign up');
  await press('Fish', 'checkbox');

  await admin.patch(`/activities/${id}`, {
    questions: [{ ...question, choices: ['Trout', 'Soup'] }],
  });
  await press('Trout', 'checkbox');
  await standIn.switchTo(ann, 'lost');
  await press('Sign up');
  await screen.findByRole('button', { name: 'Save', disabled: false });
  await press('Soup', 'checkbox');
  await press('Save');

  expect(await screen.findByText(/Trout.*Soup/)).toBeVisible();
});

it('leads whoever is in charge to the participants, also without being an organizer', async () => {
  const { admin, path } = await fullActivity();
  const { member } = await admin.get('/me');
  await admin.patch(`/roles/${member.roleId}`, { permissions: ['manage_org'] });
  await openApp(admin, path);

  await press(/^Participants/);

  expect(await screen.findByText('Ann Archer')).toBeVisible();
});
