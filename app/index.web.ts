import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createStorage } from './src/platform/storage';
import { Root } from './src/shell/root';
import { createApp } from './src/state/app';

const app = createApp({ storage: createStorage(), services: { serverUrl: location.origin }, now: Date.now });

createRoot(document.getElementById('root') as HTMLElement).render(createElement(Root, { app }));
