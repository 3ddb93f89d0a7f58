import { type ApiSchemas, PublishError, type PublishErrorDetails } from '@/services/publishing/publishApi';
import type { Publication } from '@/types';
import { formatList } from '@/utils/text';

type Failure = NonNullable<Publication['failure']>;

export const OTHER_DEVICE_CODE: ApiSchemas['ErrorCode'] = 'other_device_published';

const WRONG_ADDRESS_MESSAGE = 'no results site answered at the address in Settings';

/** Each message completes "Failed: ". */
const MESSAGES_BY_CODE: Partial<Record<PublishErrorDetails['code'], string>> = {
  no_response: 'the results site did not answer',
  unexpected_response: WRONG_ADDRESS_MESSAGE,
  not_found: WRONG_ADDRESS_MESSAGE,
  invalid_file_name: 'the site refused the upload file name in Settings',
  invalid_recipient: 'the site does not accept the address',
  recipient_not_allowed: 'the site is not allowed to email',
  email_not_configured: 'this results site does not send email',
  token_mismatch: 'this event’s page belongs to another phone, which can hand the event over',
  other_device_published: 'another phone published these results last',
  body_too_large: 'the scoreboard is too large for the site',
  rate_limited: 'the results site is busy',
};

export function describeFailure(error: unknown): Failure {
  if (!(error instanceof PublishError)) return { code: 'unknown', message: 'the request could not be prepared' };
  const { code, recipients } = error.details;
  const message = MESSAGES_BY_CODE[code] ?? 'the results site reported an error';
  return { code, message: recipients ? `${message} ${formatList(recipients)}` : message };
}

export function describeDeliveryFailure(failedRecipients: readonly ApiSchemas['RecipientReport'][]): Failure {
  const addresses = formatList(failedRecipients.map(({ address }) => address));
  const wereAllRejected = failedRecipients.every(({ failureReason }) => failureReason === 'rejected');
  return {
    code: 'delivery_failed',
    message: wereAllRejected ? `the mail server refused ${addresses}` : `it was not delivered to ${addresses}`,
  };
}
