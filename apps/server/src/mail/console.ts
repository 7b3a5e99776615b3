import type { Mailer } from './mailer';

export const consoleMailer: Mailer = {
  delivery: 'console',
  send: ({ text }) => Promise.resolve(console.log(text)),
};
