import { PATHS } from '@pfra/core/api/contract';
import { doneReply, eraseBody, pullQuery, pullReply, pushBody, pushReply } from '@pfra/core/api/schemas';
import type { Db } from '../db/database';
import { sendJsonList } from '../http/json-list';
import { DONE, SIGNED_IN as security, type Server } from '../http/server';
import type { BackupAccess } from './access';
import { erase, push } from './backup';
import { pageOf, withBackup } from './stored-backups';

export function syncRoutes(server: Server, db: Db, access: BackupAccess, clock: () => number): void {
  server.get(
    PATHS.records,
    { schema: { security, querystring: pullQuery, response: { 200: pullReply } } },
    async (request, reply) => {
      const { userId, changeToken } = await access.ownerOf(request);
      // Both replies are written as text: this one is the most frequent, and records go out as they are stored.
      if (request.query.since === changeToken)
        return reply.type('application/json; charset=utf-8').send('{"unchanged":true}' as never);
      return sendJsonList(
        reply,
        { unchanged: false, token: changeToken },
        'records',
        await pageOf(db, { userId }),
      );
    },
  );

  server.put(
    PATHS.records,
    { schema: { security, body: pushBody, response: { 200: pushReply } } },
    async (request) => {
      const { since, records } = request.body;
      return withBackup(db, await access.subscriberOf(request), (backup) => push(backup, since, records));
    },
  );

  server.post(
    PATHS.erase,
    { schema: { security, body: eraseBody, response: { 200: doneReply } } },
    async (request) => {
      const { userId } = await access.ownerOf(request);
      await withBackup(db, userId, (backup) => erase(backup, request.body?.since, clock()));
      return DONE;
    },
  );
}
