import { ApiError, hasCode, PATHS } from '@pfra/core/api/contract';
import { entitlementReply } from '@pfra/core/api/schemas';
import type { Receipt, Storefront } from '../platform/storefront-types';
import type { Api } from './api';
import { askAccount, leaveOpen, noFindings, type BillingService, type Findings } from './billing-service';

export function createStoreBilling(storefront: Storefront, api: Api): BillingService {
  async function verify(
    receipt: Receipt,
    token: string | null,
    move: boolean,
    findings: Findings,
  ): Promise<void> {
    const { id, store, token: proof, lapsed } = receipt;
    try {
      findings.answers.push(
        await api('POST', PATHS.verify, entitlementReply, token, { store, token: proof, move }),
      );
    } catch (error) {
      if (hasCode(error, 'owned_elsewhere')) {
        // Whoever holds the purchase still gets its features on this phone.
        await verify(receipt, null, false, findings);
        if (!lapsed || findings.answers.some(({ pro }) => pro)) findings.ownedElsewhere = true;
        return;
      }
      // A store that the server lacks is a refusal, never a grant, but the purchase stays unfinished for later.
      if (hasCode(error, 'store_not_configured'))
        return void (findings.problem = (error as ApiError).message);
      if (!(error instanceof ApiError && ['invalid_receipt', 'bad_request'].includes(error.code))) {
        if (!lapsed) findings.purchases.push({ id, answered: false });
        return leaveOpen(findings, error);
      }
      findings.problem = error.message;
    }
    findings.purchases.push({ id, answered: true });
    // An unfinished purchase is offered again at the next check.
    await receipt.finish().catch(() => undefined);
  }

  return {
    kind: 'store',
    getOfferings: storefront.packages,
    purchasePackage: storefront.buy,
    restorePurchases: storefront.restore,
    onPurchase: storefront.onReceipt,
    manage: storefront.manage,
    async check(token, move) {
      const findings = noFindings();
      const receipts = await storefront.receipts().catch((error: unknown) => leaveOpen(findings, error));
      for (const receipt of receipts ?? []) await verify(receipt, token, move, findings);
      return askAccount(api, token, findings);
    },
  };
}
