import { boardsApi, tasksApi } from '@office/core/boards';
import { threadApi } from '@office/core/threads';
import { topicsApi, topicThread } from '@office/core/topics';

import type { Stage } from '../stage';
import { converse, type Line } from './conversation';

type Discussion = [daysAgo: number, title: string, opening: Line, ...replies: Line[]];

const DISCUSSIONS: Discussion[] = [
  [
    20,
    'Say hello 👋',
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
  [3, 'Who has a spare monitor arm?', ['Grace', 'Mine gave up this morning.']],
];

async function makeTaskFrom(stage: Stage, id: string, entryNumber: number): Promise<void> {
  const [board] = (await stage.as.Kavya(boardsApi.list, { query: { q: 'Harbour' } })).items;
  await stage.as.Kavya(tasksApi.create, {
    params: { id: board?.id ?? '' },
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
  }
  await stagePrivateTalk(stage);
  await stageDecision(stage);
}
