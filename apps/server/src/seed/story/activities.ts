import { activitiesApi, type NewActivity } from '@office/core/activities';

import type { Name } from '../cast';
import type { Stage } from '../stage';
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

export async function stageActivities({ as, at, ids, names, travelTo }: Stage): Promise<void> {
  for (const {
    when: [day, from, to],
    guests,
    feedback = [],
    ...fields
  } of OUTINGS) {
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
