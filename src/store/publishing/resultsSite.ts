import type { Runtime } from '../runtime';
import { describeFailure } from './failureMessages';

export interface ConnectionTestResult {
  isConnected: boolean;
  message: string;
}

/** Returns the results site's address, or an empty string when there is none. */
export function getResultsSiteUrl({ store, services }: Runtime): string {
  return store.getState().settings.resultsSiteUrl ?? services.defaultResultsSiteUrl;
}

export async function testConnection(runtime: Runtime): Promise<ConnectionTestResult> {
  try {
    const { emailEnabled } = await runtime.services.publishApi.getHealth(getResultsSiteUrl(runtime));
    const capabilities = emailEnabled ? 'Uploads and email work.' : 'Uploads work; this site does not send email.';
    return { isConnected: true, message: `Connected. ${capabilities}` };
  } catch (error) {
    // Release builds refuse plain HTTP, which looks the same as a site that is down.
    const hint = getResultsSiteUrl(runtime).startsWith('http:') ? ' Most phones need an https:// address.' : '';
    return { isConnected: false, message: `Not connected: ${describeFailure(error).message}.${hint}` };
  }
}
