import ICAL from 'ical.js';

import { refuseFile, textOf } from '../file';
import { BadEntry } from '../problems';

/** An event, a to-do or a time zone. Each is parsed alone, so that a bad one spoils no other. */
export interface Block {
  kind: string;
  line: number;
  lines: string[];
}

interface Line {
  number: number;
  text: string;
}

const BOUNDARY = /^(BEGIN|END):\s*(VEVENT|VTODO|VJOURNAL|VTIMEZONE)\s*$/i;
/** Nothing is read from these, and programs get their syntax wrong most often. */
const UNUSED = /^(ATTENDEE|ORGANIZER|ATTACH|X-(?!MICROSOFT-CDO-ALLDAYEVENT))/i;

/** Some programs fold a long line in the middle of a character. */
function withWholeCharacters(bytes: Uint8Array): Uint8Array {
  const octets = Buffer.from(bytes).toString('latin1');
  return Buffer.from(octets.replace(/(\r?\n[ \t])([\x80-\xbf]+)/g, '$2$1'), 'latin1');
}

function unfold(file: string): Line[] {
  const lines: Line[] = [];
  for (const [index, text] of file.split(/\r*\n|\r/).entries()) {
    const last = lines.at(-1);
    if (last && /^[ \t]/.test(text)) last.text += text.slice(1);
    else if (text.trim()) lines.push({ number: index + 1, text: text.trimStart() });
  }
  return lines;
}

/** Exchange writes spaces into rules, and can close a zone's quotes after the time. */
function mended(line: string): string {
  if (/^(RRULE|EXRULE)\b/i.test(line)) return line.replace(/\s/g, '').toUpperCase();
  return line.trimEnd().replace(/^([\w-]+;TZID="[^"]*)(:\d{8}T\d{6})"$/i, '$1"$2');
}

/** A line's value as a label, without parsing it. */
function wordsIn(line = ''): string {
  return line.replace(/^[^:]*:|\\n/gi, ' ').replace(/\\(.)/g, '$1');
}

export function titleOf({ lines }: Block): string {
  return wordsIn(lines.find((line) => /^SUMMARY\b/i.test(line)));
}

export function splitCalendar(bytes: Uint8Array): { name: string; blocks: Block[] } {
  if (Buffer.from(bytes.subarray(0, 2)).toString() === 'PK') {
    refuseFile('This is a zip file. Unpack it, and choose the .ics file in it.');
  }
  const lines = unfold(textOf(withWholeCharacters(bytes)));
  if (!lines.some(({ text }) => /^BEGIN:\s*VCALENDAR/i.test(text))) {
    refuseFile('This is not a calendar. Export yours as an .ics file, and choose that.');
  }

  const blocks: Block[] = [];
  let open: Block | undefined;
  let isComplete = false;
  let name = '';
  for (const { number, text } of lines) {
    const [, edge, kind = ''] = BOUNDARY.exec(text)?.map((part) => part.toUpperCase()) ?? [];
    if (edge) {
      open = edge === 'BEGIN' ? { kind, line: number, lines: [] } : undefined;
      if (open) blocks.push(open);
      isComplete = false;
    } else if (open) {
      if (!UNUSED.test(text)) open.lines.push(mended(text));
    } else if (/^X-WR-CALNAME\b/i.test(text)) {
      name ||= wordsIn(text);
    } else {
      isComplete ||= /^END:\s*VCALENDAR/i.test(text);
    }
  }
  if (!isComplete) refuseFile('This calendar is cut off before its end. Export it again.');
  return { name, blocks };
}

export function parseBlock({ kind, lines }: Block): ICAL.Component {
  try {
    return ICAL.Component.fromString([`BEGIN:${kind}`, ...lines, `END:${kind}`].join('\r\n'));
  } catch (error) {
    throw new BadEntry(`It can’t be read: ${(error as Error).message.slice(0, 200)}`);
  }
}
