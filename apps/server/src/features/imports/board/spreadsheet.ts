import { fold, type PlainDate } from '@office/core/common';
import type {
  BoardImportQuery,
  BoardImportReport,
  CardField,
  DateOrder,
  ImportProblem,
} from '@office/core/imports';

import { refuseFile } from '../file';
import { attempt, BadEntry, placeOf } from '../problems';
import { matchColumns, readRows, type Layout } from '../sheet';
import { cut, oneLine } from '../texts';
import { readingsOf } from './dates';
import {
  soundsDone,
  soundsUnstarted,
  type SourceBoard,
  type SourceCard,
  type SourceList,
} from './source';

type Options = Pick<BoardImportQuery, 'columns' | 'dateOrder' | 'preview'>;

// prettier-ignore
const headings: Record<CardField, string[]> = {
  title: [
    'Title', 'Task name', 'Card name', 'Task', 'Card', 'Summary', 'Subject', 'Titel', 'Aufgabe',
    'Aufgabenname', 'Karte', 'Betreff', 'Zusammenfassung', '标题', '任务', '任务名称', '任务标题', '卡片',
    '標題', '任務', 'Name', '名称',
  ],
  list: [
    'List', 'List name', 'Column', 'Section/Column', 'Section', 'Bucket name', 'Bucket', 'Liste',
    'Spalte', '列表', '列', 'Status', 'Stage', 'State', 'Phase', '状态', '任务状态', '阶段', '狀態',
  ],
  description: [
    'Description', 'Card description', 'Notes', 'Details', 'Beschreibung', 'Notizen', 'Bemerkung',
    '描述', '任务描述', '说明', '备注', '說明', '備註',
  ],
  owner: [
    'Owner', 'Assignee', 'Assigned to', 'Responsible', 'Members', 'Verantwortlich', 'Zuständig',
    'Verantwortlicher', 'Zugewiesen an', 'Bearbeiter', 'Mitglieder', '负责人', '执行者', '执行人',
    '经办人', '成员', '負責人',
  ],
  dueDate: [
    'Due date', 'Due', 'Due on', 'Deadline', 'Fällig', 'Fällig am', 'Fälligkeit', 'Fälligkeitsdatum',
    'Frist', 'Termin', '截止日期', '截止时间', '到期日', '期限', 'End date', 'Enddatum',
  ],
  progress: ['Progress', '% complete', 'Percent complete', 'Fortschritt', '进度', '完成度', '進度'],
  labels: [
    'Labels', 'Label', 'Tags', 'Tag', 'Category', 'Schlagwörter', 'Etiketten', 'Kategorie', '标签',
    '分类', '標籤',
  ],
  checklist: [
    'Checklist', 'Checklist items', 'Steps', 'Subtasks', 'Checkliste', 'Schritte', '检查项', '子任务',
  ],
  archived: ['Archived', 'Archiviert', '已归档', '归档'],
};

const LAYOUT: Layout<CardField> = { headings, key: 'title' };
const YES = /^(true|yes|y|x|1|wahr|ja|是)$/i;
/** It stands around rows that are copied from a chat or a wiki. */
const CODE_FENCE = '```';
const CELL_SHOWN = 40;

function dueDateOf(cell: string | undefined, order?: DateOrder): PlainDate | null {
  if (!cell) return null;
  const readings = readingsOf(cell);
  const date = readings[order ?? 'dayFirst'];
  const typed = cut(cell, CELL_SHOWN);
  if (!date) {
    throw new BadEntry(`The due date “${typed}” is not a date. Write it as in 2027-03-24.`);
  }
  if (!order && date !== readings.monthFirst) {
    throw new BadEntry(
      `The due date “${typed}” could be ${date} or ${readings.monthFirst}. Write it in that form, or say whether the day comes first.`,
    );
  }
  return date;
}

/** A workbook holds 50% as 0.5, so a column with no number above 1 is read as shares. */
function progressOf(cell: string, isShare: boolean): number {
  if (soundsDone({ name: cell })) return 100;
  const percent = numberIn(cell) * (isShare && !cell.includes('%') ? 100 : 1);
  return Math.min(100, Math.max(0, Math.round(percent)));
}

function numberIn(cell = ''): number {
  return parseFloat(cell.replace(',', '.')) || 0;
}

/** A spreadsheet's lists have no order, and a board's first column is where work starts. */
const rankOf = (list: SourceList): number =>
  Number(soundsDone(list)) - Number(soundsUnstarted(list));

function partsOf(cell: string | undefined, separator: RegExp): string[] {
  return cell?.split(separator).map(oneLine).filter(Boolean) ?? [];
}

export async function readSpreadsheet(
  bytes: Uint8Array,
  options: Options,
  leftOut: ImportProblem[],
): Promise<SourceBoard & Pick<BoardImportReport, 'columns' | 'ambiguousDate'>> {
  const { columns, rows } = matchColumns(await readRows(bytes, LAYOUT), LAYOUT, options.columns);
  // A preview goes on, since that is where a column is chosen.
  if (!options.preview && !columns.some(({ field }) => field === 'title')) {
    refuseFile('No column holds the cards’ titles. Put the heading “Title” above them.');
  }
  const lists = new Map<string, SourceList>();
  const isShare = rows.every(({ values }) => numberIn(values.progress) <= 1);
  const namesakes = new Map<string, number>();

  const cards = rows.flatMap(({ line, values }) => {
    if (values.title?.startsWith(CODE_FENCE)) return [];
    const where = placeOf(`Line ${line}`, values.title);
    // A row has no id, so it is known again by its title and by how many above it have the same.
    const title = fold(oneLine(values.title ?? ''));
    const above = namesakes.get(title) ?? 0;
    namesakes.set(title, above + 1);

    return attempt(where, leftOut, (): SourceCard => {
      if (!values.title) throw new BadEntry('This row has no title.');
      const dueDate = dueDateOf(values.dueDate, options.dateOrder);
      const name = oneLine(values.list ?? 'To do');
      const list = lists.get(fold(name)) ?? { name, isArchived: false };
      lists.set(fold(name), list);
      return {
        where,
        id: `${above} ${title}`,
        title: values.title,
        description: values.description ?? '',
        list,
        labels: partsOf(values.labels, /[,;|\n，；、]/),
        people: partsOf(values.owner, /[,;|\n，；、]/),
        dueDate,
        progress: progressOf(values.progress ?? '', isShare),
        steps: partsOf(values.checklist, /[;\n；]/).map((text) => ({ text, done: false })),
        comments: [],
        isArchived: YES.test(values.archived ?? ''),
      };
    });
  });

  const ambiguous = rows.find(({ values: { dueDate } }) => {
    const readings = dueDate && readingsOf(dueDate);
    return readings && readings.dayFirst !== readings.monthFirst;
  });
  const hasLists = rows.some(({ values }) => values.list);
  return {
    sourceId: null,
    name: '',
    lists: hasLists ? [...lists.values()].sort((one, other) => rankOf(one) - rankOf(other)) : [],
    labels: [...new Set(cards.flatMap(({ labels }) => labels))].map((name) => ({ name })),
    people: cards.flatMap(({ people }) => people),
    cards,
    columns,
    ambiguousDate: ambiguous?.values.dueDate ?? null,
  };
}
