import { randomUUID } from 'node:crypto';

import { test as serverTest } from '../support/resultsServer';

/** One event's calls to the results API. */
interface Publisher {
  publish(html: string): Promise<{ url: string; tvUrl: string }>;
  takeDown(): Promise<void>;
  sendEmail(recipient: string, html: string): Promise<void>;
}

export const test = serverTest.extend<{ publisher: Publisher }>({
  publisher: async ({ request, resultsServer }, provide) => {
    const eventUrl = `${resultsServer.url}/events/${randomUUID()}`;
    const options = { headers: { Authorization: `Bearer ${randomUUID()}` }, failOnStatusCode: true };
    await provide({
      async publish(html) {
        const file = { name: 'results.html', mimeType: 'text/html', buffer: Buffer.from(html) };
        return (await request.put(`${eventUrl}/publication`, { ...options, multipart: { file } })).json();
      },
      async takeDown() {
        await request.delete(`${eventUrl}/publication`, options);
      },
      async sendEmail(recipient, html) {
        await request.post(`${eventUrl}/email`, { ...options, data: { to: [recipient], subject: 'Results', html } });
      },
    });
  },
});
