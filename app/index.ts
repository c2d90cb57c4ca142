import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import config from './app.json';
import { secrets } from './src/platform/secrets';
import { createStorage } from './src/platform/storage';
import type { Services } from './src/services/services';
import { Root } from './src/shell/root';
import { createApp } from './src/state/app';

async function loadServices(): Promise<Services> {
  const [{ createApi }, { createServices }] = await Promise.all([
    import('./src/services/api'),
    import('./src/services/services'),
  ]);
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '');
  const api = serverUrl ? createApi(serverUrl) : null;

  // A release bundle drops this branch, and the sandbox's code with it.
  if (__DEV__ && process.env.EXPO_PUBLIC_BILLING !== 'store') {
    const { createSandboxBilling } = await import('./src/services/sandbox-billing');
    return createServices(api, createSandboxBilling(secrets, api, Date.now));
  }
  if (!api)
    return createServices(null, (await import('./src/services/billing-service')).createWebBilling(null));
  const [{ createStoreBilling }, { createStorefront }] = await Promise.all([
    import('./src/services/store-billing'),
    import('./src/platform/storefront'),
  ]);
  return createServices(api, createStoreBilling(createStorefront(config.expo.android.package), api));
}

const app = createApp({ storage: createStorage(), secrets, loadServices, now: () => Date.now() });

registerRootComponent(() => createElement(Root, { app }));
