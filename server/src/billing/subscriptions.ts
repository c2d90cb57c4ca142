import { ApiError, hasCode } from '@pfra/core/api/contract';
import { hasAccess, longestOf, noEntitlement, type Entitlement, type Plan } from '@pfra/core/api/entitlement';
import { DAY_MS } from '@pfra/core/dates';
import { and, eq, isNull, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import { subscriptions } from '../db/schema';
import { createRation, type Asker } from './ration';
import { within, type Store, type StoreKey, type Stores, type StoreStatus } from './store';

type Row = typeof subscriptions.$inferSelect;
type Key = StoreKey & Pick<Row, 'store'>;

const FRESH_MS = DAY_MS / 4;
/** With 4 seconds to check a signature first, a request is answered before its deadline of 14. */
const REFRESH_WAIT_MS = 9000;
const SANDBOX_DAYS: Record<Plan, number> = { monthly: 30, yearly: 365 };
const GONE: StoreStatus = {
  productId: null,
  active: false,
  expiresAt: null,
  willRenew: false,
  unacknowledged: false,
};

const at = ({ store, environment, reference }: Key): SQL | undefined =>
  and(
    eq(subscriptions.store, store),
    eq(subscriptions.environment, environment),
    eq(subscriptions.reference, reference),
  );

const entitlementOf = ({
  active,
  replaced,
  productId,
  expiresAt,
  willRenew,
  checkedAt,
}: Row): Entitlement => ({
  pro: active && !replaced && expiresAt !== null && expiresAt > checkedAt,
  productId,
  expiresAt: expiresAt && expiresAt.toISOString(),
  willRenew,
  checkedAt: checkedAt.toISOString(),
});

export interface Subscriptions {
  /** Answers for a receipt. With a user, it also claims the subscription for them. */
  verify(store: keyof Stores, token: string, asker: Asker, move: boolean): Promise<Entitlement>;
  notified(store: keyof Stores, body: unknown, authorization: string | undefined): Promise<void>;
  /** Throws `store_unavailable` when an outage leaves the answer open. */
  entitlement(userId: string): Promise<Entitlement>;
  /** Through an outage, the last known answer holds for the grace period. */
  mayWrite(userId: string): Promise<boolean>;
  setSandbox(userId: string, plan: Plan | null): Promise<void>;
  /** Tries again the acknowledgements that failed. Play refunds a purchase that has none after three days. */
  acknowledgeWaiting(): Promise<void>;
}

export function createSubscriptions(
  db: Db,
  clock: () => number,
  stores: Stores,
  sandbox: boolean,
): Subscriptions {
  const ration = createRation(clock);

  function storeFor(name: Row['store']): Store {
    const store = name === 'sandbox' ? undefined : stores[name];
    if (!store) throw new ApiError('store_not_configured');
    return store;
  }
  const find = async (key: Key): Promise<Row | undefined> =>
    (await db.select().from(subscriptions).where(at(key)))[0];

  async function save(
    { store, environment, reference }: Key,
    { replaces, ...status }: StoreStatus,
    checkedAt: Date,
  ): Promise<void> {
    const key = { store, environment, reference };
    const target = [subscriptions.store, subscriptions.environment, subscriptions.reference];
    await db.transaction(async (tx) => {
      // Of two answers in flight, the one that was asked for later stands.
      await tx
        .insert(subscriptions)
        .values({ ...key, ...status, checkedAt })
        .onConflictDoUpdate({
          target,
          set: { ...status, checkedAt },
          setWhere: lte(subscriptions.checkedAt, checkedAt),
        });
      if (replaces === undefined) return;
      const [old] = await tx
        .insert(subscriptions)
        .values({ ...key, ...GONE, reference: replaces, replaced: true, checkedAt })
        .onConflictDoUpdate({ target, set: { replaced: true } })
        .returning();
      await tx
        .update(subscriptions)
        .set({ userId: sql`coalesce(${subscriptions.userId}, ${old?.userId ?? null})` })
        .where(at(key));
    });
  }

  /** The one way in which a row changes, so repeated, late and missed notifications do no harm. */
  async function refresh(key: Key): Promise<Row> {
    const store = storeFor(key.store);
    const askedAt = new Date(clock());
    const status = await store.status(key).catch(async (error: unknown) => {
      if (hasCode(error, 'invalid_receipt') && (await find(key))) return GONE;
      throw error;
    });
    await save(key, status, askedAt);
    if (status.unacknowledged) {
      // A failure leaves the mark, for acknowledgeWaiting.
      await store.acknowledge?.(key).then(
        () => db.update(subscriptions).set({ unacknowledged: false }).where(at(key)),
        () => undefined,
      );
    }
    return (await find(key)) as Row;
  }

  /** An answer that comes too late for the request is still saved. */
  const refreshInTime = (key: Key): Promise<Row> => within(REFRESH_WAIT_MS, refresh(key));

  const isStale = (row: Row): boolean =>
    clock() - row.checkedAt.getTime() > FRESH_MS ||
    (entitlementOf(row).pro && Number(row.expiresAt) <= clock());

  async function rowOfReceipt(store: keyof Stores, token: string, asker: Asker): Promise<Row> {
    const { signed, boughtAt = 0, ...named } = await storeFor(store).readReceipt(token);
    const key = { store, ...named };
    const row = await find(key);
    // A row that denies is never enough: the receipt may be for a payment that was made a moment ago.
    const fresh = row && entitlementOf(row).pro && !isStale(row) && boughtAt <= row.checkedAt.getTime();
    if (fresh && asker.userId === null) return row;
    const ask = (): Promise<Row> => refreshInTime(key);
    try {
      return await (row || signed ? ration.real(JSON.stringify(key), ask) : ration.unproven(asker, ask));
    } catch (error) {
      if (fresh && error instanceof ApiError) return row;
      throw error;
    }
  }

  /** The user's subscriptions: those known now, and the last word on those that the store would not confirm. */
  async function survey(userId: string): Promise<{ known: Entitlement[]; unconfirmed: Entitlement[] }> {
    const rows = await db
      .select()
      .from(subscriptions)
      .where(
        and(
          eq(subscriptions.userId, userId),
          eq(subscriptions.replaced, false),
          sandbox ? undefined : ne(subscriptions.store, 'sandbox'),
        ),
      );
    const result = { known: [] as Entitlement[], unconfirmed: [] as Entitlement[] };
    async function sort(row: Row): Promise<void> {
      const last = entitlementOf(row);
      try {
        result.known.push(
          row.store === 'sandbox'
            ? entitlementOf({ ...row, checkedAt: new Date(clock()) })
            : isStale(row)
              ? entitlementOf(await refreshInTime(row))
              : last,
        );
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        result.unconfirmed.push(last);
      }
    }
    await Promise.all(rows.map(sort));
    return result;
  }

  return {
    async verify(store, token, asker, move) {
      const { userId } = asker;
      const row = await rowOfReceipt(store, token, asker);
      if (userId !== null) {
        const free = or(isNull(subscriptions.userId), eq(subscriptions.userId, userId));
        const claimed = await db
          .update(subscriptions)
          .set({ userId })
          .where(and(at(row), move ? undefined : free))
          .returning();
        if (claimed.length === 0) throw new ApiError('owned_elsewhere');
      }
      return entitlementOf(row);
    },
    async notified(store, body, authorization) {
      const key = await storeFor(store).keyOfNotification(body, authorization);
      if (!key) return;
      // A subscription that is not ours needs no second delivery.
      await refreshInTime({ store, ...key }).catch(
        (error: unknown) => hasCode(error, 'invalid_receipt') || Promise.reject(error),
      );
    },
    async entitlement(userId) {
      const { known, unconfirmed } = await survey(userId);
      const best = longestOf(known);
      if (!best && unconfirmed.length > 0) throw new ApiError('store_unavailable');
      return best ?? noEntitlement(clock());
    },
    async mayWrite(userId) {
      const { known, unconfirmed } = await survey(userId);
      return known.some(({ pro }) => pro) || unconfirmed.some((last) => hasAccess(last, clock()));
    },
    async setSandbox(userId, plan) {
      const key = { store: 'sandbox', environment: 'Sandbox', reference: userId } as const;
      const status = plan
        ? {
            ...GONE,
            productId: plan,
            active: true,
            willRenew: true,
            expiresAt: new Date(clock() + SANDBOX_DAYS[plan] * DAY_MS),
          }
        : GONE;
      await save(key, status, new Date(clock()));
      await db.update(subscriptions).set({ userId }).where(at(key));
    },
    async acknowledgeWaiting() {
      const waiting = await db
        .select()
        .from(subscriptions)
        .where(eq(subscriptions.unacknowledged, true))
        .orderBy(subscriptions.checkedAt)
        .limit(100);
      for (const row of waiting)
        await refresh(row).catch((error: unknown) => error instanceof ApiError || Promise.reject(error));
    },
  };
}
