import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createStorage } from './src/platform/storage';
import { Root } from './src/shell/root';
import { createApp } from './src/state/app';

const app = createApp({
  storage: createStorage(),
  services: { serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null },
  now: Date.now,
});

registerRootComponent(() => createElement(Root, { app }));
