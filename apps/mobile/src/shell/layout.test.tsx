import { screen, waitFor } from '@testing-library/react-native';

import { NotLoaded } from '@/components';
import { i18n } from '@/i18n';
import { openApp, press, standIn } from '@/testing/app';
import { layoutFaults } from '@/testing/layout';
import { makeSamples, samplePath } from '@/testing/layout/samples';

import { signIn } from '../../../server/src/testing/company';
import { paths, tabs } from './paths';

const SCREENS = [...tabs.map((tab) => [tab.name, tab]), ...Object.entries(paths)];

let admin, ids;

beforeAll(async () => {
  ({ admin, ids } = await makeSamples());
});

it.each(SCREENS)('%s fits a phone', async (_name, { path }) => {
  await openApp(admin, samplePath(path, ids));
  await waitFor(() => {
    if (screen.UNSAFE_queryAllByType(NotLoaded).length > 0) {
      throw new Error(
        `“${path}” did not load: give it what it needs in testing/layout/samples.ts.`,
      );
    }
  });

  expect(await layoutFaults()).toEqual([]);
  expect(screen.queryByText(i18n.t('broken.title'))).toBeNull();
});

it('SignIn fits a phone', async () => {
  await openApp(null);
  expect(await layoutFaults()).toEqual([]);
});

it('Join fits a phone', async () => {
  await openApp(await signIn(standIn));
  expect(await layoutFaults()).toEqual([]);
});

it.each([
  ['A dialog with a form', 'boards', 'New board'],
  ['A tall sheet', 'schedule/new', /^Participants/],
])('%s fits a phone', async (_name, path, opener) => {
  await openApp(admin, path);
  await press(opener);
  await screen.findByRole('button', { name: 'Close' });
  expect(await layoutFaults()).toEqual([]);
});
