export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** `console` prints each mail's text instead, for a server that has no SMTP. */
  delivery: 'mail' | 'console';
  /** Sends ahead of the queue and stores nothing, as signing in needs. Others use `queueMail`. */
  send(mail: Mail): Promise<void>;
}

/** What the mail server allows all of a company's servers together. */
export interface MailLimits {
  connections: number;
  perMinute: number;
  perDay: number;
}

/** The stricter of what a Microsoft 365 mailbox and a Google Workspace one allow. */
export const DEFAULT_MAIL_LIMITS: MailLimits = { connections: 3, perMinute: 30, perDay: 2000 };
