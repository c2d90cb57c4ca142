import { once } from 'node:events';
import { request } from 'node:http';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { answerInTime } from '../src/http/deadlines';

async function serverWith(handler) {
  const log = [];
  const server = Fastify({ logger: { level: 'warn', stream: { write: (line) => log.push(line) } } });
  answerInTime(server.post('/', handler), 50);
  onTestFinished(() => server.close());
  return { log, url: await server.listen({ host: '127.0.0.1', port: 0 }) };
}

test.each(['resolve', 'reject'])(
  'a late request is refused, and logs no secret if it does %s',
  async (end) => {
    const work = {};
    const { url, log } = await serverWith(
      () => new Promise((resolve, reject) => Object.assign(work, { resolve, reject })),
    );
    const reply = await fetch(`${url}/?token=secret`, { method: 'POST' });
    expect([reply.status, (await reply.json()).code]).toEqual([503, 'unavailable']);
    work[end](new Error('secret'));
    await sleep(0);
    expect(log.map((line) => JSON.parse(line).msg)).toEqual(['POST / took too long']);
  },
);

test('a slow upload is not cut short', async () => {
  const { url } = await serverWith(({ body }) => body);
  const upload = request(url, { method: 'POST', agent: false, headers: { 'content-type': 'text/plain' } });
  const answered = once(upload, 'response');
  upload.write('slow ');
  await sleep(200);
  upload.end('link');
  expect(await text((await answered)[0])).toBe('slow link');
});

test('a file that is slow to open is refused without its headers', async () => {
  const { url } = await serverWith((_request, reply) =>
    reply
      .headers({ 'content-type': 'text/html', 'content-encoding': 'br', 'content-length': 5000, etag: '"a"' })
      .send(new PassThrough()),
  );
  const reply = await fetch(url, { method: 'POST' });
  expect([reply.status, reply.headers.get('etag')]).toEqual([503, null]);
  expect((await reply.json()).code).toBe('unavailable');
});
