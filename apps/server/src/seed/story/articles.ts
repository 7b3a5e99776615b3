import { articlesApi, articleThread, type NewArticle } from '@office/core/articles';

import type { Stage } from '../stage';
import { converse, type Line } from './conversation';

interface Piece extends Omit<NewArticle, 'status'> {
  daysAgo: number;
  comments?: Line[];
}

const MOVE = `We move to **12 Harbour Street** at the end of next month. The new floor has daylight on three sides, six meeting rooms and a proper kitchen.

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

export async function stageArticles(stage: Stage): Promise<void> {
  const { as, names, travelTo } = stage;
  for (const { daysAgo, comments = [], ...fields } of PIECES) {
    travelTo(-daysAgo);
    const { id } = await as.Diego(articlesApi.create, { body: { ...fields, status: 'published' } });
    await converse(stage, articleThread, id, comments);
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
