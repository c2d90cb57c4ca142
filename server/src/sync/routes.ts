import { PATHS } from '@pfra/core/api/contract';
import { doneReply, eraseBody, pullQuery, pullReply, pushBody, pushReply } from '@pfra/core/api/schemas';
import type { Db } from '../db/database';
import { DONE, SIGNED_IN as security, type Server } from '../http/server';
import type { BackupAccess } from './access';
import { erase, push } from './backup';
import { snapshotOf, withBackup } from './stored-backups';

export function syncRoutes(server: Server, db: Db, access: BackupAccess, clock: () => number): void {
  server.get(
    PATHS.records,
    { schema: { security, querystring: pullQuery, response: { 200: pullReply } } },
    async (request, reply) => {
      const { userId, changeToken } = await access.ownerOf(request);
      // The reply is written as text, so that the records go out as they are stored, unparsed.
      const send = (json: string): typeof reply =>
        reply.type('application/json; charset=utf-8').send(json as never);
      if (request.query.since === changeToken) return send('{"unchanged":true}');
      const { token, json } = await snapshotOf(db, userId);
      return send(`{"unchanged":false,"token":"${token}","records":${json}}`);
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
