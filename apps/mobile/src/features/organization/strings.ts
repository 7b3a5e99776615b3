export const strings = {
  join: {
    title: 'Find your team',
    lead: 'Join with an invite code, or create a new organization.',
    join: 'Join',
    create: 'Create',
    inviteCode: 'Invite code',
    organizationName: 'Organization name',
    yourName: 'Your name',
    joinAction: 'Join organization',
    createAction: 'Create organization',
    signOut: 'Sign out',
  },
  search: {
    label: 'Search people',
    none: 'Nobody found',
    noneHint: 'Try a name, a title or a department.',
  },
  addPeople: 'Add people',
  removePerson: 'Remove {{name}}',
} as const;
