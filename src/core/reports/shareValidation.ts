import { z } from 'zod';

import { MAX_EMAIL_RECIPIENTS, MAX_SUBJECT_LENGTH } from '@/types/limits';

import { createTextSchema, type TextSchema } from '../regatta/validation';

function splitAddresses(text: string): string[] {
  return [...new Set(text.toLowerCase().split(/[\s,;]+/))].filter((address) => address !== '');
}

const recipientsSchema = z
  .array(z.string())
  .min(1, 'Enter at least one email address.')
  .max(MAX_EMAIL_RECIPIENTS, `Enter at most ${MAX_EMAIL_RECIPIENTS} addresses.`)
  .superRefine((addresses, context) => {
    const invalidAddress = addresses.find((address) => !z.email().max(254).safeParse(address).success);
    if (invalidAddress) context.addIssue({ code: 'custom', message: `“${invalidAddress}” is not an email address.` });
  });

export const emailFormSchema = z.object({
  recipients: z.string().transform(splitAddresses).pipe(recipientsSchema),
  subject: createTextSchema('Enter a subject.', MAX_SUBJECT_LENGTH),
});

export type EmailInput = z.output<typeof emailFormSchema>;

/** Accepts empty text. An address without a scheme gets https://, and trailing slashes are removed. */
export const resultsSiteUrlSchema: TextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' || text.includes('://') ? text : `https://${text}`).replace(/\/+$/, ''))
  .refine(
    (url) => url === '' || /^https?:\/\/[\w-]+(\.[\w-]+)*(:\d{1,5})?(\/[\w./~-]*)?$/i.test(url),
    'Enter an address such as https://results.myclub.org.',
  );
