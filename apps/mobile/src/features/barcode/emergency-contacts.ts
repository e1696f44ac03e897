import { z } from 'zod';

import type { StoredValue } from '@/runtime';

export const MAX_CONTACT_NAME_LENGTH = 40;

/** The form's rules; the messages are shown beside the fields. */
export const emergencyContactSchema = z.object({
  name: z.string().trim().min(1, 'Enter their name.'),
  phone: z
    .string()
    // Numbers pasted from a contacts app carry invisible direction marks and typographic dashes.
    .transform((text) =>
      text
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/\p{Pd}/gu, '-')
        .trim(),
    )
    .refine(
      (text) => /^\(?\+?[\d\s()./-]+$/.test(text) && /^(\D*\d){5,17}\D*$/.test(text),
      'Enter a phone number, like 07700 900123.',
    ),
});

export type EmergencyContact = z.infer<typeof emergencyContactSchema>;

/** By athlete id, since a parent keeps one for each family barcode. Never sent to the server. */
export const STORED_EMERGENCY_CONTACTS: StoredValue<Record<string, EmergencyContact>> = {
  key: 'emergency-contacts.v1',
  schema: z.record(z.string(), z.object({ name: z.string(), phone: z.string() })),
  defaultValue: {},
};
