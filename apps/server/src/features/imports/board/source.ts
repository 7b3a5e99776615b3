import type { NewLabel } from '@office/core/boards';
import { fold, type Instant, type PlainDate } from '@office/core/common';

/** A card as a file has it, before any limit. It names its list, its labels and its people. */
export interface SourceCard {
  where: string;
  /** The same in every export. */
  id: string;
  title: string;
  description: string;
  list: SourceList;
  labels: string[];
  people: string[];
  dueDate: PlainDate | null;
  progress: number;
  steps: { text: string; done: boolean }[];
  comments: { author: string; text: string; createdAt: Instant }[];
  isArchived: boolean;
  changedAt?: Instant | null;
}

export interface SourceList {
  name: string;
  isArchived: boolean;
}

/** What Trello's export and a spreadsheet are both read into. Lists and cards are in order. */
export interface SourceBoard {
  sourceId: string | null;
  name: string;
  lists: SourceList[];
  labels: NewLabel[];
  people: string[];
  cards: SourceCard[];
}

const DONE =
  /^\P{L}*(done|completed?|finished|closed|resolved|shipped|erledigt|fertig|abgeschlossen|已?完成|已关闭)(?![a-z])/u;

const UNSTARTED =
  /^\P{L}*(backlog|to.?do|not started|open|new|offen|neu|zu erledigen|nicht begonnen|待办|未开始)(?![a-z])/u;

export function soundsDone({ name }: Pick<SourceList, 'name'>): boolean {
  return DONE.test(fold(name));
}

export function soundsUnstarted({ name }: SourceList): boolean {
  return UNSTARTED.test(fold(name));
}
