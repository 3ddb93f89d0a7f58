import {
  type ApiSchemas,
  type EventEndpoint,
  type PublishApi,
  PublishError,
  type RequestOrder,
  type ScoreboardUpload,
} from '@/services/publishing/publishApi';

type Outcome = 'succeed' | 'timeOut' | ({ status: number } & Partial<ApiSchemas['Error']>);

/** A PublishApi that records its calls and answers each with the current `outcome`. */
export class FakeApi implements PublishApi {
  outcome: Outcome = 'succeed';
  /** Addresses whose delivery is reported as failed. */
  rejectedAddresses: string[] = [];
  readonly uploads: (EventEndpoint & ScoreboardUpload)[] = [];
  readonly takeDowns: (EventEndpoint & RequestOrder)[] = [];
  readonly emails: (EventEndpoint & ApiSchemas['EmailRequest'] & { idempotencyKey: string })[] = [];

  async getHealth(): Promise<ApiSchemas['Health']> {
    this.throwUnlessSucceeding();
    return { service: 'fleetline', status: 'ok', emailEnabled: true };
  }

  async putPublication(endpoint: EventEndpoint, upload: ScoreboardUpload): Promise<ApiSchemas['PublicationReceipt']> {
    this.uploads.push({ ...endpoint, ...upload });
    this.throwUnlessSucceeding();
    const { siteUrl } = endpoint;
    return {
      publishedAt: new Date().toISOString(),
      url: `${siteUrl}/r/K7M4XQ/${upload.fileName}`,
      tvUrl: `${siteUrl}/tv/K7M4XQ`,
    };
  }

  async deletePublication(endpoint: EventEndpoint, order: RequestOrder): Promise<void> {
    this.takeDowns.push({ ...endpoint, ...order });
    this.throwUnlessSucceeding();
  }

  async sendEmail(
    endpoint: EventEndpoint,
    email: ApiSchemas['EmailRequest'],
    idempotencyKey: string,
  ): Promise<ApiSchemas['EmailReport']> {
    this.emails.push({ ...endpoint, ...email, idempotencyKey });
    this.throwUnlessSucceeding();
    return {
      id: idempotencyKey,
      status: 'pending',
      recipients: email.to.map((address) => ({ address, status: 'pending' })),
    };
  }

  async getEmail(_endpoint: EventEndpoint, emailId: string): Promise<ApiSchemas['EmailReport']> {
    this.throwUnlessSucceeding();
    const addresses = this.emails.find(({ idempotencyKey }) => idempotencyKey === emailId)?.to ?? [];
    const recipients = addresses.map((address): ApiSchemas['RecipientReport'] =>
      this.rejectedAddresses.includes(address)
        ? { address, status: 'failed', failureReason: 'rejected' }
        : { address, status: 'sent' },
    );
    return {
      id: emailId,
      status: recipients.some(({ status }) => status === 'failed') ? 'failed' : 'sent',
      recipients,
    };
  }

  private throwUnlessSucceeding(): void {
    if (this.outcome === 'succeed') return;
    if (this.outcome === 'timeOut')
      throw new PublishError({ code: 'no_response', message: 'timeout of 10000 ms exceeded' });
    throw new PublishError({ code: 'internal_error', message: `HTTP status ${this.outcome.status}`, ...this.outcome });
  }
}
