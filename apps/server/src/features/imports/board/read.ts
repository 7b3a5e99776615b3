import {
  CARD_LIMIT,
  COLUMN_LIMIT,
  FIRST_COLUMNS,
  LABEL_LIMIT,
  LABEL_NAME_LIMIT,
  type NewLabel,
} from '@office/core/boards';
import { fold, type Instant } from '@office/core/common';
import {
  IMPORTED_PEOPLE_LIMIT,
  type BoardImportQuery,
  type BoardImportReport,
  type ImportProblem,
} from '@office/core/imports';
import type { Language, Say } from '@office/core/languages';
import { NAME_LIMIT } from '@office/core/organization';

import { speakers } from '../../../languages';
import { refuseFile, textOf } from '../file';
import { grouped } from '../grouped';
import { withRemarks, type Remarked } from '../problems';
import { cut, oneLine } from '../texts';
import { fitCard, labelKey, type FittedCard } from './fitCard';
import { soundsDone, type SourceBoard, type SourceList } from './source';
import { readSpreadsheet } from './spreadsheet';
import { readTrello } from './trello';

export type FileCard = FittedCard & Remarked & { column: string };

export interface BoardFile
  extends
    Pick<SourceBoard, 'sourceId' | 'name' | 'labels' | 'people'>,
    Pick<BoardImportReport, 'lists' | 'columns' | 'ambiguousDate' | 'problems'> {
  cards: FileCard[];
}

type Column = BoardImportReport['lists'][number];

function isJson(bytes: Uint8Array): boolean {
  return /^\s*[{[]\s*["{[\]}]/.test(new TextDecoder().decode(bytes.subarray(0, 1000)));
}

/** A column for each list that is not archived. Lists may share a name, and columns may not. */
function columnsFor(lists: SourceList[], say: Say, doneLists?: string): Map<SourceList, Column> {
  const open = lists.filter(({ isArchived }) => !isArchived);
  if (open.length > COLUMN_LIMIT) {
    refuseFile(
      `This file has ${open.length} lists, and a board holds at most ${COLUMN_LIMIT}. Archive or merge some.`,
    );
  }
  const usual = FIRST_COLUMNS.map(({ name }) => ({ name, isArchived: false }));
  const taken = new Set<string>();
  return new Map(
    (open.length > 0 ? open : usual).map((list, position) => {
      const given = oneLine(list.name) || say('Untitled');
      let name = cut(given, NAME_LIMIT);
      for (let count = 2; taken.has(fold(name)); count += 1) {
        name = `${cut(given, NAME_LIMIT - 5)} (${count})`;
      }
      taken.add(fold(name));
      const isDone = doneLists?.split(',').includes(String(position)) ?? soundsDone(list);
      return [list, { name, isDone }];
    }),
  );
}

function labelsFor({ labels }: SourceBoard): Map<string, NewLabel> {
  const kept = new Map<string, NewLabel>();
  for (const { name, color } of labels) {
    const key = labelKey(name);
    if (kept.size < LABEL_LIMIT && !kept.has(key)) {
      kept.set(key, { name: cut(name, LABEL_NAME_LIMIT), color });
    }
  }
  return kept;
}

/** An archive has no limit, so it takes what the board can't: done cards first, then the last. */
function archiveSurplus(cards: FileCard[], columns: Column[]): void {
  const done = new Set(columns.filter(({ isDone }) => isDone).map(({ name }) => name));
  const surplus = cards
    .filter(({ isArchived }) => !isArchived)
    .sort((one, other) => Number(done.has(one.column)) - Number(done.has(other.column)))
    .slice(CARD_LIMIT);
  for (const card of surplus) {
    card.isArchived = true;
    card.remarks.push(`It is archived, since a board holds at most ${CARD_LIMIT} open tasks.`);
  }
}

export async function readBoard(
  bytes: Uint8Array,
  options: BoardImportQuery & { timeZone: string; language: Language; now: Instant },
): Promise<BoardFile> {
  const say = speakers[options.language];
  const problems: ImportProblem[] = [];
  const source = isJson(bytes)
    ? {
        ...readTrello(textOf(bytes), options.timeZone, say, problems),
        columns: [],
        ambiguousDate: null,
      }
    : await readSpreadsheet(bytes, options, problems);
  const columns = columnsFor(source.lists, say, options.doneLists);
  const lists = [...columns.values()];
  const labels = labelsFor(source);

  const cards = source.cards.map((card) => {
    // A list that has no column of its own goes to the first that is as done as it sounds.
    const column =
      columns.get(card.list) ?? lists.find(({ isDone }) => isDone === soundsDone(card.list));
    return withRemarks(card.where, (remark) => ({
      ...fitCard(card, labels, options.now, remark, say),
      column: column?.name ?? '',
    }));
  });
  archiveSurplus(cards, lists);
  const people = [...grouped(source.people, fold).values()]
    .flatMap(([name]) => name || [])
    .slice(0, IMPORTED_PEOPLE_LIMIT);
  return { ...source, lists, labels: [...labels.values()], people, cards, problems };
}
