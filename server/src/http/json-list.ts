import { Readable } from 'node:stream';
import type { FastifyError, FastifyReply } from 'fastify';
import { asApiError } from './errors';

/** Part of a list. Only the last page has no `next`, and only it may be empty. */
export interface Page {
  /** The items' JSON, with commas. Bytes, because strings that wait for a client make V8 grow its heap severalfold. */
  items: Buffer;
  next?(): Promise<Page>;
}

/**
 * Sends an object of `fields` and one list called `name`. A page is read only when the client has taken the ones
 * before, so memory does not grow with the list. A failure after the first page cuts the connection.
 */
export function sendJsonList(reply: FastifyReply, fields: object, name: string, first: Page): FastifyReply {
  const closing = ']}';
  const opening = JSON.stringify({ ...fields, [name]: [] }).slice(0, -closing.length);

  async function* chunks(page: Page): AsyncGenerator<string | Buffer> {
    yield* [opening, page.items];
    while (page.next) {
      page = await page
        .next()
        .catch((error: FastifyError) => Promise.reject(asApiError(error, reply.request)));
      if (page.items.length > 0) yield* [',', page.items];
    }
    yield closing;
  }
  return reply
    .type('application/json; charset=utf-8')
    .send(first.next ? Readable.from(chunks(first), { objectMode: false }) : opening + first.items + closing);
}
