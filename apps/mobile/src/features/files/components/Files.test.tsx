import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import sharp from 'sharp';

import { http } from '@/api/http';
import { fill, foundCompany, openApp, press, standIn } from '@/testing/app';
import { layoutFaults } from '@/testing/layout';
import { phone } from '@/testing/phone';

import { filesPath, PDF } from '../../../../../server/src/testing/files';
import { photoOf, pngOf } from '../../../../../server/src/testing/pictures';

const namesOf = (files) => files.map(({ name }) => name).sort();

async function choose(documents, button = 'Attach files') {
  phone.documents = documents;
  await press(button);
  await press('Choose files');
}

/** Gives the function that lists its files. */
async function openTask() {
  const { admin } = await foundCompany();
  const board = await admin.post('/boards', { name: 'Plan', kind: 'team' });
  const { id } = await admin.post(`/boards/${board.id}/tasks`, { title: 'Sign' });
  await openApp(admin, `tasks/${id}`);
  return async () => (await admin.get(filesPath({ kind: 'task', id }))).items;
}

it('attaches files to a task, opens them, and removes one', async () => {
  const stored = await openTask();

  await choose({ 'Contract.pdf': PDF, 'Site.png': pngOf(40, 30) });
  await press('Contract.pdf');
  expect(screen.getAllByText(/^1 KB · Ada Admin · /)).not.toHaveLength(0);
  await waitFor(() =>
    expect(openBrowserAsync).toHaveBeenCalledWith(
      expect.stringMatching(`^${standIn.url}/api/files/.+/link\\?key=`),
    ),
  );
  await screen.findByText(/attached “Contract\.pdf”/);
  expect(await layoutFaults()).toEqual([]);

  await press('Site.png');
  await screen.findByRole('heading', { name: 'Site.png' });
  expect(await layoutFaults()).toEqual([]);
  await press('Remove Site.png');
  await press('Remove');
  await screen.findByText(/removed the file “Site\.png”/);
  expect(namesOf(await stored())).toEqual(['Contract.pdf']);
});

it('sends photos shrunk, upright and without the place where they were taken', async () => {
  const stored = await openTask();
  async function send(source, photos) {
    phone.photos = photos;
    await press('Attach files');
    await press(source);
  }

  phone.allowsCamera = false;
  await send('Take a photo', {});
  await screen.findByText(/^Allow the camera/);
  phone.allowsCamera = true;
  await send('Take a photo', { shot: await photoOf(3300, 2200) });
  await screen.findByRole('button', { name: 'Photo.jpeg' });
  await send('Choose photos', { 'Door.JPG': await photoOf(40, 30), 'Plan.png': pngOf(40, 30) });
  for (const name of ['Door.jpeg', 'Plan.png']) await screen.findByRole('button', { name });

  const arrived = {};
  for (const { id, name } of await stored()) {
    const { data } = await http.get(`/files/${id}/content`, { responseType: 'arraybuffer' });
    const { format, width, height, exif } = await sharp(data).metadata();
    arrived[name] = { format, width, height, exif };
  }
  expect(arrived).toEqual({
    'Photo.jpeg': { format: 'jpeg', width: 2000, height: 3000, exif: undefined },
    'Door.jpeg': { format: 'jpeg', width: 30, height: 40, exif: undefined },
    'Plan.png': { format: 'png', width: 40, height: 30, exif: undefined },
  });
});

it('takes files for a topic that is not saved yet, with Retry and Cancel, and for a reply', async () => {
  const { admin } = await foundCompany();
  await openApp(admin, 'more');
  await press('Topics');
  await press('New topic');
  await fill('Title', 'Lease');
  await fill('First post', 'Please read');

  await standIn.switchTo(admin, 403);
  await choose({ 'Lease.pdf': PDF, 'Wrong.pdf': PDF });
  await screen.findByRole('button', { name: 'Retry Wrong.pdf' });
  await standIn.switchTo(admin, null);
  await press('Cancel Wrong.pdf');
  await press('Retry Lease.pdf');
  await press('Start topic');
  await screen.findByRole('button', { name: 'Remove Lease.pdf' });

  await choose({ 'Notes.txt': Buffer.from('Agreed') }, 'Add a file to what I write');
  await screen.findByText('Notes.txt');
  expect(await layoutFaults()).toEqual([]);
  await press('Send');
  await screen.findByRole('button', { name: 'Remove Notes.txt' });

  const [topic] = (await admin.get('/topics')).items;
  const { items } = await admin.get(`/topics/${topic.id}/posts`);
  expect(items.map(({ text, files }) => [text, ...namesOf(files)])).toEqual([
    ['Please read', 'Lease.pdf'],
    ['Sent a file.', 'Notes.txt'],
  ]);
});

it('shows a file once when only the reply to its upload is lost', async () => {
  const { admin } = await foundCompany();
  const board = await admin.post('/boards', { name: 'Plan', kind: 'team' });
  const { id } = await admin.post(`/boards/${board.id}/tasks`, { title: 'Sign' });
  await openApp(admin, `tasks/${id}`);
  await screen.findByText('Attach files');

  await standIn.switchTo(admin, 'lost');
  await choose({ 'Contract.pdf': PDF });

  await screen.findByRole('button', { name: 'Remove Contract.pdf' });
  await waitFor(() => expect(screen.queryByLabelText('Cancel Contract.pdf')).not.toBeOnTheScreen());
});
