import { PATHS, type HostConfig } from '@pfra/core/api/contract';
import { createElement } from 'react';
import { flushSync } from 'react-dom';
import { createRoot, hydrateRoot } from 'react-dom/client';
import { secrets } from './src/platform/secrets';
import { createStorage } from './src/platform/storage';
import type { Services } from './src/services/services';
import { Root } from './src/shell/root';
import { createApp } from './src/state/app';
import { isDrawn, takeOver } from './web/take-over';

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

const root = document.getElementById('root') as HTMLElement;
if (isDrawn())
  takeOver(app, () => flushSync(() => hydrateRoot(root, createElement(Root, { app, drawn: true }))));
else {
  root.replaceChildren();
  document.documentElement.classList.remove('undrawn');
  createRoot(root).render(createElement(Root, { app }));
}
