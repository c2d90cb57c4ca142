// A stand-in for Google Play on loopback, written from its library's types and documented states.
import { generateKeyPairSync, sign } from 'node:crypto';
import { auth } from '@googleapis/androidpublisher';
import { createGoogleStore } from '../../src/billing/google';
import { jwt, QUICK, standIn } from './stand-in';

const PACKAGE = 'app.pfracalculator';
const PUSH = { audience: 'https://pfra.example/push', account: 'push@example.com' };
const [TRUSTED, STRANGER] = [1, 2].map(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));
const STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  retry: 'ON_HOLD',
  grace: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};

export const playError = (code, reason) => [code, { error: { code, message: reason, errors: [{ reason }] } }];

export async function googleStandIn({ patience = QUICK } = {}) {
  const subscriptions = new Map();
  const host = await standIn((path) => {
    if (path === '/certs') return [200, { key: TRUSTED.publicKey.export({ type: 'spki', format: 'pem' }) }];
    const [, token, acknowledge] = /\/tokens\/([\w-]+)(:acknowledge)?/.exec(path);
    const item = subscriptions.get(token);
    if (!item || item.otherApp || item.forged || !path.includes(PACKAGE)) return playError(400, 'invalid');
    if (acknowledge) {
      item.acknowledged = !item.refusesAcknowledgement;
      return [item.acknowledged ? 200 : 503, {}];
    }
    return [
      200,
      {
        subscriptionState: `SUBSCRIPTION_STATE_${STATES[item.state] ?? item.state}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${item.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
        linkedPurchaseToken: item.replaces,
        lineItems: [
          {
            productId: item.otherProduct ? 'other.product' : 'pfra.pro',
            expiryTime: new Date(item.until).toISOString(),
            offerDetails: { basePlanId: item.plan },
            autoRenewingPlan: { autoRenewEnabled: item.state !== 'cancelled' },
          },
        ],
      },
    ];
  });

  // With a token in hand and its key list on loopback, neither client has a reason to call Google.
  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: 'token' });
  const verifier = new auth.OAuth2({ endpoints: { oauth2FederatedSignonPemCertsUrl: `${host.url}/certs` } });

  function buy(details) {
    const item = { token: crypto.randomUUID(), plan: 'monthly', state: 'active', ...details };
    subscriptions.set(item.token, item);
    return item;
  }
  return {
    host,
    buy,
    credentials,
    store: createGoogleStore({
      packageName: PACKAGE,
      credentials,
      push: { ...PUSH, verifier },
      rootUrl: host.url,
      patience,
    }),
    changePlan: (item, plan) => buy({ plan, until: item.until, replaces: item.token }),
    notification(item, { forged = false, claims = {}, packageName = PACKAGE } = {}) {
      const now = Math.floor(Date.now() / 1000);
      const payload = {
        iss: 'https://accounts.google.com',
        aud: PUSH.audience,
        email: PUSH.account,
        email_verified: true,
        iat: now,
        exp: now + 3600,
        ...claims,
      };
      const token = jwt({ alg: 'RS256', kid: 'key' }, payload, (data) =>
        sign('sha256', data, (forged ? STRANGER : TRUSTED).privateKey),
      );
      const data = Buffer.from(
        JSON.stringify({ packageName, subscriptionNotification: { purchaseToken: item.token } }),
      ).toString('base64');
      return { token, payload: { message: { data } } };
    },
  };
}
