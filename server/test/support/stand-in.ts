import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

export const QUICK = { timeoutMs: 3000, retryAfterMs: [0, 0] };

export function jwt(header, payload, sign) {
  const data = [header, payload]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${data}.${sign(Buffer.from(data)).toString('base64url')}`;
}

/**
 * A JSON server on loopback. `faults` are used up one a request, then `outage` holds: a status, a status and a
 * body, or 'hang'. Past its `quota` of calls it answers 429.
 */
export async function standIn(answer) {
  const host = { faults: [], outage: null, calls: 0, quota: Infinity };
  const server = createServer((request, response) => {
    host.calls += 1;
    const fault = host.faults.shift() ?? host.outage ?? (host.calls > host.quota && 429);
    if (fault === 'hang') return;
    const [status, body = {}] = fault ? [fault].flat() : answer(request.url);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return Object.assign(host, { url: `http://127.0.0.1:${server.address().port}` });
}
