import { appleStandIn } from './apple';
import { googleStandIn } from './google';
import { startApp } from './harness';

export const DAY = 86_400_000;

/** A server that is not a sandbox, with one store's real library talking to its stand-in. */
export async function startWithStore(database, name, { shop: how, ...options } = {}) {
  const shop = await (name === 'apple' ? appleStandIn(how) : googleStandIn(how));
  const app = await startApp(database, { sandbox: false, stores: { [name]: shop.store }, ...options });
  const send = ({ token, payload }) => app.call('POST', `/billing/notifications/${name}`, token, payload);
  return {
    ...app,
    shop,
    send,
    buy: (details) => shop.buy({ until: app.time.now + 30 * DAY, ...details }),
    verify: ({ token }, user, move, remoteAddress) =>
      app.call('POST', '/billing/verify', user?.token, { store: name, token, move }, { remoteAddress }),
    notify: (item, how) => send(shop.notification(item, how)),
  };
}
