export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** `console` prints each mail's text instead, for a server that has no SMTP. */
  delivery: 'mail' | 'console';
  send(mail: Mail): Promise<void>;
}
