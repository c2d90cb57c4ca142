import { Readable } from 'node:stream';
import type { FastifyError, FastifyReply } from 'fastify';
import { asApiError } from './errors';

/** Part of a list, as the JSON text of each item. Only the last page has no `next`, and only it may be empty. */
export interface Page {
  items: string[];
  next?(): Promise<Page>;
}

/**
 * Sends an object of `fields` and one list called `name`. A page is read only when the client has taken the ones
 * before, so memory does not grow with the list. A failure after the first page cuts the connection.
 */
export function sendJsonList(reply: FastifyReply, fields: object, name: string, first: Page): FastifyReply {
  const closing = ']}';
  const opening = JSON.stringify({ ...fields, [name]: [] }).slice(0, -closing.length) + first.items.join();

  async function* chunks(): AsyncGenerator<string> {
    yield opening;
    for (let page = first; page.next;) {
      page = await page
        .next()
        .catch((error: FastifyError) => Promise.reject(asApiError(error, reply.request)));
      if (page.items.length > 0) yield `,${page.items.join()}`;
    }
    yield closing;
  }
  return reply
    .type('application/json; charset=utf-8')
    .send(first.next ? Readable.from(chunks(), { objectMode: false }) : opening + closing);
}
