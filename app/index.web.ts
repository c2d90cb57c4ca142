import { PATHS, type HostConfig } from '@pfra/core/api/contract';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { secrets } from './src/platform/secrets';
import { createStorage } from './src/platform/storage';
import type { Services } from './src/services/services';
import { Root } from './src/shell/root';
import { createApp } from './src/state/app';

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

createRoot(document.getElementById('root') as HTMLElement).render(createElement(Root, { app }));
