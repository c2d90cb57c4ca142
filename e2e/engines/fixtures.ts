import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { test as base } from '@playwright/test';
import Fastify from 'fastify';
import { ROOT } from '../../scripts/run';
import { serve } from '../../scripts/serve';
import { drive } from './drive';
import { openFirefox } from './firefox';
import { openWebKit } from './webkit';

const ENGINES = { webkit: openWebKit, firefox: openFirefox };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  folder: async ({}, use) => {
    const folder = mkdtempSync(join(tmpdir(), 'pfra-engine-'));
    await use(folder);
    rmSync(folder, { recursive: true, maxRetries: 5 });
  },
  /** Each test has its own, since it may stop it. */
  server: async ({ folder }, use) => {
    const server = await serve(['--sandbox', '--data', join(folder, 'data')]);
    await use(server);
    await server.stop();
  },
  /** Plain static hosting, which starts at once. `holdCode` returns the function that lets the code through. */
  // eslint-disable-next-line no-empty-pattern -- as above
  host: async ({}, use) => {
    let held;
    const host = Fastify({ forceCloseConnections: true })
      .addHook('onRequest', async ({ url }) => void (url.endsWith('.js') && (await held)))
      .register(fastifyStatic, { root: `${ROOT}app/dist`, redirect: true });
    function holdCode() {
      let release;
      held = new Promise((resolve) => (release = resolve));
      return release;
    }
    await use({ url: await host.listen({ host: '127.0.0.1', port: 0 }), holdCode });
    await host.close();
  },
  /** A new browser of the project's engine, with none of the user's settings, proxies or desktop. */
  app: async ({ folder, viewport }, use, info) => {
    const env = { PATH: process.env.PATH, HOME: folder, LANG: 'C.UTF-8' };
    const engine = await ENGINES[info.project.name]({ viewport, env });
    try {
      await use(drive(engine));
      if (info.status !== info.expectedStatus)
        writeFileSync(info.outputPath('screen.png'), await engine.screenshot());
    } finally {
      await engine.close();
    }
  },
});
