import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { createMultipartBody } from './multipartBody';
import { type ApiSchemas, type EventEndpoint, type PublishApi, PublishError } from './publishApi';

const TIMEOUT_MS = 10_000;

async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
  // On iOS, axios's timeout only limits idle time. The abort signal limits the whole request.
  const controller = new AbortController();
  const deadline = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    return await axios.request({ ...config, timeout: TIMEOUT_MS, signal: controller.signal, validateStatus: null });
  } catch (error) {
    throw new PublishError({ code: 'no_response', message: String(error) });
  } finally {
    clearTimeout(deadline);
  }
}

function hasProperty<Body extends object>(body: unknown, propertyName: keyof Body): body is Body {
  return typeof body === 'object' && body !== null && propertyName in body;
}

function createResponseError({ status, data }: AxiosResponse<unknown>): PublishError {
  if (status >= 400 && hasProperty<ApiSchemas['Error']>(data, 'code')) return new PublishError(data);
  return new PublishError({ code: 'unexpected_response', message: `HTTP status ${status} without the expected body` });
}

/** A Wi-Fi sign-in page also answers 200, so a success must have `requiredProperty` in its body. */
async function requestJson<Body extends object>(
  config: AxiosRequestConfig,
  requiredProperty: keyof Body,
): Promise<Body> {
  const response = await sendRequest(config);
  if (response.status < 300 && hasProperty<Body>(response.data, requiredProperty)) return response.data;
  throw createResponseError(response);
}

function getEventConfig(
  endpoint: EventEndpoint,
  path: string,
  headers: Record<string, string> = {},
): AxiosRequestConfig {
  return {
    baseURL: endpoint.siteUrl,
    url: `/events/${endpoint.eventId}/${path}`,
    headers: { Authorization: `Bearer ${endpoint.token}`, ...headers },
  };
}

export const httpPublishApi: PublishApi = {
  getHealth: (siteUrl) => requestJson<ApiSchemas['Health']>({ baseURL: siteUrl, url: '/healthz' }, 'emailEnabled'),

  putPublication(endpoint, upload) {
    const { contentType, text } = createMultipartBody(upload);
    const config = getEventConfig(endpoint, 'publication', { 'Content-Type': contentType });
    return requestJson<ApiSchemas['PublicationReceipt']>({ ...config, method: 'PUT', data: text }, 'tvUrl');
  },

  async deletePublication(endpoint, order) {
    const response = await sendRequest({ ...getEventConfig(endpoint, 'publication'), method: 'DELETE', params: order });
    if (response.status !== 204) throw createResponseError(response);
  },

  sendEmail(endpoint, email, idempotencyKey) {
    const config = getEventConfig(endpoint, 'email', { 'Idempotency-Key': idempotencyKey });
    return requestJson<ApiSchemas['EmailReport']>({ ...config, method: 'POST', data: email }, 'recipients');
  },

  getEmail: (endpoint, emailId) =>
    requestJson<ApiSchemas['EmailReport']>(getEventConfig(endpoint, `email/${emailId}`), 'recipients'),
};
