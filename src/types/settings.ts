import { z } from 'zod';

export const settingsSchema = z.object({
  /** The default for new events. */
  timerEnabled: z.boolean(),
  /** The default for new events. */
  uploadFileName: z.string(),
  clubName: z.string(),
  appearance: z.enum(['system', 'light', 'dark']),
  registerView: z.enum(['list', 'grid']),
  /** Null uses the address that the app was built with. */
  resultsSiteUrl: z.string().nullable(),
  emailRecipients: z.array(z.string()),
  paperSize: z.enum(['a4', 'letter']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  timerEnabled: true,
  uploadFileName: 'results.html',
  clubName: '',
  appearance: 'system',
  registerView: 'list',
  resultsSiteUrl: null,
  emailRecipients: [],
  paperSize: 'a4',
};
