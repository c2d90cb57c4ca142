import fastifyStatic from '@fastify/static';
import { ApiError } from '@pfra/core/api/contract';
import type { Server } from './server';

/** Serves the built app, from the compressed copies that the build makes. */
export async function serveWebApp(server: Server, root: string | undefined): Promise<void> {
  if (root) await server.register(fastifyStatic, { root, preCompressed: true, cacheControl: false });
  server.addHook('onSend', (request, reply, _payload, done) => {
    const isFile = (request.routeOptions.url ?? '/*') === '/*';
    // An asset's name holds a hash of its content.
    const forever = request.url.startsWith('/assets/') && reply.statusCode < 400;
    void reply.header(
      'cache-control',
      !isFile ? 'no-store' : forever ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    done();
  });
  server.setNotFoundHandler((request, reply) => {
    // The app's own addresses, such as /history, all open its one page.
    const isPage =
      request.method === 'GET' &&
      request.headers.accept?.includes('text/html') &&
      !/\.\w+(\?|$)/.test(request.url);
    if (!root || !isPage) throw new ApiError('not_found');
    return reply.sendFile('index.html');
  });
}
