import { PATHS, type HostConfig } from '@pfra/core/api/contract';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { secrets } from './src/platform/secrets';
import { createStorage } from './src/platform/storage';
import type { Services } from './src/services/services';
import { Root } from './src/shell/root';
import { createApp } from './src/state/app';

/** Whatever serves the page says whether there is a backend, and whether it is a sandbox. */
async function loadServices(): Promise<Services> {
  const [host, { createApi }, { createServices }, { createWebBilling }] = await Promise.all([
    fetch(import.meta.env.BASE_URL + PATHS.config.slice(1)).then(
      (response) => response.json() as Promise<HostConfig>,
    ),
    import('./src/services/api'),
    import('./src/services/services'),
    import('./src/services/billing-service'),
  ]);
  const api = host.backend ? createApi(location.origin) : null;
  if (!host.sandbox) return createServices(api, createWebBilling(api));
  const { createSandboxBilling } = await import('./src/services/sandbox-billing');
  return createServices(api, createSandboxBilling(secrets, api, Date.now));
}

const app = createApp({ storage: createStorage(), secrets, loadServices, now: Date.now });

createRoot(document.getElementById('root') as HTMLElement).render(createElement(Root, { app }));
