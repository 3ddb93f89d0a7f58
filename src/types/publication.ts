import { z } from 'zod';

import { idSchema, timestampSchema } from './event';

const sharedFields = {
  id: idSchema,
  eventId: idSchema,
  /** With token, a copy of the event's: a take-down outlives a deleted event. */
  eventName: z.string(),
  token: z.string(),
  status: z.enum(['pending', 'sent', 'failed']),
  createdAt: timestampSchema,
  publishedAt: timestampSchema.nullable(),
  retryCount: z.int().min(0),
  /** The cause of the last unsuccessful attempt. `message` is in the officer's words. */
  failure: z.object({ code: z.string(), message: z.string() }).nullable(),
};

/** An upload has no stored scoreboard: each attempt sends the results as they stand. */
const uploadSchema = z.object({
  ...sharedFields,
  kind: z.literal('upload'),
  fileName: z.string(),
  overwrite: z.boolean(),
});

const takeDownSchema = z.object({ ...sharedFields, kind: z.literal('takeDown') });

const emailSchema = z.object({
  ...sharedFields,
  kind: z.literal('email'),
  recipients: z.array(z.string()),
  subject: z.string(),
  /** Set from the first attempt until the server accepts it, because a repeated request must have the same body. */
  html: z.string(),
  /** The server's ID, once it has accepted the email. */
  emailId: z.string().nullable(),
  failedRecipients: z.array(z.string()),
});

export const publicationSchema = z.discriminatedUnion('kind', [uploadSchema, takeDownSchema, emailSchema]);

export const eventSharingSchema = z.object({
  eventId: idSchema,
  /** Null while the results are not on the site. */
  publicPage: z.object({ url: z.string(), tvUrl: z.string(), publishedAt: timestampSchema }).nullable(),
  /** The event's last change as of the last upload attempt, answered or not. Null before it and after a take-down. */
  uploadedChangeTime: timestampSchema.nullable(),
  keepUpToDate: z.boolean(),
  isFinal: z.boolean(),
});

/** Identifies this phone to the server, which orders its requests by revision. */
export const publisherSchema = z.object({ deviceId: idSchema, revision: z.int().min(0) });

export type Publication = z.infer<typeof publicationSchema>;
export type UploadPublication = z.infer<typeof uploadSchema>;
export type EmailPublication = z.infer<typeof emailSchema>;
export type EventSharing = z.infer<typeof eventSharingSchema>;
export type Publisher = z.infer<typeof publisherSchema>;
