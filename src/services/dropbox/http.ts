import { ServiceError } from '../ServiceError';

const DEFAULT_TIMEOUT_MS = 20_000;

interface PostOptions {
  headers: Record<string, string>;
  body: string;
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  text: string;
}

/** Resolves for every HTTP status. Rejects with `offline` or `timeout`. */
export async function sendPost(
  url: string,
  { headers, body, timeoutMs = DEFAULT_TIMEOUT_MS }: PostOptions,
): Promise<HttpResponse> {
  // React Native has no AbortSignal.timeout.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const { signal } = controller;
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body,
      signal,
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, text };
  } catch (cause) {
    throw signal.aborted
      ? new ServiceError('timeout', `POST ${url} exceeded ${timeoutMs} ms`)
      : new ServiceError('offline', `POST ${url} failed`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
