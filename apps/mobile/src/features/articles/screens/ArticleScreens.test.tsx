import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openURL } from 'expo-linking';

import { endSession } from '@/api/session';
import { fill, foundCompany, openApp, press, standIn } from '@/testing/app';

import { pngOf } from '../../../../../server/src/testing/pictures';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** Has the phone's picker answer with a large photo. Gives what the app then edits it with. */
function offerPhoto() {
  const saveAsync = async () => ({ base64: pngOf(4, 3).toString('base64') });
  const editing = {
    crop: () => editing,
    resize: jest.fn(() => editing),
    renderAsync: async () => ({ width: 4000, height: 3000, saveAsync }),
  };
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photo.jpg', mimeType: 'image/jpeg' }],
  });
  ImageManipulator.manipulate.mockReturnValue(editing);
  return editing;
}

it('formats an announcement, opens its links and takes my confirmation', async () => {
  const company = await foundCompany();
  const editor = await company.hire('Eda Editor', { role: 'Editor' });
  await editor.post('/articles', {
    title: 'Fire drill',
    type: 'announcement',
    status: 'published',
    mustRead: true,
    body: '## Exits\n\n- See [the plan](https://a.test)\n\n| Floor |\n| - |\n| First |',
  });
  await openApp(company.admin, 'articles');

  await press(/1 announcement to confirm/);
  expect(await screen.findByRole('heading', { name: 'Exits' })).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
  await press('the plan', 'link');
  expect(openURL).toHaveBeenCalledWith('https://a.test');

  await press('I have read this');
  await press(/1 of 1 confirmed/);
  await press('See who');
  expect(await screen.findByText('All have confirmed')).toBeOnTheScreen();
});

it('counts every announcement that waits, though the list holds only a page of them', async () => {
  const { admin, hire } = await foundCompany();
  const reader = await hire('Rea Reader');
  const announcement = { type: 'announcement', status: 'published', mustRead: true, body: 'Read.' };
  for (let number = 1; number <= 31; number += 1) {
    await admin.post('/articles', { ...announcement, title: `Rule ${number}` });
  }

  await openApp(reader, 'articles');

  expect(await screen.findByText(/announcements to confirm/)).toHaveTextContent(/^31 /);
});

it('publishes a text with a shrunk photo, which the phone holds only in memory', async () => {
  const { admin } = await foundCompany();
  const editing = offerPhoto();
  const clearPictures = jest.spyOn(Image, 'clearMemoryCache');
  await openApp(admin, 'articles/new');

  await fill('Title', 'New office');
  await fill('Text', 'Come and see');
  fireEvent(screen.getByLabelText('Text'), 'selectionChange', {
    nativeEvent: { selection: { start: 9, end: 12 } },
  });
  await press('Bold');
  await press('Picture');
  await screen.findByDisplayValue(/^Come and \*\*see\*\*\s+!\[Picture\]/);
  expect(editing.resize).toHaveBeenCalledWith({ width: 1600, height: 1200 });

  await press('Publish');
  await screen.findByText('see');
  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    cachePolicy: 'memory',
    source: {
      uri: expect.stringContaining(`${standIn.url}/api/articles/`),
      headers: { Authorization: `Bearer ${admin.token}` },
    },
  });

  clearPictures.mockClear();
  await endSession();
  expect(clearPictures).toHaveBeenCalled();
});

it('deletes a tag once that is confirmed', async () => {
  const { admin } = await foundCompany();
  const article = { title: 'Pay', type: 'news', body: 'Soon.', status: 'published', tags: ['Old'] };
  await admin.post('/articles', article);
  await openApp(admin, 'articles/tags');

  await press('Tag “Old”');
  await press('Delete');
  await screen.findByText('Delete “Old”?');
  await press('Delete');

  expect(await screen.findByText('No tags found')).toBeOnTheScreen();
});

it('continues a list, though iOS reports the new caret before the new text', async () => {
  await openApp((await foundCompany()).admin, 'articles/new');
  await fill('Text', '- one\nThe end');
  const box = screen.getByLabelText('Text');
  const moveCaret = (end) =>
    fireEvent(box, 'selectionChange', { nativeEvent: { selection: { start: end, end } } });

  moveCaret(5);
  fireEvent(box, 'keyPress', { nativeEvent: { key: 'Enter' } });
  moveCaret(6);
  await fill('Text', '- one\n\nThe end');

  expect(await screen.findByDisplayValue('- one\n- \nThe end')).toBeOnTheScreen();
});
