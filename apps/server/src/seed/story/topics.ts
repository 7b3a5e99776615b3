import { boardsApi, tasksApi } from '@office/core/boards';
import { subjectPath } from '@office/core/subjects';
import { threadApi } from '@office/core/threads';
import { topicsApi, topicThread } from '@office/core/topics';

import type { Stage } from '../stage';
import { converse, type Line } from './conversation';
import { attach, spreadsheet } from './files';

type Discussion = [daysAgo: number, title: string, opening: Line, ...replies: Line[]];

const PINNED = 'Say hello 👋';

const DISCUSSIONS: Discussion[] = [
  [
    20,
    PINNED,
    ['Chloe', 'New here? Tell us what you do and what you had for breakfast.'],
    ['Li', '大家好! I look after our customers in East Asia. Congee.'],
    ['Jonas', 'I keep the servers up. Coffee, twice.'],
  ],
  [
    8,
    'Good lunch near Harbour Street',
    ['Hiro', 'Let us collect places before we move.'],
    ['Ines', 'The noodle bar by the ferry is quick and cheap.'],
    ['Farid', 'Café Luna, if you bring a customer.'],
    ['Emma', 'There is a food market on Thursdays.'],
  ],
];

async function movingBoardId({ as }: Stage): Promise<string> {
  const [board] = (await as.Kavya(boardsApi.list, { query: { q: 'Harbour' } })).items;
  return board?.id ?? '';
}

async function makeTaskFrom(stage: Stage, id: string, entryNumber: number): Promise<void> {
  await stage.as.Kavya(tasksApi.create, {
    params: { id: await movingBoardId(stage) },
    body: {
      title: 'Move our internal meetings off Wednesdays',
      assigneeId: stage.ids.Kavya,
      dueDate: stage.day(14),
      origin: { kind: 'topic', id, entryNumber },
    },
  });
}

async function stageDecision(stage: Stage): Promise<void> {
  const { as } = stage;
  stage.travelTo(-1, '11:20');
  const { id } = await as.Kavya(topicsApi.create, {
    body: {
      title: 'Should Wednesdays be free of meetings?',
      text: 'Several of you asked for longer stretches of quiet. Shall we try it for a month?',
      poll: { choices: ['All day', 'The afternoon', 'No, thanks'] },
    },
  });
  const votes = [
    ['Emma', 0],
    ['Hiro', 0],
    ['Jonas', 0],
    ['Ines', 1],
    ['Farid', 2],
  ] as const;
  for (const [voter, choice] of votes) {
    await as[voter](topicsApi.vote, { params: { id }, body: { choices: [choice] } });
  }
  const postId =
    (await converse(stage, topicThread, id, [
      ['Emma', 'Yes, please. Even the afternoon alone would help.'],
      ['Farid', 'Customers will still want calls on Wednesdays.'],
      ['Kavya', 'Internal meetings only, then. @Ada what do you think?', 'quoting'],
      ['Ada', 'Let us start next month, and look at it again after four weeks.'],
    ])) ?? id;
  await as.Kavya(topicsApi.markOutcome, { params: { id }, body: { postId } });
  await makeTaskFrom(stage, id, 5);
  for (const name of ['Emma', 'Hiro', 'Kavya'] as const) {
    await as[name](threadApi(topicThread).react, {
      params: { id: postId },
      body: { reaction: 'celebrate' },
    });
  }
}

async function stageSecretPoll(stage: Stage): Promise<void> {
  const { as, at, names, publicUrl, travelTo } = stage;
  travelTo(-14);
  const { id } = await as.Chloe(topicsApi.create, {
    body: {
      title: 'What should the new floor have?',
      text: 'There is money for two of these. Tick all that you would use.',
      poll: {
        choices: ['Standing desks', 'A quiet room', 'Table tennis'],
        several: true,
        secret: true,
        endsAt: at(-11, '17:00'),
      },
    },
  });
  for (const [index, name] of names.slice(0, 11).entries()) {
    await as[name](topicsApi.vote, { params: { id }, body: { choices: [index % 2, index % 3] } });
  }
  travelTo(-10);
  const link = publicUrl + subjectPath({ kind: 'board', id: await movingBoardId(stage) });
  await converse(stage, topicThread, id, [['Chloe', `Thank you all. It goes on in ${link}`]]);
  await as.Ines(topicsApi.edit, { params: { id }, body: { locked: true } });
}

/** One post is corrected, a moderator removes another, and someone mutes the topic. */
async function stageTidying(stage: Stage): Promise<void> {
  const { as, travelTo } = stage;
  const posts = threadApi(topicThread);
  travelTo(-3, '11:20');
  const { id } = await as.Grace(topicsApi.create, {
    body: { title: 'Who has a spare monitor arm?', text: 'Mine gave up this morning.' },
  });
  const params = { id };
  const advert = await as.Farid(posts.add, { params, body: { text: 'Who wants my old sofa?' } });
  const offer = await as.Hiro(posts.add, { params, body: { text: 'I have one.' } });
  await as.Hiro(posts.edit, {
    params: { id: offer.id },
    body: { text: 'I have one. It is on your desk now.' },
  });
  await as.Ines(posts.remove, { params: { id: advert.id } });
  await as.Emma(topicsApi.attend, { params, body: { attention: 'muted' } });
}

async function stagePrivateTalk(stage: Stage): Promise<void> {
  const { as, ids } = stage;
  stage.travelTo(-2, '15:05');
  const limited = await as.Chloe(topicsApi.create, {
    body: {
      title: 'Next year’s training budget',
      text: 'Please tell me by Friday what your teams will need.',
      audience: { memberIds: [ids.Ada, ids.Farid, ids.Kavya] },
    },
  });
  await converse(stage, topicThread, limited.id, [
    ['Farid', 'Two places on the negotiation course.'],
  ]);
  const prices = spreadsheet('Course prices', 'Course,Each', 'Negotiation,900');
  await attach(as.Farid, { kind: 'topic', id: limited.id, entryNumber: 2 }, prices);
  const { id } = await as.Jonas(topicsApi.openConversation, { body: { memberIds: [ids.Ada] } });
  await converse(stage, topicThread, id, [
    ['Jonas', 'May I take the servers down for ten minutes on Saturday?'],
    ['Ada', 'Go ahead. Thank you for asking.'],
  ]);
}

export async function stageTopics(stage: Stage): Promise<void> {
  for (const [daysAgo, title, [author, text], ...replies] of DISCUSSIONS) {
    stage.travelTo(-daysAgo, '11:20');
    const { id } = await stage.as[author](topicsApi.create, { body: { title, text } });
    await converse(stage, topicThread, id, replies);
    if (title === PINNED) {
      await stage.as.Ines(topicsApi.edit, { params: { id }, body: { pinned: true } });
    }
  }
  await stageSecretPoll(stage);
  await stageTidying(stage);
  await stagePrivateTalk(stage);
  await stageDecision(stage);
}
