/** An iCalendar file. Each event is its lines, or else the whole text of another component. */
export function icsOf(...events: (string[] | string)[]): Buffer {
  const blocks = events.flatMap((lines) =>
    Array.isArray(lines) ? ['BEGIN:VEVENT', ...lines, 'END:VEVENT'] : lines,
  );
  return Buffer.from(
    ['BEGIN:VCALENDAR', 'VERSION:2.0', ...blocks, 'END:VCALENDAR\r\n'].join('\r\n'),
  );
}

/** An hour from 09:00 UTC on a day of 2027, given as `MMDD`. */
export function eventOn(day: string, title: string, ...lines: string[]): string[] {
  return [
    `UID:${title}`,
    `SUMMARY:${title}`,
    `DTSTART:2027${day}T090000Z`,
    'DURATION:PT1H',
    ...lines,
  ];
}

/** Trello's export of a board with the lists `todo` and `done`. A card may be just its name. */
export function trelloOf(cards: (string | object)[], rest = {}): Buffer {
  const board = {
    id: 'trello-board',
    name: 'Launch',
    lists: [
      { id: 'done', name: 'Done 🎉', pos: 20, closed: false },
      { id: 'todo', name: 'To do', pos: 10, closed: false },
    ],
    cards: cards.map((card, index) => ({
      id: `card-${index}`,
      idList: 'todo',
      pos: index,
      ...(typeof card === 'string' ? { name: card } : card),
    })),
    ...rest,
  };
  return Buffer.from(JSON.stringify(board));
}

export function commentOn(
  cardId: string,
  fullName: string,
  text: string,
  date = '2026-05-01T10:00:00.000Z',
): object {
  return {
    type: 'commentCard',
    date,
    memberCreator: { fullName },
    data: { text, card: { id: cardId } },
  };
}
