import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { ApiError } from '@pfra/core/api/contract';
import { PLAY_PRODUCT } from '@pfra/core/api/entitlement';
import { z } from 'zod';
import {
  askStore,
  failureOfStatus,
  PATIENCE,
  within,
  type Failure,
  type Patience,
  type Store,
} from './store';

type AuthClient = InstanceType<typeof auth.OAuth2>;

export interface GoogleSettings {
  packageName: string;
  /** Signs our calls to Play. */
  credentials: AuthClient;
  /** Checks the token on a Pub/Sub push, which must name this audience and this service account. */
  push: { verifier: AuthClient; audience: string; account: string };
  rootUrl?: string;
  patience?: Patience;
}

/** A cancelled subscription runs to its expiry. Every other state, known or not, gives nothing. */
const GRANTING = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Play has one environment; a test purchase has a token like any other. */
const environment = 'Production';

const subject = z.object({ purchaseToken: z.string() }).optional();
const notice = z.object({
  packageName: z.string(),
  subscriptionNotification: subject,
  voidedPurchaseNotification: subject,
});
const pushed = z.object({ message: z.object({ data: z.string() }) });

function noticeIn(body: unknown): z.infer<typeof notice> {
  try {
    return notice.parse(JSON.parse(Buffer.from(pushed.parse(body).message.data, 'base64').toString()));
  } catch {
    throw new ApiError('bad_request');
  }
}

const refusal = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })).default([]) }),
});

/** The reasons that blame the token. A 400 or 404 may also be about our app, as `applicationNotFound` is. */
const BAD_TOKEN = /^(invalid|invalidValue|notFound|purchaseToken\w+|subscriptionInvalidArgument)$/;

function failureOf(error: unknown): Failure {
  const { status, data } = (error as { response?: { status: number; data: unknown } }).response ?? {};
  const errors = refusal.safeParse(data).data?.error.errors;
  const badToken = (status === 400 || status === 404) && errors?.some(({ reason }) => BAD_TOKEN.test(reason));
  // 409 is a purchase that is being updated at this moment.
  if (status === 409) return 'passing';
  // 410 is a subscription that ended too long ago for Play to keep.
  return badToken || (errors && status === 410) ? 'no such purchase' : failureOfStatus(status);
}

export function createGoogleStore({
  packageName,
  credentials,
  push,
  rootUrl,
  patience = PATIENCE,
}: GoogleSettings): Store {
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: credentials,
    rootUrl,
    timeout: patience.timeoutMs,
    retry: false,
  });
  const ask = <T>(call: () => Promise<T>, retryAfterMs: number[] = patience.retryAfterMs): Promise<T> =>
    askStore(
      async () => {
        // A refused service-account key is a 400 too, and must not read as a refused receipt.
        await credentials.getAccessToken().catch(() => Promise.reject(new Error('No access token')));
        return call();
      },
      failureOf,
      { ...patience, retryAfterMs },
    );

  /** The library's `verifyIdToken` in its two steps, since it fails alike for a bad token and an outage. */
  async function isOurPush(authorization: string): Promise<boolean> {
    const { verifier, audience, account } = push;
    const idToken = /^Bearer (.+)$/.exec(authorization)?.[1];
    if (!idToken) return false;
    const { certs } = await within(patience.timeoutMs, verifier.getFederatedSignonCertsAsync()).catch(() =>
      Promise.reject(new ApiError('store_unavailable')),
    );
    const ticket = await verifier
      .verifySignedJwtWithCertsAsync(idToken, certs, audience, verifier.issuers)
      .catch(() => undefined);
    const claims = ticket?.getPayload();
    return claims?.email === account && claims.email_verified === true;
  }

  return {
    readReceipt: async (token) => ({ environment, reference: token, signed: false }),
    async keyOfNotification(body, authorization = '') {
      if (!(await isOurPush(authorization)))
        throw new ApiError('unauthenticated', 'The push token is not valid.');
      const sent = noticeIn(body);
      const reference = (sent.subscriptionNotification ?? sent.voidedPurchaseNotification)?.purchaseToken;
      return sent.packageName === packageName && reference ? { environment, reference } : null;
    },
    async status({ reference: token }) {
      const { data } = await ask(() => purchases.subscriptionsv2.get({ packageName, token }));
      if (!data.lineItems) throw new ApiError('store_unavailable');
      const [item] = data.lineItems
        .filter(({ productId }) => productId === PLAY_PRODUCT)
        .sort((a, b) => (b.expiryTime ?? '').localeCompare(a.expiryTime ?? ''));
      if (!item) throw new ApiError('invalid_receipt');
      const active = GRANTING.includes(data.subscriptionState ?? '');
      return {
        productId: [PLAY_PRODUCT, item.offerDetails?.basePlanId].filter(Boolean).join(':'),
        active,
        expiresAt: item.expiryTime ? new Date(item.expiryTime) : null,
        willRenew: item.autoRenewingPlan?.autoRenewEnabled === true,
        unacknowledged: active && data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
        // A plan change that is not paid yet has replaced nothing.
        replaces: (!data.subscriptionState?.includes('PENDING') && data.linkedPurchaseToken) || undefined,
      };
    },
    // One try, since the buyer is waiting and a failure is tried again later.
    acknowledge: async ({ reference: token }) =>
      void (await ask(
        () =>
          purchases.subscriptions.acknowledge({
            packageName,
            subscriptionId: PLAY_PRODUCT,
            token,
            requestBody: {},
          }),
        [],
      )),
  };
}

/** The clients that talk to Google itself, from a service account's key file. */
export function googleClients(keyJson: string): { credentials: AuthClient; verifier: AuthClient } {
  const transporterOptions = { timeout: PATIENCE.timeoutMs };
  const credentials = new auth.JWT({
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions,
  });
  credentials.fromJSON(JSON.parse(keyJson));
  return { credentials, verifier: new auth.OAuth2({ transporterOptions }) };
}
