import type { KeyObject } from 'node:crypto';
import {
  APIError,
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
import {
  askStore,
  failureOfStatus,
  PATIENCE,
  within,
  type Failure,
  type Patience,
  type Receipt,
  type Store,
} from './store';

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

/** Any other code is about our request or our app, and says nothing of the purchase. */
const FAILURES: Partial<Record<number, Failure>> = {
  [APIError.INVALID_TRANSACTION_ID]: 'no such purchase',
  [APIError.INVALID_ORIGINAL_TRANSACTION_ID]: 'no such purchase',
  [APIError.ACCOUNT_NOT_FOUND]: 'no such purchase',
  [APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND]: 'no such purchase',
  [APIError.TRANSACTION_ID_NOT_FOUND]: 'no such purchase',
  [APIError.ACCOUNT_NOT_FOUND_RETRYABLE]: 'passing',
  [APIError.APP_NOT_FOUND_RETRYABLE]: 'passing',
  [APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE]: 'passing',
};

const failureOf = (error: unknown): Failure =>
  error instanceof APIException
    ? (FAILURES[error.apiError ?? 0] ?? failureOfStatus(error.httpStatusCode))
    : 'passing';

/**
 * Only a chain that is not Apple's shows a forgery. The library also refuses for good when a certificate of
 * Apple's has expired, or when the revocation service's reply is unreadable or out of date.
 */
class Verifier extends SignedDataVerifier {
  protected override verifyCertificateChain(
    ...chain: Parameters<SignedDataVerifier['verifyCertificateChain']>
  ): Promise<KeyObject> {
    return super.verifyCertificateChain(...chain).catch((error: unknown) => {
      if (error instanceof VerificationException && error.status === VerificationStatus.VERIFICATION_FAILURE)
        throw error;
      throw new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE);
    });
  }
}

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
      verifier: new Verifier(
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
  async function firstVerified(
    read: (verifier: Verifier) => Promise<string | undefined>,
  ): Promise<Receipt | null> {
    for (const { name, verifier } of environments) {
      try {
        const transaction = await read(verifier);
        if (transaction === undefined) return null;
        const { originalTransactionId: reference, purchaseDate } =
          await verifier.verifyAndDecodeTransaction(transaction);
        return reference === undefined
          ? null
          : { environment: name, reference, signed: true, boughtAt: purchaseDate };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE)
          throw new ApiError('store_unavailable');
      }
    }
    throw new ApiError('invalid_receipt');
  }
  // By itself, the library waits 30 seconds for the revocation service.
  const verified: typeof firstVerified = (read) => within(patience.timeoutMs, firstVerified(read));

  return {
    async readReceipt(token) {
      const receipt = await verified(async () => token);
      if (!receipt) throw new ApiError('invalid_receipt');
      return receipt;
    },
    async keyOfNotification(body) {
      const signed = notification.safeParse(body).data?.signedPayload;
      if (signed === undefined) throw new ApiError('bad_request');
      return verified(
        async (verifier) => (await verifier.verifyAndDecodeNotification(signed)).data?.signedTransactionInfo,
      );
    },
    async status({ environment, reference }) {
      const found = environments.find(({ name }) => name === environment);
      if (!found) throw new ApiError('invalid_receipt');
      const { client, verifier } = found;
      const { data } = await askStore(
        () => client.getAllSubscriptionStatuses(reference),
        failureOf,
        patience,
      );
      if (!data) throw new ApiError('store_unavailable');
      const last = data
        .flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === reference);
      if (!last) throw new ApiError('invalid_receipt');
      if (!last.signedTransactionInfo || !last.signedRenewalInfo) throw new ApiError('store_unavailable');

      const [transaction, renewal] = await within(
        patience.timeoutMs,
        Promise.all([
          verifier.verifyAndDecodeTransaction(last.signedTransactionInfo),
          verifier.verifyAndDecodeRenewalInfo(last.signedRenewalInfo),
        ]),
      ).catch(() => Promise.reject(new ApiError('store_unavailable')));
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
