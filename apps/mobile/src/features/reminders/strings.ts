export const strings = {
  channels: { reminders: 'Reminders', notices: 'Inbox' },
  due: 'Due today',
  open: 'Open',
  dismiss: 'Put away {{title}}',
  unsupported: 'This browser has no notifications, so reminders show only on this page.',
  unasked: 'Allow notifications to get your reminders.',
  allow: 'Allow',
  hide: 'Hide this banner',
  deniedOnPhone: 'Notifications are turned off, so reminders can’t reach you.',
  turnOn: 'Turn on',
  deniedInBrowser:
    'Notifications are turned off, so reminders show only on this page. Allow them in your browser’s settings for this site.',
  limit: {
    browser: 'Reminders come while the app is open in a tab. A closed browser gives none.',
    phone:
      'This phone learns of new meetings when you open the app, and now and then in the background.',
  },
} as const;
