import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError } from '@pfra/core/api/contract';
import { APPLE_PRODUCTS } from '@pfra/core/api/entitlement';
import { z } from 'zod';
import { askStore, PATIENCE, type Patience, type Store, type StoreKey } from './store';

export interface AppleSettings {
  bundleId: string;
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
  /** Whether certificates are checked for revocation, which needs Apple's servers. */
  onlineChecks: boolean;
  urls: Record<'Production' | 'Sandbox', string>;
  patience?: Patience;
}

export const APPLE_URLS: AppleSettings['urls'] = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

const notification = z.object({ signedPayload: z.string() });

export function createAppleStore(settings: AppleSettings): Store {
  const { bundleId, patience = PATIENCE } = settings;

  // The library's Xcode and LocalTesting verifiers skip the signature, so only these two exist.
  const environments = ([Environment.PRODUCTION, Environment.SANDBOX] as const).map((name) => {
    // The library has neither a time-out nor a setting for its address.
    class Client extends AppStoreServerAPIClient {
      protected override async makeFetchRequest(
        path: string,
        query: URLSearchParams,
        method: string,
        _body: unknown,
        headers: Record<string, string>,
      ): Promise<never> {
        return (await fetch(`${settings.urls[name]}${path}?${query}`, {
          method,
          headers,
          signal: AbortSignal.timeout(patience.timeoutMs),
        })) as never;
      }
    }
    return {
      name,
      verifier: new SignedDataVerifier(
        settings.rootCertificates,
        settings.onlineChecks,
        name,
        bundleId,
        settings.appId,
      ),
      client: new Client(settings.privateKey, settings.keyId, settings.issuerId, bundleId, name),
    };
  });

  /** App Review buys in the sandbox against the production server, so the signed data picks the environment. */
  async function verified(
    read: (verifier: SignedDataVerifier) => Promise<string | undefined>,
  ): Promise<StoreKey | null> {
    for (const { name, verifier } of environments) {
      try {
        const reference = await read(verifier);
        return reference === undefined ? null : { environment: name, reference };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
          throw new ApiError('store_unavailable');
      }
    }
    throw new ApiError('invalid_receipt');
  }
  const referenceIn = async (
    verifier: SignedDataVerifier,
    signed: string | undefined,
  ): Promise<string | undefined> =>
    signed === undefined
      ? undefined
      : (await verifier.verifyAndDecodeTransaction(signed)).originalTransactionId;

  return {
    async keyOfReceipt(token) {
      const key = await verified((verifier) => referenceIn(verifier, token));
      if (!key) throw new ApiError('invalid_receipt');
      return key;
    },
    async keyOfNotification(body) {
      const signed = notification.safeParse(body).data?.signedPayload;
      if (signed === undefined) throw new ApiError('bad_request');
      return verified(async (verifier) =>
        referenceIn(
          verifier,
          (await verifier.verifyAndDecodeNotification(signed)).data?.signedTransactionInfo,
        ),
      );
    },
    async status({ environment, reference }) {
      const found = environments.find(({ name }) => name === environment);
      if (!found) throw new ApiError('invalid_receipt');
      const { client, verifier } = found;
      const statusOf = (error: unknown): number | undefined =>
        error instanceof APIException ? error.httpStatusCode : undefined;
      const { data = [] } = await askStore(
        () => client.getAllSubscriptionStatuses(reference),
        statusOf,
        patience.retryAfterMs,
      );
      const last = data
        .flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === reference);
      if (!last?.signedTransactionInfo || !last.signedRenewalInfo) throw new ApiError('invalid_receipt');

      const [transaction, renewal] = await Promise.all([
        verifier.verifyAndDecodeTransaction(last.signedTransactionInfo),
        verifier.verifyAndDecodeRenewalInfo(last.signedRenewalInfo),
      ]).catch(() => Promise.reject(new ApiError('store_unavailable')));
      const productId = Object.values(APPLE_PRODUCTS).find((product) => product === transaction.productId);
      if (!productId) throw new ApiError('invalid_receipt');

      const inGrace = last.status === Status.BILLING_GRACE_PERIOD;
      const until = inGrace ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
      return {
        productId,
        active: (inGrace || last.status === Status.ACTIVE) && transaction.revocationDate === undefined,
        expiresAt: until === undefined ? null : new Date(until),
        willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
        unacknowledged: false,
      };
    },
  };
}
