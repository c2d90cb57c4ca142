import type { Plan } from '@pfra/core/api/entitlement';

export interface Package {
  plan: Plan;
  /** As the store writes it, with the currency. */
  price: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

export interface Receipt {
  id: string;
  store: 'apple' | 'google';
  token: string;
  finish(): Promise<void>;
}

/** The phone's own store. */
export interface Storefront {
  packages(): Promise<Package[]>;
  buy(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<void>;
  /** Every purchase that is paid for and current, or paid for and not finished. */
  receipts(): Promise<Receipt[]>;
  /** A purchase may arrive at any time: a renewal, or a pending one that was paid. */
  onReceipt(listener: () => void): void;
  manage(): Promise<void>;
}
