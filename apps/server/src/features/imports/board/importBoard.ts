import { randomUUID } from 'node:crypto';

import { BATCH_LIMIT } from '@office/core/boards';
import { DESCRIPTION_LIMIT, fold } from '@office/core/common';
import type { BoardImportQuery, BoardImportReport } from '@office/core/imports';
import type { Say } from '@office/core/languages';

import type { Staged } from '../../../db/staging';
import type { MemberContext, MemberRequestContext } from '../../../http/context';
import type { Transact } from '../../../http/route';
import { speakers } from '../../../languages';
import {
  addImportedCards,
  boardsImportedFrom,
  importedKind,
  lockBoard,
  stageBoard,
  type ImportedBoard,
} from '../../boards';
import { adjustmentsTo } from '../problems';
import { lockImports, storeStaged } from '../storeStaged';
import { cut, nameOf, paragraphs } from '../texts';
import { matchPeople } from './matchPeople';
import type { BoardFile, FileCard } from './read';

/** Cards for a board that is in use go in one transaction, so there is a limit to them as JSON. */
const CHARACTERS_ADDED_AT_ONCE = 500_000;

/**
 * The board that an earlier version of a file made, and the cards that it lacks. A spreadsheet has
 * no id, so it is taken for the same if most of its cards are.
 */
async function findEarlier(
  context: MemberContext,
  { sourceId, cards: all }: BoardFile,
  { insteadOf }: BoardImportQuery,
): Promise<{ boardId: string; cards: FileCard[] } | undefined> {
  for (const { boardId, cardKeys } of await boardsImportedFrom(context, sourceId)) {
    if (boardId === insteadOf) break;
    const known = new Set(cardKeys);
    const cards = all.filter(({ key }) => !known.has(key));
    const isSame = sourceId || 2 * (all.length - cards.length) > Math.min(all.length, known.size);
    const areFew =
      cards.length <= BATCH_LIMIT && JSON.stringify(cards).length <= CHARACTERS_ADDED_AT_ONCE;
    if (isSame && areFew) return { boardId, cards };
  }
  return undefined;
}

/** Whoever is matched to no colleague is named in the description, so that it is not forgotten. */
function withMembers(
  cards: FileCard[],
  people: BoardImportReport['people'],
  say: Say,
): ImportedBoard['cards'] {
  const ids = new Map(people.map(({ name, member }) => [fold(name), member?.id]));
  return cards.map((card) => {
    const names = card.people.filter((name) => !ids.get(fold(name))).join(', ');
    const description = paragraphs(
      card.description,
      names && say('Was assigned to {{names}}.', { names }),
    );
    return {
      ...card,
      description: cut(description, DESCRIPTION_LIMIT) || null,
      memberIds: [...new Set(card.people.flatMap((name) => ids.get(fold(name)) ?? []))],
    };
  });
}

/** Does all but store a new board's cards, which it leaves staged. */
async function begin(
  context: MemberRequestContext,
  file: BoardFile,
  query: BoardImportQuery,
): Promise<{ report: BoardImportReport; staged?: Staged<MemberContext> }> {
  const { caller } = context;
  const say = speakers[context.language];
  lockImports(context);
  const earlier = await findEarlier(context, file, query);
  const board = earlier && (await lockBoard(context, earlier.boardId));
  const { cards } = earlier ?? file;
  const people = await matchPeople(context, file.people, query.person, board);
  const report = {
    added: cards.length,
    unchanged: file.cards.length - cards.length,
    problems: [...file.problems, ...adjustmentsTo(cards)],
    boardId: board?.id ?? null,
    name: board?.name ?? (nameOf(file.name, query.fileName) || say('Imported board')),
    kind: board?.kind ?? importedKind(caller),
    lists: file.lists,
    people,
    columns: file.columns,
    ambiguousDate: file.ambiguousDate,
  };
  if (query.preview || cards.length === 0) return { report };

  const memberIds = new Set(people.flatMap(({ member }) => member?.id ?? []));
  memberIds.delete(caller.memberId);
  const imported: ImportedBoard = {
    sourceId: file.sourceId,
    name: report.name,
    columns: file.lists,
    labels: file.labels,
    memberIds: [...memberIds].sort(),
    cards: withMembers(cards, people, say),
  };
  if (board) {
    await addImportedCards(context, board, imported);
    return { report };
  }
  const boardId = randomUUID();
  return { report: { ...report, boardId }, staged: await stageBoard(context, boardId, imported) };
}

export async function importBoard(
  transact: Transact,
  file: BoardFile,
  query: BoardImportQuery,
): Promise<BoardImportReport> {
  const { report, staged } = await transact((context) => begin(context, file, query));
  if (!staged) return report;
  const isStored = await storeStaged(
    transact,
    staged,
    async (context) => (await findEarlier(context, file, query)) !== undefined,
  );
  return isStored ? report : importBoard(transact, file, query);
}
