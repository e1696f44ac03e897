import { z } from 'zod';

export const CODE_INPUT = {
  field: {
    label: 'Code',
    placeholder: 'XXXX-XXXX',
    isLarge: true,
    autoCapitalize: 'characters',
    autoComplete: 'one-time-code',
  },
  schema: z
    .string()
    .transform((text) => text.normalize('NFKC').replace(/[^a-z\d]/gi, ''))
    .pipe(z.string().length(8, 'A code has 8 letters and digits.')),
} as const;

export const EMAIL_INPUT = {
  field: {
    label: 'Email address',
    placeholder: 'you@example.com',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoComplete: 'email',
  },
  schema: z
    .string()
    .trim()
    .pipe(
      z
        .email({ pattern: z.regexes.unicodeEmail, message: 'Enter an email address, like you@example.com.' })
        .max(254),
    ),
} as const;
