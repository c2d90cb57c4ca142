import { readFileSync } from 'node:fs';
import type { Config } from '../config';
import type { Stores } from './store';

/** Each store's library is large, and loads only when that store is configured. */
export async function configuredStores({ apple, google }: Config): Promise<Stores> {
  const stores: Stores = {};
  if (apple) {
    const { APPLE_URLS, createAppleStore } = await import('./apple');
    stores.apple = createAppleStore({
      bundleId: apple.APPLE_BUNDLE_ID,
      appId: apple.APPLE_APP_ID,
      issuerId: apple.APPLE_ISSUER_ID,
      keyId: apple.APPLE_KEY_ID,
      privateKey: readFileSync(apple.APPLE_KEY_FILE, 'utf8'),
      rootCertificates: apple.APPLE_ROOT_CERTS.split(',').map((file) => readFileSync(file.trim())),
      onlineChecks: true,
      urls: APPLE_URLS,
    });
  }
  if (google) {
    const { createGoogleStore, googleClients } = await import('./google');
    const { credentials, verifier } = googleClients(readFileSync(google.PLAY_KEY_FILE, 'utf8'));
    stores.google = createGoogleStore({
      packageName: google.PLAY_PACKAGE_NAME,
      credentials,
      push: { verifier, audience: google.PLAY_PUSH_AUDIENCE, account: google.PLAY_PUSH_ACCOUNT },
    });
  }
  return stores;
}
