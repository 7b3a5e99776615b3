import { DAY, HOUR, shiftDate, shiftInstant } from '@office/core/common';

import { expect, test, WIDE } from './support/fixtures';
import { button, expectAccessible, field, pressByKeyboard, tab, text } from './support/page';

const fromNow = (milliseconds) => shiftInstant(new Date().toISOString(), milliseconds);
const row = (page, name) => page.getByRole('button', { name });

/** An activity at noon in ten days. */
async function announce(organizer, fields = {}, participants = []) {
  const startAt = `${fromNow(10 * DAY).slice(0, 10)}T12:00:00Z`;
  const activity = await organizer.post('/activities', {
    title: 'Pottery class',
    place: 'Studio',
    startAt,
    endAt: shiftInstant(startAt, HOUR),
    ...fields,
  });
  const path = `/activities/${activity.id}`;
  for (const person of participants) await person.post(`${path}/signup`);
  return { ...activity, path };
}

async function hireThree(company) {
  const department = await company.department('Sales');
  return [
    await company.hire('Ann Archer', { department }),
    await company.hire('Bob Baker'),
    await company.hire('Cyd Clark'),
  ];
}

async function answer(page, label) {
  await button(page.getByRole('dialog'), label).click();
}

async function pickFromMenu(page, label) {
  await button(page, 'Activity actions').click();
  await answer(page, label);
}

test('check 6: a third member sees Full, waits, and gets the seat that is freed', async ({
  open,
  company,
}) => {
  const [ann, bob, cyd] = await hireThree(company);
  const { path } = await announce(company.admin, { capacity: 2 }, [ann]);
  const [holder, third] = await Promise.all([open(ann, path), open(cyd, path)]);
  await expect(button(third, 'Sign up')).toBeEnabled();

  await bob.post(`${path}/signup`);
  await expect(button(third, 'Full')).toBeDisabled();
  await expect(text(holder, '2 of 2 taken')).toBeVisible();
  await expect(button(holder, 'Full')).toBeHidden();

  await button(third, 'Join waiting list').click();
  await expect(text(third, 'You are number 1 on the waiting list.')).toBeVisible();
  await expectAccessible(third);
  await button(holder, 'Cancel sign-up').click();
  await answer(holder, 'Cancel sign-up');

  await expect(button(third, 'Cancel sign-up')).toBeVisible();
  await expect(button(holder, 'Full')).toBeDisabled();
});

test('check 7: signing up puts the activity and its task into the schedule, and cancelling removes both', async ({
  open,
  company,
}) => {
  const ann = await company.hire('Ann Archer');
  const { startAt, endAt } = await announce(company.admin, {
    templates: [{ title: 'Buy an apron', daysBefore: 3 }],
  });
  await ann.post('/schedule', { title: 'Dentist', startAt, endAt });
  const page = await open(ann, '/activities');
  await row(page, 'Pottery class').click();
  await expect(text(page, 'Buy an apron')).toBeVisible();
  await expect(text(page, 'This clashes with “Dentist” in your schedule.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Sign up').click();
  const dayOf = (instant) => open(ann, `/?date=${instant.slice(0, 10)}`);
  const [eventDay, taskDay] = await Promise.all(
    [startAt, shiftInstant(startAt, -3 * DAY)].map(dayOf),
  );
  await expect(text(eventDay, 'Pottery class')).toBeVisible();
  await expect(text(taskDay, 'Buy an apron')).toBeVisible();

  await button(page, 'Cancel sign-up').click();
  await answer(page, 'Cancel sign-up');
  await expect(text(eventDay, 'Pottery class')).toBeHidden();
  await expect(text(taskDay, 'No schedule items')).toBeVisible();
});

test('check 8: the feedback form appears at the end, and the average with the third response', async ({
  open,
  company,
}) => {
  const [ann, bob, cyd] = await hireThree(company);
  const { path } = await announce(company.admin, {}, [ann, bob, cyd]);
  const [participant, organizer] = await Promise.all([open(ann, path), open(company.admin, path)]);
  await expect(button(participant, 'Cancel sign-up')).toBeVisible();
  await expect(button(organizer, 'Sign up')).toBeVisible();

  await company.admin.patch(path, { startAt: fromNow(1000), endAt: fromNow(HOUR) });
  await expect(button(organizer, 'Closed')).toBeDisabled();
  await expect(text(participant, 'Happening now')).toBeVisible();
  await expect(text(participant, 'Your feedback')).toBeHidden();

  await company.admin.patch(path, { endAt: fromNow(1000) });
  await participant.getByRole('radio', { name: '4 stars' }).click();
  await button(participant, 'Send feedback').click();
  await bob.put(`${path}/feedback`, { score: 5 });
  await expect(text(organizer, '2 of 3 answered')).toBeVisible();
  await expect(organizer.getByText('Average')).toBeHidden();

  await cyd.put(`${path}/feedback`, { score: 4 });
  await expect(text(organizer, 'Average 4.3 · 3 of 3 answered')).toBeVisible();
});

test('an activity goes from its creation to the chart of its scores', async ({ open, company }) => {
  const [ann, bob, cyd] = await hireThree(company);
  const oda = await company.hire('Oda Organizer', { role: 'Organizer' });
  const [organizer, member] = await Promise.all([
    open(oda, '/activities', WIDE),
    open(ann, '/activities'),
  ]);
  await expect(text(member, 'No activities')).toBeVisible();
  await expect(button(member, 'Create activity')).toBeHidden();

  await test.step('the organizer announces it', async () => {
    await button(organizer, 'Create activity').click();
    await field(organizer, 'Title').fill('Summer hike');
    await field(organizer, 'Place').fill('North gate');
    await field(organizer, 'Capacity').fill('0');
    await button(organizer, 'Add a task').click();
    await field(organizer, 'Task 1').fill('Pack boots');
    await button(organizer, 'Save').click();
    await expect(organizer.getByRole('alert')).toContainText('Enter a whole number from 1');
    await expectAccessible(organizer);
    await field(organizer, 'Capacity').fill('3');
    await button(organizer, 'Save').click();
    await expect(text(organizer, '0 of 3 taken')).toBeVisible();
  });
  const path = new URL(organizer.url()).pathname;

  await test.step('a member signs up and prepares, by keyboard', async () => {
    await expect(row(member, 'Summer hike')).toContainText('3 seats left');
    await expectAccessible(member);
    await pressByKeyboard(row(member, 'Summer hike'));
    await pressByKeyboard(button(member, 'Sign up'));
    await pressByKeyboard(member.getByRole('checkbox', { name: 'Pack boots' }));
    await expect(text(member, '1 of 1 done')).toBeVisible();
  });

  await test.step('the organizer renames the task, and takes someone off', async () => {
    await button(organizer, 'Edit activity').click();
    await field(organizer, 'Task 1').fill('Pack boots and a hat');
    await button(organizer, 'Save').click();
    await expect(member.getByRole('checkbox', { name: 'Pack boots and a hat' })).toBeChecked();

    for (const person of [company.admin, bob, cyd]) await person.post(`${path}/waiting-list`);
    await row(organizer, 'Participants').click();
    await expect(row(organizer, /^Ann Archer/)).toContainText('Sales · 1 of 1 task done');
    await expect(tab(organizer, 'Waiting (1)')).toBeVisible();
    await expectAccessible(organizer);
    await button(organizer, 'Take Ada Admin off').click();
    await answer(organizer, 'Take off');
    await expect(row(organizer, /^Cyd Clark/)).toContainText('0 of 1 task done');
    await button(organizer, 'Back').click();
  });

  await test.step('the member is asked for feedback, and gives it by keyboard', async () => {
    await pressByKeyboard(button(member, 'Back'));
    await oda.patch(path, { startAt: fromNow(-HOUR), endAt: fromNow(1000) });
    await pressByKeyboard(row(member, 'How was “Summer hike”?'));
    await pressByKeyboard(member.getByRole('radio', { name: '1 star' }));
    await member.keyboard.press('ArrowRight');
    await member.keyboard.press('ArrowRight');
    await expect(member.getByRole('radio', { name: '3 stars', checked: true })).toBeFocused();
    await expectAccessible(member);
    await member.keyboard.press('Tab');
    await member.keyboard.type('Too steep');
    await pressByKeyboard(button(member, 'Send feedback'));
    await expect(button(member, 'Update feedback')).toBeVisible();
  });

  await test.step('the organizer reads it', async () => {
    await row(organizer, /^Feedback/).click();
    await expect(text(organizer, 'Too steep')).toBeVisible();
    await expect(text(organizer, 'Scores show once 3 people have answered.')).toBeVisible();
    for (const person of [bob, cyd]) await person.put(`${path}/feedback`, { score: 5 });
    await expect(text(organizer, '4.3')).toBeVisible();
    const chart = organizer.getByRole('img', { name: '5 stars: 2, 4 stars: 0, 3 stars: 1' });
    await expect(chart).toContainText('5 stars');
    await expectAccessible(organizer);
  });
});

test('an organizer closes, reopens, cancels and copies an activity', async ({ open, company }) => {
  const { path, startAt } = await announce(company.admin, {
    templates: [{ title: 'Buy an apron', daysBefore: 3 }],
  });
  const page = await open(company.admin, path);

  await pickFromMenu(page, 'Close sign-up');
  await expect(button(page, 'Closed')).toBeDisabled();
  await pickFromMenu(page, 'Reopen sign-up');
  await expect(button(page, 'Sign up')).toBeEnabled();

  await pickFromMenu(page, 'Cancel activity');
  await field(page, 'Reason').fill('The kiln broke.');
  await expectAccessible(page);
  await answer(page, 'Cancel activity');
  await expect(text(page, 'This activity was cancelled: The kiln broke.')).toBeVisible();

  await pickFromMenu(page, 'Copy to a new date');
  const date = shiftInstant(startAt, 30 * DAY).slice(0, 10);
  await page.getByRole('switch', { name: 'Close sign-up before the start' }).click();
  await field(page, 'Start date').clear();
  await field(page, 'Start date').fill(date);
  await expect(field(page, 'End date')).toHaveValue(date);
  await expect(field(page, 'Sign-up deadline date')).toHaveValue(shiftDate(date, -1));
  await button(page, 'Save').click();
  await expect(button(page, 'Sign up')).toBeEnabled();
  await expect(text(page, 'Buy an apron')).toBeVisible();
});
