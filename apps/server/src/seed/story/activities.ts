import { activitiesApi, activityThread, type NewActivity } from '@office/core/activities';
import { roomsApi } from '@office/core/rooms';
import { scheduleApi } from '@office/core/schedule';

import type { Name } from '../cast';
import type { Stage } from '../stage';
import { converse } from './conversation';
import { attach, dinnerPhotos } from './files';

interface Outing extends Pick<
  NewActivity,
  'title' | 'description' | 'place' | 'capacity' | 'templates' | 'questions'
> {
  when: [day: number, from: string, to: string];
  /** Which of the cast come, by their place in it. */
  guests: [from: number, to: number];
  feedback?: [score: number, comment?: string][];
}

const PHOTOGRAPHED = 'Cooking evening';

const OUTINGS: Outing[] = [
  {
    title: 'Hack day',
    description: 'One day, mixed teams, and a demo at five.',
    place: 'The whole office',
    when: [-38, '09:00', '18:00'],
    guests: [0, 16],
    feedback: [
      [5, 'Mixing sales and engineering worked really well.'],
      [5],
      [4, 'The demos needed more time.'],
      [5],
      [4],
      [3, 'Too loud to think after lunch.'],
      [5],
      [4],
    ],
  },
  {
    title: PHOTOGRAPHED,
    description: 'We make dumplings, and then we eat them.',
    place: 'Harbour Kitchen School',
    capacity: 14,
    when: [-6, '18:00', '21:00'],
    guests: [0, 12],
    feedback: [
      [4, 'Lovely evening. More vegetarian fillings, please.'],
      [5],
      [3, 'Hard to reach by bus.'],
      [4],
    ],
  },
  {
    title: 'First aid course',
    description: 'A certified half-day course. The certificate lasts three years.',
    place: 'Room Birch',
    capacity: 6,
    templates: [{ title: 'Read the course booklet', daysBefore: 2 }],
    when: [6, '09:00', '13:00'],
    guests: [5, 12],
  },
  {
    title: 'Team day at the lake',
    description:
      'A walk around the lake, lunch at the boathouse and an afternoon of planning the year.',
    place: 'Boathouse, North Shore',
    capacity: 30,
    templates: [
      { title: 'Arrange a lift', daysBefore: 7 },
      { title: 'Pack walking shoes', daysBefore: 1 },
    ],
    questions: [
      { text: 'Lunch', kind: 'one', choices: ['Trout', 'Risotto', 'Lentil salad'], required: true },
      {
        text: 'Anything that the kitchen should know?',
        kind: 'text',
        choices: [],
        required: false,
      },
    ],
    when: [15, '09:30', '17:00'],
    guests: [0, 19],
  },
  {
    title: 'Lunch talk: reading a balance sheet',
    description: 'Grace explains our numbers. No finance background needed.',
    place: 'Kitchen',
    templates: [{ title: 'Send in a question', daysBefore: 3 }],
    when: [22, '12:15', '13:00'],
    guests: [6, 11],
  },
];

/** The same number of days from today, or further off if that is at a weekend. */
function onAWeekday(stage: Stage, days: number): number {
  const isWeekend = [0, 6].includes(new Date(stage.day(days)).getUTCDay());
  return isWeekend ? onAWeekday(stage, days + Math.sign(days)) : days;
}

async function stageOutings(stage: Stage): Promise<void> {
  const { as, at, ids, names, travelTo } = stage;
  for (const {
    when: [days, from, to],
    guests,
    feedback = [],
    ...fields
  } of OUTINGS) {
    const day = onAWeekday(stage, days);
    travelTo(Math.min(day - 21, -1));
    const { id, questions } = await as.Chloe(activitiesApi.create, {
      body: { ...fields, startAt: at(day, from), endAt: at(day, to) },
    });
    const coming: Name[] = names.slice(...guests);
    for (const [index, name] of coming.entries()) {
      const chosen = questions.map(
        ({ id, choices }) => [id, choices[index % choices.length] ?? ''] as const,
      );
      await as[name](activitiesApi.joinWaitingList, {
        params: { id },
        body: { answers: Object.fromEntries(chosen) },
      });
    }

    travelTo(day + 1);
    for (const [index, name] of coming.entries()) {
      const [score, comment] = feedback[index] ?? [];
      if (day < 0 && index < coming.length - 2) {
        await as.Chloe(activitiesApi.checkIn, { params: { id, memberId: ids[name] } });
      }
      if (fields.title === PHOTOGRAPHED && index === 0) {
        await attach(as[name], { kind: 'activity', id }, await dinnerPhotos());
      }
      if (score) {
        await as[name](activitiesApi.giveFeedback, { params: { id }, body: { score, comment } });
      }
    }
  }
}

/** People are enrolled in it, and some have yet to answer its question and to prepare. */
async function stageTraining(stage: Stage): Promise<void> {
  const { as, at, ids, travelTo } = stage;
  const day = onAWeekday(stage, 3);
  travelTo(-5);
  const { items: rooms } = await as.Chloe(roomsApi.list, {});
  const { id, questions } = await as.Chloe(activitiesApi.create, {
    body: {
      title: 'Data protection training',
      description: 'Required once a year of everyone who handles customers’ data.',
      roomId: rooms.find(({ name }) => name === 'Boardroom')?.id,
      // Before any meeting in that room, whichever weekday this is.
      startAt: at(day, '08:00'),
      endAt: at(day, '09:15'),
      audience: { departmentIds: [ids.Management, ids.Engineering, ids.Design, ids.Support] },
      templates: [{ title: 'Read the privacy notice', daysBefore: day }],
      questions: [
        {
          text: 'Which data do you work with?',
          kind: 'several',
          choices: ['Orders', 'Payments', 'Support tickets'],
          required: true,
        },
      ],
    },
  });
  const params = { id };
  await as.Chloe(activitiesApi.enrol, {
    params,
    body: { memberIds: [ids.Ada, ids.Ben, ids.Emma, ids.Hiro, ids.Ines] },
  });
  for (const [index, name] of (['Ben', 'Hiro', 'Ines'] as const).entries()) {
    const chosen = questions.map(({ id, choices }) => [id, choices.slice(index)] as const);
    const { myTasks } = await as[name](activitiesApi.answer, {
      params,
      body: { answers: Object.fromEntries(chosen) },
    });
    for (const task of myTasks) {
      await as[name](scheduleApi.edit, {
        params: { id: task.itemId },
        query: {},
        body: { done: true },
      });
    }
  }
  await converse(stage, activityThread, id, [
    ['Hiro', 'Is there a test at the end?'],
    ['Chloe', 'Ten questions, and you may try again.', 'quoting'],
  ]);
  travelTo(-1);
  await as.Chloe(activitiesApi.postUpdate, { params, body: { text: 'Please bring your laptop.' } });
}

async function stageCancellation({ as, at, travelTo }: Stage): Promise<void> {
  travelTo(-25);
  const { id } = await as.Chloe(activitiesApi.create, {
    body: {
      title: 'Football against Northwind',
      place: 'Riverside pitch',
      startAt: at(-16, '18:00'),
      endAt: at(-16, '19:30'),
    },
  });
  await as.Chloe(activitiesApi.edit, {
    params: { id },
    body: { status: 'cancelled', cancelReason: 'The pitch is under water.' },
  });
}

export async function stageActivities(stage: Stage): Promise<void> {
  await stageOutings(stage);
  await stageTraining(stage);
  await stageCancellation(stage);
}
