import { ApiError, ERRORS } from '@pfra/core/api/contract';
import { errorReply } from '@pfra/core/api/schemas';

/** No answer came from our server. A captive portal's reply counts as none. */
export class Unreachable extends Error {
  constructor() {
    super('The server cannot be reached. Check your connection and try again.');
  }
}

interface Shape<T> {
  safeParse(value: unknown): { data?: T };
}

export type Api = <T>(
  method: 'GET' | 'POST' | 'PUT',
  path: string,
  reply: Shape<T>,
  token: string | null,
  body?: unknown,
) => Promise<T>;

const TIMEOUT_MS = 30_000;

/** Its calls throw an ApiError for our server's own refusal, and Unreachable for anything else. */
export function createApi(serverUrl: string, send: typeof fetch = (...args) => fetch(...args)): Api {
  return async (method, path, reply, token, body) => {
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), TIMEOUT_MS);
    const answer = await send(serverUrl + path, {
      method,
      signal: patience.signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    })
      .then(async (response) => ({
        status: response.status,
        retryAfter: Number(response.headers.get('retry-after')) || undefined,
        json: (await response.json()) as unknown,
      }))
      .catch(() => null)
      .finally(() => clearTimeout(timer));

    const data = answer?.status === 200 ? reply.safeParse(answer.json).data : undefined;
    if (data !== undefined) return data;
    const refusal = errorReply.safeParse(answer?.json).data;
    throw refusal && ERRORS[refusal.code][0] === answer?.status
      ? new ApiError(refusal.code, refusal.message, answer.retryAfter)
      : new Unreachable();
  };
}
