export const strings = {
  lead: 'Your team’s schedule, boards and news, in one place.',
  email: 'E-mail address',
  emailExample: 'name@company.com',
  sendCode: 'Send me a code',
  codeTitle: 'Enter your code',
  sent: {
    mail: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
    console: 'This server sends no e-mail, so the code for {{email}} is printed on its console.',
  },
  code: 'Code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  otherAddress: 'Use another address',
} as const;
