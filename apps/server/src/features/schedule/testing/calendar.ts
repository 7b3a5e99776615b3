export const HALF_YEAR = { from: '2027-01-01T00:00:00.000Z', to: '2027-07-01T00:00:00.000Z' };

export const inRange = ({ from, to } = HALF_YEAR) => `from=${from}&to=${to}`;

/** Half an hour on a day of 2027, given as `MM-DD`. */
export const at = (day, hour = '09') => ({
  startAt: `2027-${day}T${hour}:00:00.000Z`,
  endAt: `2027-${day}T${hour}:30:00.000Z`,
});

export const itemsOf = async (person) => (await person.get(`/schedule?${inRange()}`)).items;

/** Each occurrence as "month-day hour title", with a dash before the title of one not attended. */
export async function calendarOf(person) {
  const { items } = await person.get(`/schedule/occurrences?${inRange()}`);
  return items
    .map(
      ({ startAt, attends, title }) =>
        `${startAt.slice(5, 13).replace('T', ' ')} ${attends ? '' : '-'}${title}`,
    )
    .sort();
}

/** The notices about meetings that a person can read, each as "kind title first-date last-date". */
export async function inboxOf(person) {
  const { items } = await person.get('/inbox');
  return items
    .filter(({ subjectKind }) => subjectKind === 'scheduleItem')
    .map(({ kind, title, firstDate, lastDate }) =>
      [kind, title, firstDate?.slice(5), lastDate?.slice(5)].filter(Boolean).join(' '),
    )
    .sort();
}
