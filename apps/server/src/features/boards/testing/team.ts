/** Gives a company a board owner, one person in Sales and one in Finance. */
export async function foundTeam({ admin, department, hire }) {
  const sales = await department('Sales');
  const finance = await department('Finance');
  const lead = await hire('Lea Lead', { role: 'Team lead' });

  return {
    admin,
    department,
    hire,
    sales,
    finance,
    lead,
    sam: await hire('Sam Sales', { department: sales }),
    fin: await hire('Fin Finance', { department: finance }),

    /** A board that is shared with Sales, with a card in its first column for each title. */
    async boardWith(titles = [], owner = lead) {
      const { id, columns } = await owner.post('/boards', { name: 'Launch', kind: 'project' });
      const path = `/boards/${id}`;
      await owner.put(`${path}/shares`, { departmentIds: [sales.id] });
      const cards = {};
      for (const title of titles) {
        const task = await owner.post(`${path}/tasks`, { title });
        cards[title] = { ...task, path: `/tasks/${task.id}` };
      }
      const [toDo, doing, done] = columns;
      return { id, path, cards, toDo, doing, done };
    },
  };
}

/** The titles in each column of a board, in order. */
export async function layoutOf(person, board) {
  const { columns, tasks } = await person.get(board.path);
  return columns.map(({ id }) =>
    tasks.filter(({ columnId }) => columnId === id).map(({ title }) => title),
  );
}

/** A task's history, oldest first, as `[change, from, to]`. */
export async function historyOf(person, task) {
  const { items } = await person.get(`/tasks/${task.id}/events?limit=100`);
  return items.map(({ change, from, to }) => [change, from, to]).reverse();
}

/** The kinds of a person's notices about a board and its cards, in order of name. */
export async function noticesOn(person, { id, cards }) {
  const ids = [id, ...Object.values(cards).map((card) => card.id)];
  const { items } = await person.get('/inbox?limit=100');
  return items
    .filter(({ subjectId }) => ids.includes(subjectId))
    .map(({ kind }) => kind)
    .sort();
}
