/** What nodemailer adds to an error. */
export interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** One mail is `deferred` for now or `refused` for good. An `unavailable` server takes none. */
type FailureKind = 'deferred' | 'refused' | 'unavailable';

const CLOSING = 421;
const REPLY_CODES = /^\d{3}(?:[ -]\d\.\d+\.\d+)?/;
// Gmail and Microsoft 365 give a final code for a spent quota, though it passes.
const OVER_QUOTA = /^5\d\d[ -]5\.4\.5|SubmissionQuotaExceeded/;

function kindOf({ command, response = '', responseCode = CLOSING }: SmtpError): FailureKind {
  const isAboutMail = command === 'RCPT TO' || command === 'DATA';
  if (!isAboutMail || responseCode === CLOSING || OVER_QUOTA.test(response)) return 'unavailable';
  return responseCode < 500 ? 'deferred' : 'refused';
}

/** Its message holds the mail server's own words, which can quote an address. */
export class MailFailure extends Error {
  readonly kind: FailureKind;
  /** Only codes, such as `EAUTH 535 5.7.139`, so it may be logged and shown. */
  readonly reason: string;
  /** The mail server answered, and said to try later. */
  readonly isPassing: boolean;

  constructor(error: SmtpError) {
    super(error.message);
    const replyCodes = REPLY_CODES.exec(error.response ?? '')?.[0].replace('-', ' ') ?? '';
    this.kind = kindOf(error);
    this.reason = `${error.code ?? error.name} ${replyCodes}`.trim();
    this.isPassing = replyCodes.startsWith('4');
  }
}
