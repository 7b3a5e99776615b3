import { DAY, HOUR, shiftInstant } from '@office/core/common';

import { foundCompany } from '../app';

const TITLE = 'Quarterly planning for the northern and southern regions';
const TEXT = 'Bring last quarter’s figures, and a list of what is still open. '.repeat(4);
const CARDS = 20;

/**
 * A company with one wordy thing of each kind, all its administrator's. `ids` holds each under the
 * word that stands before its parameter in a screen's path: `boards` for `boards/:id/report`.
 */
export async function makeSamples() {
  const company = await foundCompany('Northern Lights Engineering and Trading');
  const { admin } = company;
  const department = await company.department('Research and Development');
  const colleague = await company.hire('Maximiliane Featherstonehaugh', { department });
  const make = async (path, body) => (await admin.post(path, body)).id;

  const startAt = shiftInstant(new Date().toISOString(), 2 * DAY);
  const described = { title: TITLE, description: TEXT };
  const event = { ...described, startAt, endAt: shiftInstant(startAt, HOUR) };
  const task = { ...described, assigneeId: admin.id, dueDate: startAt.slice(0, 10) };
  const board = await make('/boards', { name: TITLE, kind: 'project' });
  const ids = {
    members: colleague.id,
    messages: colleague.id,
    schedule: await make('/schedule', {
      ...event,
      location: 'The large meeting room on the third floor',
      participantIds: [colleague.id],
      repeatRule: 'weekly',
    }),
    boards: board,
    tasks: await make(`/boards/${board}/tasks`, task),
    activities: await make('/activities', {
      ...event,
      capacity: 20,
      templates: [{ title: TITLE, daysBefore: 1 }],
    }),
    articles: await make('/articles', {
      title: TITLE,
      type: 'announcement',
      body: `## Agenda\n\n${TEXT}\n\n| Region | Owner | Figures |\n| - | - | - |\n| North | Ada | 12 |`,
      tags: ['Planning', 'Finance'],
      status: 'published',
      mustRead: true,
    }),
    topics: await make('/topics', { title: TITLE, text: TEXT }),
  };

  for (let card = 1; card < CARDS; card++) await make(`/boards/${board}/tasks`, { title: TITLE });
  await colleague.post(`/activities/${ids.activities}/signup`);
  await colleague.post(`/articles/${ids.articles}/comments`, { text: TEXT });
  await colleague.post(`/topics/${ids.topics}/posts`, { text: TEXT });
  return { admin, ids };
}

/** Fills a screen's path with the samples' ids. */
export function samplePath(path, ids) {
  return path.replace(/([\w-]+)\/:\w+\??/g, (_, kind) => {
    if (ids[kind]) return `${kind}/${ids[kind]}`;
    throw new Error(
      `“${path}” needs a sample: add \`${kind}\` to \`ids\` in testing/layout/samples.ts.`,
    );
  });
}
