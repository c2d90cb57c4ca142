import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** The web app's content security policy. The build writes it into the page and the server sends it as a header. */
export function policyOf(page: string): Record<string, string[]> {
  const inline = [...page.matchAll(/<script>(.*?)<\/script>/gs)].map(
    ([, code = '']) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`,
  );
  return {
    'default-src': ["'self'"],
    'script-src': ["'self'", ...inline],
    // react-native-web writes its styles at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:'],
    'object-src': ["'none'"],
    'base-uri': ["'self'"],
    'form-action': ["'self'"],
  };
}

export const policyOfWebApp = async (root: string | undefined): Promise<Record<string, string[]>> =>
  policyOf(root ? await readFile(join(root, 'index.html'), 'utf8') : '');
