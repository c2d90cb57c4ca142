import type { Secrets } from './storage-types';

/** Browsers have no keychain. The page's security policy keeps other scripts away from this. */
export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(`pfra.${key}`),
  set: async (key, value) =>
    value === null ? localStorage.removeItem(`pfra.${key}`) : localStorage.setItem(`pfra.${key}`, value),
};
