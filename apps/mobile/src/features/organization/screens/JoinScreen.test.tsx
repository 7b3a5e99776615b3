import { screen } from '@testing-library/react-native';

import { closeApp, fill, foundCompany, openApp, press, standIn } from '@/testing/app';

import { signIn } from '../../../../../server/src/testing/company';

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
