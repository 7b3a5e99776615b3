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
  [
    1,
    'Should Wednesdays be free of meetings?',
    ['Kavya', 'Several of you asked for longer stretches of quiet. Shall we try it for a month?'],
    ['Emma', 'Yes, please. Even the afternoon alone would help.'],
    ['Farid', 'Customers will still want calls on Wednesdays.'],
    ['Kavya', 'Internal meetings only, then. @Ada what do you think?', 'quoting'],
    ['Ada', 'Let us start next month, and look at it again after four weeks.'],
  ],
];

export async function stageTopics(stage: Stage): Promise<void> {
  for (const [daysAgo, title, [author, text], ...replies] of DISCUSSIONS) {
    stage.travelTo(-daysAgo, '11:20');
    const { id } = await stage.as[author](topicsApi.create, { body: { title, text } });
    await converse(stage, topicThread, id, replies);
  }
}
