import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@pfra/core/api/contract';

export const newToken = (): string => randomBytes(24).toString('hex');

export const newCode = (): string => String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

/** What the database holds in a secret's place. */
export const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('hex');
