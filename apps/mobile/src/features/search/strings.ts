export const strings = {
  title: 'Search',
  open: 'Search everything',
  label: 'People, tasks, articles and more',
  openedLast: 'Opened last',
  start: {
    title: 'Find anything',
    hint: 'Type a few letters of a name, a title, a comment or a file.',
  },
  none: { title: 'Nothing found', hint: 'Try fewer or shorter words.' },
  kinds: {
    member: 'People',
    task: 'Tasks',
    article: 'Articles',
    topic: 'Topics',
    scheduleItem: 'Schedule',
    activity: 'Activities',
    board: 'Boards',
    department: 'Departments',
  },
  parts: { comment: 'In a comment', post: 'In a post', file: 'In a file’s name' },
} as const;
