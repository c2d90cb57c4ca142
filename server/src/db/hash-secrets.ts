// The data step from version 2 to 3. It names the tables as they are at that step, whatever schema.ts says later.
import { sql } from 'drizzle-orm';
import type { Db } from './database';

/** Afterwards session and reset tokens are held as SHA-256 in hexadecimal. */
export async function hashSecrets(tx: Db): Promise<void> {
  await tx.execute(sql`UPDATE sessions SET token = encode(sha256(convert_to(token, 'UTF8')), 'hex')`);
  // A link from before the last change of password must not outlive it.
  await tx.execute(sql`
    DELETE FROM verifications USING credentials
    WHERE credentials.user_id = verifications.value AND verifications.created_at < credentials.updated_at`);
  // Reset tokens were held as the same hash in unpadded base64url.
  await tx.execute(sql`
    UPDATE verifications SET identifier = encode(decode(translate(identifier, '-_', '+/') || '=', 'base64'), 'hex')
    WHERE identifier ~ '^[A-Za-z0-9_-]{43}$'`);
}
