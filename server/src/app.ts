import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { ApiError, MAX_BODY_BYTES, PATHS, type HostConfig } from '@pfra/core/api/contract';
import { doneReply, errorReply } from '@pfra/core/api/schemas';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { AuthContext } from './auth/context';
import { forgetExpiredSecrets } from './auth/mailed-secrets';
import { createOutbox } from './auth/outbox';
import { accountPages } from './auth/pages';
import { createPasswordQueue, type QueueLimits } from './auth/password-queue';
import { authRoutes } from './auth/routes';
import { createSessions } from './auth/sessions';
import { createThrottle } from './auth/throttle';
import { billingRoutes } from './billing/routes';
import type { Stores } from './billing/store';
import { createSubscriptions } from './billing/subscriptions';
import type { Db } from './db/database';
import { logFailure, sendError } from './http/errors';
import { DONE, SIGNED_IN, type Server } from './http/server';
import { policyOfWebApp } from './http/content-policy';
import { serveWebApp } from './http/web-app';
import type { Mailer } from './auth/mailer';
import { createBackupAccess } from './sync/access';
import { flatRoutes } from './sync/flat-routes';
import { syncRoutes } from './sync/routes';

export interface AppOptions {
  db: Db;
  /** Milliseconds since 1970. */
  clock(): number;
  stores: Stores;
  mailer: Mailer | null;
  sandbox?: boolean;
  /** The folder of the built web app. */
  webRoot?: string;
  /** Where links in emails point. By default, the address that the server listens on. */
  publicUrl?: string;
  trustedProxies?: string[];
  log?: { level: string; stream?: { write(line: string): void } };
  /** How often waiting acknowledgements are tried again and old throttle counts dropped. */
  choresEveryMs?: number;
  passwordQueue?: QueueLimits;
  /** The waits before each further try of a refused email. */
  mailRetriesMs?: number[];
}

function repeat(server: Server, everyMs: number, chores: () => Promise<unknown>): void {
  let running: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    running ??= chores()
      .catch((error: unknown) => logFailure(server.log, error, 'Chores failed'))
      .finally(() => (running = null));
  }, everyMs).unref();
  server.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}

export async function createApp(options: AppOptions): Promise<Server> {
  const { db, clock, stores, mailer, sandbox = false } = options;
  const server: Server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    trustProxy: options.trustedProxies ?? false,
    frameworkErrors: sendError,
    // A request is logged by its route: its address may hold a reset token.
    logger: options.log && {
      ...options.log,
      serializers: { req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }) },
    },
  }).withTypeProvider<ZodTypeProvider>();
  server
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(sendError)
    .addHook('onError', async (_request, reply, error) => {
      if (error instanceof ApiError && error.retryAfterSeconds)
        void reply.header('retry-after', String(error.retryAfterSeconds));
    });

  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { ...(await policyOfWebApp(options.webRoot)), 'frame-ancestors': ["'none'"] },
    },
  });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(swagger, {
    openapi: {
      info: { title: 'PFRA backend', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      jsonSchemaTransform({
        ...route,
        schema: { ...route.schema, response: { ...(route.schema?.response as object), default: errorReply } },
      }),
  });
  await serveWebApp(server, options.webRoot);

  const sessions = createSessions(db, clock);
  const throttle = createThrottle(db, clock);
  const outbox = mailer && createOutbox(mailer, server.log, options.mailRetriesMs);
  server.addHook('onClose', async () => outbox?.close());
  const auth: AuthContext = {
    db,
    clock,
    throttle,
    outbox,
    queue: createPasswordQueue(options.passwordQueue),
    origin: () => options.publicUrl ?? server.listeningOrigin,
    confirms: mailer !== null && !sandbox,
  };
  const subscriptions = createSubscriptions(db, clock, stores, sandbox);
  const access = createBackupAccess(auth, sessions, subscriptions);

  // A route that needs a session refuses a stranger before it reads the body.
  server.addHook('onRoute', (route) => {
    if (route.schema?.security === SIGNED_IN)
      route.onRequest = [
        route.onRequest ?? [],
        async (request: FastifyRequest) => void (await sessions.callerOf(request)),
      ].flat();
  });
  authRoutes(server, auth, sessions);
  await server.register(accountPages, { context: auth });
  syncRoutes(server, db, access, clock);
  flatRoutes(server, db, access);
  billingRoutes(server, subscriptions, sessions, sandbox);
  server.get(PATHS.config, { schema: { hide: true } }, (): HostConfig => ({ backend: true, sandbox }));
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
  server.get(PATHS.health, { schema: { response: { 200: doneReply } } }, async () => {
    await db.execute(sql`SELECT 1`).catch(() => Promise.reject(new ApiError('unavailable')));
    return DONE;
  });

  repeat(server, options.choresEveryMs ?? 600_000, () =>
    throttle
      .forgetExpired()
      .then(() => forgetExpiredSecrets(db, clock()))
      .then(subscriptions.acknowledgeWaiting),
  );
  return server;
}
