import { ApiError } from '@pfra/core/api/contract';

const WINDOW_MS = 60_000;

/**
 * Questions to a store in a window. Accounts and addresses are cheap, so each kind also has a total. The totals
 * are apart, which leaves signing in as a way past a signed-out flood.
 */
const LIMITS = { subscription: 10, address: 10, signedOut: 60, account: 10, signedIn: 60 };

type Share = [kind: keyof typeof LIMITS, name?: string];

export interface Asker {
  userId: string | null;
  address: string;
}

/** Keeps receipts from using up a store's quota. Past a limit, its calls throw `too_many_attempts`. */
export interface Ration {
  /** For a subscription known to be real, which nobody without its receipt can hold up. */
  real<T>(subscription: string, ask: () => Promise<T>): Promise<T>;
  /** For a token that anyone could have made up. It stops counting once the store knows it. */
  unproven<T>(asker: Asker, ask: () => Promise<T>): Promise<T>;
}

/** The counts are in memory, so that junk costs no database write. */
export function createRation(clock: () => number): Ration {
  let window = { startedAt: clock(), counts: new Map<string, number>() };

  /** Takes one from every share or from none, and returns the function that gives them back. */
  function take(...shares: Share[]): () => void {
    if (Math.abs(clock() - window.startedAt) >= WINDOW_MS) window = { startedAt: clock(), counts: new Map() };
    const { counts } = window;
    const used = (share: Share): number => counts.get(share.join()) ?? 0;
    const add = (amount: number): void =>
      shares.forEach((share) => counts.set(share.join(), used(share) + amount));
    if (shares.some((share) => used(share) >= LIMITS[share[0]]))
      throw new ApiError(
        'too_many_attempts',
        'Too many purchases were checked. Try again in a minute.',
        WINDOW_MS / 1000,
      );
    add(1);
    return () => add(-1);
  }

  return {
    async real(subscription, ask) {
      take(['subscription', subscription]);
      return ask();
    },
    async unproven({ userId, address }, ask) {
      const giveBack =
        userId === null ? take(['address', address], ['signedOut']) : take(['account', userId], ['signedIn']);
      const answer = await ask();
      giveBack();
      return answer;
    },
  };
}
