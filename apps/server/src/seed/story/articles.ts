import { articlesApi, articleThread, type NewArticle } from '@office/core/articles';
import { pictureAddress } from '@office/core/pictures';
import type { Reaction } from '@office/core/threads';

import type { Stage } from '../stage';
import { converse, type Line } from './conversation';
import { attach, floorPlan, spreadsheet, type Files } from './files';

interface Piece extends Omit<NewArticle, 'status'> {
  daysAgo: number;
  comments?: Line[];
  files?: Files;
  /** One from each of the first of the cast. */
  reactions?: Reaction[];
}

const FLOOR_PLAN_ID = crypto.randomUUID();

const MOVE = `We move to **12 Harbour Street** at the end of next month. The new floor has daylight on three sides, six meeting rooms and a proper kitchen.

![The new floor, with the meeting rooms in orange](${pictureAddress(FLOOR_PLAN_ID)})

## What you need to do

1. Pack your desk into the crate with your name on it.
2. Take your laptop home on the last Friday.
3. Pick up your new badge from Chloe.

| When | What |
| --- | --- |
| Two weeks before | Crates arrive |
| The last Friday | Everyone works from home |
| The Monday after | Breakfast on the new floor |

> Plants travel in the van. Please label them too.`;

const EXPENSES = `Spend as you would your own money, and keep the receipt.

## Travel

- Take the train for any trip under five hours.
- Hotels up to 140 a night need no approval.

## Getting paid back

Send receipts to [finance](mailto:finance@acme.example) by the **25th**, named like this:

\`\`\`
surname_date_amount.pdf
\`\`\``;

const HANDBOOK = `How we work together, in one place. If you only came for your holidays, see [time off](#time-off).

## Hours

We work 38 hours a week, and you choose when. Be reachable from 10:00 to 15:00, and keep the working hours on your profile true, so that colleagues can find a time with you.

## Working from home

Work from home on up to two days a week. Each team picks one day on which everyone comes in.

### Abroad

You may work from another country for four weeks a year. Tell Mara a month ahead, since tax and insurance depend on where you go.

## Time off

You have 28 days of holiday a year. Agree the dates with your lead, then mark them as away in your schedule. Up to five days carry over until the end of March.

### When you are ill

Tell your lead by 10:00, and stay at home. From the fourth day we need a doctor’s note. Days on which you are ill during a holiday are given back.

## Equipment

Your laptop is replaced every three years. Report a lost laptop, phone or badge at once, even at night: nobody has ever been in trouble for that.`;

const PIECES: Piece[] = [
  {
    daysAgo: 60,
    type: 'article',
    title: 'Your first week at Acme Ops',
    tags: ['People', 'How to'],
    body: 'Welcome! On your first day you get a laptop, a badge and a buddy.\n\n- Fill in your profile, so that people can find you.\n- Say hello in Topics.\n- Come to Friday demos.',
  },
  {
    daysAgo: 31,
    type: 'article',
    title: 'Travel and expenses, in one page',
    tags: ['Finance', 'How to'],
    body: EXPENSES,
    files: spreadsheet('Expense claim', 'Date,What for,Amount'),
    comments: [
      ['Li', 'Does the hotel limit hold during trade fairs too?'],
      ['Grace', 'Fairs are the exception. Just tell me beforehand.', 'quoting'],
    ],
  },
  {
    daysAgo: 12,
    type: 'news',
    title: 'Support now answers in under two hours',
    tags: ['Customers'],
    body: 'A year ago a customer waited nine hours for a first answer. Last month it was **one hour and fifty minutes**. Thank you, Ines and team.',
    comments: [['Ada', 'Customers mention this on every call. Well done, @Ines!']],
    reactions: ['celebrate', 'celebrate', 'thanks', 'celebrate', 'love'],
  },
  {
    daysAgo: 5,
    type: 'news',
    title: 'Our Shanghai desk is open · 上海办事处开业',
    tags: ['Customers', 'Office'],
    body: 'Li Wei now looks after our customers in East Asia two weeks of every month.\n\n欢迎大家来上海办事处。下周年会安排另行通知。',
  },
  {
    daysAgo: 2,
    type: 'announcement',
    title: 'We are moving to Harbour Street',
    tags: ['Office'],
    body: MOVE,
    pinned: true,
    mustRead: true,
    comments: [
      ['Jonas', 'Is there somewhere to lock a bike?'],
      ['Chloe', 'Forty places in the basement, and two showers.', 'quoting'],
    ],
  },
];

/** A policy that everyone confirmed, and that was then changed, so that they are asked again. */
async function stageHandbook({ as, names, travelTo }: Stage): Promise<void> {
  const readers = names.filter((name) => name !== 'Diego');
  travelTo(-62);
  const { id } = await as.Diego(articlesApi.create, {
    body: {
      status: 'published',
      type: 'announcement',
      title: 'Staff handbook',
      tags: ['People'],
      body: HANDBOOK,
      mustRead: true,
    },
  });
  const confirmation = { params: { id }, body: {} };
  for (const name of readers) await as[name](articlesApi.confirm, confirmation);

  travelTo(-6);
  const body = HANDBOOK.replace('28 days', '30 days').replace(
    'two days a week',
    'three days a week',
  );
  await as.Diego(articlesApi.edit, { params: { id }, body: { body, askAgain: true } });
  for (const name of readers.slice(4)) await as[name](articlesApi.confirm, confirmation);
}

async function stageLimitedArticle({ as, ids, travelTo }: Stage): Promise<void> {
  travelTo(-8);
  await as.Ada(articlesApi.create, {
    body: {
      status: 'published',
      type: 'article',
      title: 'How this year’s pay review runs',
      tags: ['People'],
      body: 'Leads send their proposals by the **15th**. We compare them across teams the week after, and nobody hears a figure before that.',
      audience: { departmentIds: [ids.Management, ids.People], memberIds: [ids.Grace] },
    },
  });
}

export async function stageArticles(stage: Stage): Promise<void> {
  const { as, names, travelTo } = stage;
  await stageHandbook(stage);
  await stageLimitedArticle(stage);
  for (const { daysAgo, comments = [], files = {}, reactions = [], ...fields } of PIECES) {
    travelTo(-daysAgo);
    const { id } = await as.Diego(articlesApi.create, { body: { ...fields, status: 'published' } });
    if (fields.body === MOVE) {
      const body = { id: FLOOR_PLAN_ID, ...(await floorPlan()) };
      await as.Diego(articlesApi.addPicture, { params: { id }, body });
    }
    await attach(as.Diego, { kind: 'article', id }, files);
    await converse(stage, articleThread, id, comments);
    for (const [index, name] of names.entries()) {
      const reaction = reactions[index];
      if (reaction) await as[name](articlesApi.react, { params: { id }, body: { reaction } });
    }
    for (const name of daysAgo > 7 ? names : names.slice(5, 28)) {
      await as[name](fields.mustRead ? articlesApi.confirm : articlesApi.markRead, {
        params: { id },
      });
    }
  }
  await as.Diego(articlesApi.create, {
    body: {
      status: 'draft',
      type: 'news',
      title: 'The customer portal is live',
      body: 'From today, customers can see their orders and invoices in one place.',
    },
  });
}
