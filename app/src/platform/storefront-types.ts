import type { Plan } from '@pfra/core/api/entitlement';

export interface Package {
  plan: Plan;
  /** As the store writes it, with the currency. */
  price: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export type RestoreOutcome = 'restored' | 'cancelled' | 'failed';

export interface Receipt {
  id: string;
  store: 'apple' | 'google';
  token: string;
  /** Its paid time has run out. Only the server can tell whether billing grace follows. */
  lapsed: boolean;
  finish(): Promise<void>;
}

/** The phone's own store. */
export interface Storefront {
  packages(): Promise<Package[]>;
  buy(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Every purchase that is paid for and current, or paid for and not finished. Failing those, one that lapsed lately. */
  receipts(): Promise<Receipt[]>;
  /** A purchase may arrive at any time: a renewal, or a pending one that was paid. */
  onReceipt(listener: () => void): void;
  manage(): Promise<void>;
}
