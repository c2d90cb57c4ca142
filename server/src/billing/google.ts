import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { ApiError } from '@pfra/core/api/contract';
import { PLAY_PRODUCT } from '@pfra/core/api/entitlement';
import { z } from 'zod';
import { askStore, PATIENCE, type Patience, type Store } from './store';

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
  const ask = <T>(call: () => Promise<T>): Promise<T> =>
    askStore(
      async () => {
        // A refused service-account key is a 400 too, and must not read as a refused receipt.
        await credentials.getAccessToken().catch(() => Promise.reject(new Error('No access token')));
        return call();
      },
      (error) => (error as { response?: { status?: number } }).response?.status,
      patience.retryAfterMs,
    );

  return {
    keyOfReceipt: async (token) => ({ environment, reference: token }),
    async keyOfNotification(body, authorization = '') {
      const idToken = /^Bearer (.+)$/.exec(authorization)?.[1];
      const ticket =
        idToken &&
        (await push.verifier.verifyIdToken({ idToken, audience: push.audience }).catch(() => undefined));
      const claims = ticket ? ticket.getPayload() : undefined;
      if (claims?.email !== push.account || !claims.email_verified)
        throw new ApiError('unauthenticated', 'The push token is not valid.');
      const sent = noticeIn(body);
      const reference = (sent.subscriptionNotification ?? sent.voidedPurchaseNotification)?.purchaseToken;
      return sent.packageName === packageName && reference ? { environment, reference } : null;
    },
    async status({ reference: token }) {
      const { data } = await ask(() => purchases.subscriptionsv2.get({ packageName, token }));
      const [item] = (data.lineItems ?? [])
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
    acknowledge: async ({ reference: token }) =>
      void (await ask(() =>
        purchases.subscriptions.acknowledge({
          packageName,
          subscriptionId: PLAY_PRODUCT,
          token,
          requestBody: {},
        }),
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
