import { describe, expect, it } from 'vitest';

import { workbookOf } from '../../../testing/workbook';
import { readPeople } from './read';

const HEADINGS = ['E-mail', 'Name', 'Title', 'Department', 'Role', 'Phone'];
const ROWS = [
  ['zoe@acme.test', 'Zoë Müller', 'Buyer, senior', 'Sales / North', 'Editor', '+49 30 901820'],
  ['wei@acme.test', '张伟', '', 'Sales', '', '5550100'],
];
const blank = { secondName: '', office: '' };
const PEOPLE = [
  {
    ...blank,
    email: 'zoe@acme.test',
    displayName: 'Zoë Müller',
    title: 'Buyer, senior',
    department: ['Sales', 'North'],
    role: 'Editor',
    workPhone: '+49 30 901820',
  },
  {
    ...blank,
    email: 'wei@acme.test',
    displayName: '张伟',
    title: '',
    department: ['Sales'],
    role: '',
    workPhone: '5550100',
  },
];

function csv({ headings = HEADINGS, separator = ',', end = '\n' } = {}) {
  const quoted = (cell) => (cell.includes(separator.trim() || '\t') ? `"${cell}"` : cell);
  return [headings, ...ROWS].map((cells) => cells.map(quoted).join(separator) + end).join('');
}

const read = (file, options = {}) => readPeople(Buffer.from(file), options);
const namesIn = async (file) => (await read(file)).people.map(({ displayName }) => displayName);

it.each([
  ['commas', csv()],
  ['semicolons', csv({ separator: ';' })],
  ['tabs', csv({ separator: '\t' })],
  ['a byte-order mark and Windows line ends', `\ufeff${csv({ end: '\r\n' })}`],
  ['old Mac line ends', csv({ end: '\r' })],
  ['mixed line ends', csv().replace('\n', '\r\n')],
  ['empty rows', csv({ end: '\n\n,,,,,\n \n' })],
  [
    'a title above the headings',
    `Staff, 2027, by hr@acme.test\nDepartment;All\n\n${csv({ separator: ';' })}`,
  ],
  [
    'other letter case',
    csv({ headings: HEADINGS.map((each) => each.toUpperCase()) }).replace('zoe@', 'ZOE@'),
  ],
  ['stray spaces', csv({ separator: ' , ' }).replace(' / ', '/  ').replace('ë ', 'ë\u00a0')],
  [
    'German headings',
    csv({
      headings: [
        'E-Mail-Adresse',
        'Name',
        'Position',
        'Abteilung',
        'Rolle',
        'Telefon (dienstlich)',
      ],
    }),
  ],
  ['Chinese headings', csv({ headings: ['邮箱', '姓名*', '职位', '部门', '角色', '手机号'] })],
  ['no headings', csv({ headings: [], separator: '\t' })],
  [
    'an Excel workbook',
    workbookOf(
      [['Read me']],
      [['Staff'], [], HEADINGS, ROWS[0], [...ROWS[1].slice(0, 5), 5550100]],
    ),
  ],
])('reads the same people from a file with %s', async (_how, file) => {
  expect(await read(file)).toMatchObject({ people: PEOPLE, problems: [] });
});

describe('a name', () => {
  it.each([
    ['Mail,First name,Last name\na@acme.test,Ann,Lee', 'Ann Lee'],
    ['Name;Vorname;E-Mail\nMüller;Zoë;a@acme.test', 'Zoë Müller'],
    ['Name;Vorname;E-Mail\nAnna Maria Roth;Anna Maria;a@acme.test', 'Anna Maria Roth'],
    ['Name;Vorname;E-Mail\nMartini;Martin;a@acme.test', 'Martin Martini'],
    ['姓,名,邮箱\n张,伟,a@acme.test', '张伟'],
    ['E-mail\njo.smith+hr@acme.test', 'Jo Smith'],
  ])('is put together from %j', async (file, name) => {
    expect(await namesIn(file)).toEqual([name]);
  });

  it.each([
    'Ann Lee <a@acme.test>; "Bob Ray" <b@acme.test>;',
    '"Ann Lee" <a@acme.test>, Bob Ray <b@acme.test>',
    'ann.lee@acme.test, bob.ray@acme.test',
    'ann.lee@acme.test\nmailto:bob.ray@acme.test',
    'ann.lee@acme.test, bob.ray@acme.test\nand the others',
  ])('is taken from a pasted list, %j', async (text) => {
    expect(await namesIn(text)).toEqual(['Ann Lee', 'Bob Ray']);
  });
});

it('finds addresses under a heading that it does not know, and takes corrections', async () => {
  const file = 'Name,Login,Kostenstelle\nAnn,a@acme.test,Sales';

  expect((await read(file)).columns).toEqual([
    { heading: 'Name', sample: 'Ann', field: 'displayName' },
    { heading: 'Login', sample: 'a@acme.test', field: 'email' },
    { heading: 'Kostenstelle', sample: 'Sales', field: 'none' },
  ]);
  expect((await read(file, { columns: ['none', 'email', 'department'] })).people).toMatchObject([
    { displayName: 'A', department: ['Sales'] },
  ]);
});

it('names each bad row by its line, past cells of several lines', async () => {
  const { people, problems } = await read(
    [
      'E-mail,Name,Title,Phone',
      'a@acme.test,Ann,"Head of\r\nsales",',
      '',
      'bob at acme,Bob,,',
      ',Cy,,',
      'd@acme.test,Di,,4.93E+11',
      'e@acme.test,Former member,,',
      `f@acme.test,Flo,${'x'.repeat(101)},`,
      'g@acme.test,Gray, Gus,555,555',
      'h@acme.test,"Hal',
      'i@acme.test,"Ida"',
    ].join('\r\n'),
  );

  expect(people.map(({ title }) => title)).toEqual(['Head of sales', 'x'.repeat(100)]);
  expect(problems).toEqual([
    { line: 5, leftOut: true, message: expect.stringContaining('“bob at acme”') },
    { line: 6, leftOut: true, message: 'This row has no e-mail address.' },
    { line: 7, leftOut: true, message: expect.stringContaining('phone number “4.93E+11”') },
    { line: 8, leftOut: true, message: expect.stringContaining('“Former member”') },
    { line: 9, leftOut: false, message: 'The title is cut to 100 characters.' },
    { line: 10, leftOut: true, message: expect.stringContaining('more cells') },
    { line: 11, leftOut: true, message: expect.stringContaining('quote') },
  ]);
});

it('names a workbook’s bad row by its number', async () => {
  const file = workbookOf([
    [],
    [],
    ['E-mail', 'Department'],
    [],
    ['nobody'],
    ['a@acme.test', '#N/A'],
  ]);

  expect((await read(file)).problems).toMatchObject([{ line: 5 }]);
});

describe('a whole file is refused, with the cause', () => {
  function bomb() {
    const file = Buffer.from(workbookOf([HEADINGS]));
    file.writeUInt32LE(2 ** 31, file.lastIndexOf('PK\x01\x02') + 24);
    return file;
  }

  it.each([
    ['in Windows-1252', Buffer.from(csv(), 'latin1'), /not UTF-8.*CSV UTF-8/],
    ['in UTF-16', Buffer.from('E-mail\na@acme.test', 'utf16le'), /not UTF-8/],
    ['with a quote that never ends', 'E-mail,Name\na@acme.test,"Ann\nb@acme.test,Bob', /line 2/],
    ['with nothing in it', ' \n\n', /empty/],
    ['with too many rows', `E-mail\n${'a@acme.test\n'.repeat(20_001)}`, /20,000 rows/],
    ['that would unpack to gigabytes', bomb(), /unpack/],
  ])('%s', async (_how, file, message) => {
    await expect(read(file)).rejects.toThrow(message);
  });
});
