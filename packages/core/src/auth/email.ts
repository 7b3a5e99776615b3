import { z } from 'zod';

import { plainForm } from '../common';

// Not `%` or `!`, by which some mail servers pass a message on to another domain.
const WORD = String.raw`[\w'+&=#$*/^~\-]+`;
const LABEL = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}\-]*`;
const ADDRESS = new RegExp(String.raw`^${WORD}(\.${WORD})*@(${LABEL}\.)+(?=\p{L}.)${LABEL}$`, 'u');

export const Email = z
  .string('Enter your e-mail address.')
  .overwrite(plainForm)
  .trim()
  .toLowerCase()
  .max(254, { error: 'This address is too long.', abort: true })
  .refine((address) => ADDRESS.test(address), 'Enter an address such as name@company.com.')
  .meta({ format: 'email' });
