import { PATHS, type HostConfig } from '@pfra/core/api/contract';
import { afterPaint } from './src/platform/paint';
import { secrets } from './src/platform/secrets';
import { createStorage } from './src/platform/storage';
import type { Services } from './src/services/services';
import { createApp } from './src/state/app';
import { isDrawn, scoreDrawnForm } from './web/drawn-form';

const HOST = 'host';

/** Whatever serves the page says whether there is a backend, and whether it is a sandbox. Offline, its last answer holds. */
async function askHost(): Promise<HostConfig> {
  try {
    const host = (await (await fetch(PATHS.config)).json()) as HostConfig;
    await secrets.set(HOST, JSON.stringify(host)).catch(() => undefined);
    return host;
  } catch (error) {
    const last = await secrets.get(HOST);
    if (last === null) throw error;
    return JSON.parse(last) as HostConfig;
  }
}

async function loadServices(): Promise<Services> {
  const [host, { createApi }, { createServices }, { createWebBilling }] = await Promise.all([
    askHost(),
    import('./src/services/api'),
    import('./src/services/services'),
    import('./src/services/billing-service'),
  ]);
  const api = host.backend ? createApi(location.origin) : null;
  if (!host.sandbox) return createServices(api, createWebBilling(api));
  const { createSandboxBilling } = await import('./src/services/sandbox-billing');
  return createServices(api, createSandboxBilling(secrets, api, Date.now));
}

const app = createApp({ storage: createStorage(), secrets, loadServices, now: () => Date.now() });

/** A stuck store must not hold the screens back. */
const STORE_WAIT_MS = 300;

/** The screens are most of the code. The drawn form shows its score before they run. */
async function start(): Promise<void> {
  if (!isDrawn()) return (await import('./web/screens')).drawAfresh(app);
  const handOver = scoreDrawnForm(app);
  await new Promise<void>((resume) => {
    setTimeout(resume, STORE_WAIT_MS);
    app.database.store.addValueListener('status', () => afterPaint(resume));
  });
  const { adoptDrawnForm } = await import('./web/screens');
  // Keys that came while that code ran have their turn first.
  setTimeout(() => adoptDrawnForm(app, handOver));
}
start().catch(() => document.documentElement.classList.add('unloaded'));
