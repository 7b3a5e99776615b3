export const strings = {
  handover: {
    title: 'Handed over',
    nothing: 'Nothing: they have no coming meetings, shared boards or coming activities.',
    meetings_one: '{{count}} coming meeting',
    meetings_other: '{{count}} coming meetings',
    boards_one: '{{count}} shared board',
    boards_other: '{{count}} shared boards',
    activities_one: '{{count}} coming activity',
    activities_other: '{{count}} coming activities',
    rule: '{{name}} takes over. A board or a meeting that they can’t see goes to the longest-standing member who can.',
  },
  removal: {
    title: 'Remove {{name}}?',
    access: 'They are signed out at once, and lose their seats in coming activities.',
    content: 'What they wrote stays, under the name “Former member”.',
    undo: 'You can reinstate them later, from Former members.',
    invite: 'The invite code changes, so the present one and its link stop working.',
    successor: 'Hand over to',
    action: 'Remove member',
    done: '{{name}} was removed',
  },
  deletion: {
    open: 'Delete account',
    title: 'Delete your account?',
    erased: 'Erased for good',
    account: 'Your e-mail address, passkeys, profile and photo.',
    private: 'Your drafts, and the boards and schedule items that nobody else sees.',
    action: 'Delete my account',
  },
  leaving: {
    open: 'Leave the organization',
    title: 'Leave {{name}}?',
    lead: 'You lose access at once, and can return only if you are invited again. Your account stays, to join or create another organization.',
    action: 'Leave',
  },
  departure: {
    stays: 'What stays',
    shared: 'Articles, comments, posts and shared work, under the name “Former member”.',
    onlyMember:
      'You are the organization’s only member, so it and all that it holds are erased for good.',
    lastAdministrator:
      'You are the only administrator. Make someone else one first, from their profile.',
  },
  elsewhere: {
    title: 'Join {{other}}?',
    message:
      '{{email}} already belongs to {{own}}, and an address belongs to one organization at a time.',
    otherAddress: 'Sign in with another address',
    stay: 'Stay in {{own}}',
  },
} as const;
