import type { components } from './api.generated';

export type ApiSchemas = components['schemas'];

/** Where a request goes, and the token that authorizes it. */
export interface EventEndpoint {
  siteUrl: string;
  eventId: string;
  token: string;
}

export type RequestOrder = Required<Pick<ApiSchemas['PublicationUpload'], 'deviceId' | 'revision'>>;

export interface ScoreboardUpload extends RequestOrder {
  fileName: string;
  html: string;
  overwrite: boolean;
}

/** Each method rejects with a PublishError. */
export interface PublishApi {
  getHealth(siteUrl: string): Promise<ApiSchemas['Health']>;
  putPublication(endpoint: EventEndpoint, upload: ScoreboardUpload): Promise<ApiSchemas['PublicationReceipt']>;
  deletePublication(endpoint: EventEndpoint, order: RequestOrder): Promise<void>;
  sendEmail(
    endpoint: EventEndpoint,
    email: ApiSchemas['EmailRequest'],
    idempotencyKey: string,
  ): Promise<ApiSchemas['EmailReport']>;
  getEmail(endpoint: EventEndpoint, emailId: string): Promise<ApiSchemas['EmailReport']>;
}

export interface PublishErrorDetails extends Omit<ApiSchemas['Error'], 'code'> {
  /** With 'no_response' the outcome is unknown. 'unexpected_response' is an answer from something other than the API. */
  code: ApiSchemas['ErrorCode'] | 'no_response' | 'unexpected_response';
}

export class PublishError extends Error {
  readonly details: PublishErrorDetails;

  constructor(details: PublishErrorDetails) {
    super(`${details.code}: ${details.message}`);
    this.details = details;
  }
}
