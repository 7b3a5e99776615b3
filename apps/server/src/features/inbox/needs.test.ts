import { HOUR, MINUTE } from '@office/core/common';
import { beforeEach, describe, expect, it } from 'vitest';

import { DEFAULT_MAIL_LIMITS } from '../../mail/mailer';
import { subjects } from '../../subjects';
import { foundCompany } from '../../testing/company';
import { mailForTests } from '../../testing/mail';
import { serveForTests } from '../../testing/server';
import { mailMornings } from './mailMornings';

const server = serveForTests({ mailLimits: { ...DEFAULT_MAIL_LIMITS, perMinute: 1000 } });

// The clock starts on Monday 1 March, at 08:00 UTC.
const hour = (day, from) => ({
  startAt: `2027-03-0${day}T${from}:00:00Z`,
  endAt: `2027-03-0${day}T${from}:59:00Z`,
});

let company, ada, gia;
beforeEach(async () => {
  company = await foundCompany(server);
  ada = company.admin;
  gia = await company.hire('Gia Guest', { timeZone: 'Europe/Berlin' });
});

const invite = (title, fields) =>
  ada.post('/schedule', { title, participantIds: [gia.id], ...fields });
const needs = async () =>
  (await gia.get('/inbox/needs')).items.map(({ need, title }) => `${need}: ${title}`);

describe('what needs me', () => {
  it('holds each kind of thing until it is dealt with, and again after Undo', async () => {
    const meeting = await invite('Review', hour(3, 10));
    const board = await gia.post('/boards', { name: 'Mine', kind: 'personal' });
    const addTask = (title, dueDate) =>
      gia.post(`/boards/${board.id}/tasks`, { title, dueDate, assigneeId: gia.id });
    const task = await addTask('Report', '2027-03-01');
    await addTask('Not yet', '2027-03-02');
    const course = await ada.post('/activities', {
      title: 'Course',
      ...hour(3, 14),
      templates: [
        { title: 'Read', daysBefore: 2 },
        { title: 'Pack', daysBefore: 1 },
      ],
      questions: [{ text: 'Level', kind: 'text' }],
    });
    const talk = await ada.post('/activities', { title: 'Talk', ...hour(1, 10) });
    for (const { id } of [course, talk]) {
      await ada.post(`/activities/${id}/participants`, { memberIds: [gia.id] });
    }
    const rules = await ada.post('/articles', {
      title: 'Rules',
      type: 'announcement',
      body: 'Be kind.',
      status: 'published',
      mustRead: true,
    });
    server.advance(4 * HOUR);
    const all = [
      'invitation: Review',
      'task: Report',
      'preparation: Read',
      'questions: Course',
      'confirmation: Rules',
      'feedback: Talk',
    ];
    expect(await needs()).toEqual(all);
    const first = await gia.get('/inbox/needs?limit=4');
    expect(first.count).toBe(6);
    expect((await gia.get(`/inbox/needs?cursor=${first.nextCursor}`)).items).toMatchObject([
      { body: 'Be kind.' },
      { title: 'Talk' },
    ]);

    await gia.patch(`/schedule/${meeting.id}/participation`, { answer: 'yes' });
    await gia.patch(`/tasks/${task.id}`, { columnId: board.columns[2].id });
    await gia.patch(`/schedule/${first.items[2].id}`, { done: true });
    await gia.put(`/activities/${course.id}/answers`, {});
    await gia.put(`/articles/${rules.id}/confirmation`, {});
    await gia.put(`/activities/${talk.id}/feedback`, { score: 2 });
    expect(await needs()).toEqual([]);

    await gia.patch(`/schedule/${meeting.id}/participation`, { answer: null });
    await gia.delete(`/articles/${rules.id}/confirmation`);
    await gia.delete(`/activities/${talk.id}/feedback`);
    expect(await needs()).toEqual([all[0], all[4], all[5]]);
    expect((await ada.get(`/activities/${talk.id}`)).rating.count).toBe(0);

    await gia.put(`/articles/${rules.id}/confirmation`, {});
    server.advance(MINUTE);
    expect((await gia.refusal('DELETE', `/articles/${rules.id}/confirmation`)).code).toBe(
      'too_late',
    );
  });

  it('asks once for a series or my department, and never for what is past, cancelled or for all', async () => {
    const sales = await company.department('Sales');
    await ada.patch(`/members/${gia.id}`, { departmentId: sales.id });
    const series = await invite('Weekly', { ...hour(2, 10), repeatRule: 'weekly' });
    await ada.patch(`/schedule/${series.id}?occurrence=2027-03-09&extent=one`, {
      title: 'Special',
    });
    await invite('Sales call', { ...hour(4, 10), participantIds: [], departmentIds: [sales.id] });
    await invite('Holiday', { ...hour(5, 10), participantIds: [], everyone: true });
    await invite('Over', hour(1, '06'));
    await ada.delete(`/schedule/${(await invite('Cancelled', hour(3, 10))).id}`);

    expect(await needs()).toEqual(['invitation: Weekly', 'invitation: Sales call']);
  });
});

describe('the morning e-mail', () => {
  const mail = mailForTests(server);

  /** Runs the job on two servers at once, and gives all that Gia has been sent so far. */
  async function mailsBy(now) {
    server.now = now;
    await Promise.all([1, 2].map(() => mailMornings(subjects)(server.services)));
    await mail.mailer().sendQueued();
    return mail.smtp.mails.filter(({ to }) => to === gia.email).map(({ text }) => text);
  }

  it('comes once, before the working day starts in my zone, with my meetings and needs', async () => {
    await invite('Review\nBcc: x', { ...hour(2, 10), location: 'Room 1' });
    const declined = await invite('Declined', hour(2, 12));
    await gia.patch(`/schedule/${declined.id}/participation`, { answer: 'no' });

    expect(await mailsBy('2027-03-02T05:59:00.000Z')).toEqual([]);
    await mailsBy('2027-03-02T06:00:00.000Z');
    const [text, ...others] = await mailsBy('2027-03-02T07:00:00.000Z');

    expect(others).toEqual([]);
    expect(text).toContain('11:00–11:59 Review Bcc: x (Room 1)\n');
    expect(text).toContain('Invitation to answer: Review');
    expect(text).not.toContain('Declined');
  });

  it('stays away on an empty day, a day away, a day off, and when it is switched off', async () => {
    await invite('Daily', { ...hour(3, 10), repeatRule: 'daily' }).then(({ id }) =>
      gia.patch(`/schedule/${id}/participation`, { answer: 'yes' }),
    );
    await gia.post('/schedule', {
      title: 'Leave',
      away: true,
      allDay: true,
      startAt: '2027-03-03T00:00:00Z',
      endAt: '2027-03-04T00:00:00Z',
    });
    for (const day of [2, 3, 6]) expect(await mailsBy(`2027-03-0${day}T07:00:00.000Z`)).toEqual([]);

    expect(await mailsBy('2027-03-08T07:00:00.000Z')).toHaveLength(1);
    await gia.patch('/settings', { morningEmails: false });
    expect(await mailsBy('2027-03-09T07:00:00.000Z')).toHaveLength(1);
  });
});

it('folds the notices about one subject into one item, which opening the subject clears', async () => {
  const ben = await company.hire('Ben Baker');
  const { id } = await gia.post('/topics', { title: 'Lunch', text: 'Where?' });
  const meeting = await invite('Review', hour(3, 10));
  for (const [person, text] of [
    [ada, 'Here'],
    [ada, `<@${gia.id}>`],
    [ben, 'There'],
    [ben, 'Or not'],
  ]) {
    server.advance(MINUTE);
    await person.post(`/topics/${id}/posts`, { text });
  }
  const groups = async (query = '') => (await gia.get(`/inbox/subjects?${query}`)).items;

  expect(await groups()).toMatchObject([
    {
      title: 'Lunch',
      unreadCount: 4,
      firstEntryNumber: 2,
      happenings: [
        { kind: 'topic_post', actor: { id: ben.id }, otherActorCount: 1 },
        { kind: 'mention', otherActorCount: 0 },
      ],
    },
    { title: 'Review', unreadCount: 1 },
  ]);
  expect(await groups('mentions=true')).toMatchObject([
    { title: 'Lunch', unreadCount: 1, firstEntryNumber: 3 },
  ]);

  await gia.put(`/inbox/subjects/${meeting.id}/read`);
  const left = await gia.put(`/inbox/subjects/${id}/read`, { keepEntries: true });
  expect(left).toEqual({ ...(await gia.get('/inbox/unread')), count: 4 });
  expect((await groups()).map(({ unreadCount }) => unreadCount)).toEqual([4, 0]);
});
