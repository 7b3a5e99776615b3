import { HOUR, shiftInstant } from '@office/core/common';
import { screen } from '@testing-library/react-native';

import { endSession } from '@/api/session';
import { closeApp, fill, foundCompany, openApp, press, standIn } from '@/testing/app';

import { freshEmail, signIn } from '../../../../../server/src/testing/company';

async function inviteToBeta() {
  return (await foundCompany('Beta')).admin.post('/organization/invite-code');
}

async function expectToJoinBeta() {
  await fill('Your name', 'Jo Joiner');
  await press('Join organization');
  expect(await screen.findByText('Beta')).toBeVisible();
}

it('takes a whole link in the box for the code', async () => {
  const { link } = await inviteToBeta();
  await openApp(await signIn(standIn));

  expect((await screen.findByLabelText('Invite code')).props.maxLength).toBeGreaterThan(
    link.length,
  );
  await fill('Invite code', link);
  await expectToJoinBeta();
});

it('keeps a link through signing out, and signing in from an e-mail', async () => {
  const { inviteCode } = await inviteToBeta();
  await openApp(await signIn(standIn), `join?code=${inviteCode}`);
  await press('Sign out');
  await screen.findByLabelText('E-mail address');
  await closeApp();

  await openApp(await signIn(standIn));
  await screen.findByDisplayValue(inviteCode);
  await expectToJoinBeta();
});

it('tells a member of another organization why they can’t join, and lets them leave it', async () => {
  const { inviteCode } = await inviteToBeta();
  const member = await (await foundCompany()).hire('Jo Joiner');
  await openApp({ token: member.token }, `join?code=${inviteCode}`);

  expect(await screen.findByText(/already belongs to Acme Ops/)).toBeVisible();
  await press('Leave the organization');
  await press('Leave');

  await expectToJoinBeta();
});

it('invites one address, whose owner joins with one tap and finds what came with their place', async () => {
  const company = await foundCompany();
  const { admin } = company;
  const sales = await company.department('Sales', { headId: admin.id });
  const board = await admin.post('/boards', { name: 'Pipeline', kind: 'team' });
  await admin.put(`/boards/${board.id}/shares`, { departmentIds: [sales.id] });
  const startAt = shiftInstant(new Date().toISOString(), HOUR);
  const times = { startAt, endAt: shiftInstant(startAt, HOUR), repeatRule: 'daily' };
  await admin.post('/schedule', { title: 'Stand-up', ...times, departmentIds: [sales.id] });
  const policy = { title: 'Safety', body: 'Mind the step', mustRead: true };
  await admin.post('/articles', { ...policy, type: 'announcement', status: 'published' });
  const email = freshEmail();

  await openApp(admin, 'more');
  await screen.findByText('3 of 5 done');
  await press('Invite people');
  await press('Invite one person');
  await fill('E-mail address', email);
  await press(/^Department:/);
  await press(/Sales/, 'radio');
  await press('Invite');
  await screen.findByText('1 person has not joined yet');
  await screen.findByText('4 of 5 done', { includeHiddenElements: true });
  await closeApp();
  await endSession();

  await openApp(await signIn(standIn, email));
  await press('Join Acme Ops');

  for (const words of [
    'Welcome to Acme Ops',
    'Sales',
    'Ada Admin',
    'Safety',
    'Stand-up',
    'Pipeline',
  ]) {
    expect(await screen.findByText(words)).toBeVisible();
  }
});
