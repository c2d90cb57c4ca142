import { ApiError } from '@pfra/core/api/contract';
import { sendError } from './errors';
import type { Server } from './server';

const ANSWER_MS = 14_000;
const CLOSE_MS = ANSWER_MS + 1000;
/** A reply whose file is still being opened has these already. */
const BODY_HEADERS = ['content-type', 'content-encoding', 'content-length', 'etag', 'last-modified'];

/**
 * Refuses a request that has had no answer in time, whatever it waits for. Its work may still finish. Fastify's
 * `handlerTimeout` would also cut a slow upload short, and log the late outcome with its address or query.
 */
export function answerInTime(server: Server, limitMs = ANSWER_MS): void {
  server.addHook('onRequest', (request, reply, done) => {
    const timer = setTimeout(() => {
      if (reply.raw.headersSent) return;
      const isUploading = request.raw.readableFlowing && !request.raw.complete;
      if (isUploading) return void timer.refresh();
      request.log.error(`${request.method} ${request.routeOptions.url} took too long`);
      request.log.level = 'silent';
      for (const name of BODY_HEADERS) reply.removeHeader(name).raw.removeHeader(name);
      sendError(new ApiError('unavailable'), request, reply);
    }, limitMs).unref();
    reply.raw.once('close', () => clearTimeout(timer));
    done();
  });
}

/** Lets `close` wait for the requests under way, but not for their kept-alive connections or a stalled client. */
export function closeInTime(server: Server): void {
  server.addHook('preClose', (done) => {
    const sweep = setInterval(() => server.server.closeIdleConnections(), 100).unref();
    const limit = setTimeout(() => server.server.closeAllConnections(), CLOSE_MS).unref();
    server.server.once('close', () => [sweep, limit].forEach(clearTimeout));
    done();
  });
}
