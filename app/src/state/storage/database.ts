import { faultIn, type AnyKind, type Kind, type Patch } from '@pfra/core/records/kind';
import type { Store } from 'tinybase/store';
import type { Storage, StorageReader } from '../../platform/storage-types';
import { valuesIn } from './cells';
import { createLock } from './lock';
import { migrate, MIGRATIONS, type Migration } from './migrations';
import { createMirror } from './mirror';
import { spaceOf, type Space } from './space';
import { explained, Refusal, StorageError } from './storage-error';
import { PENDING, prefixOf, readOwner, type Owner } from './tables';
import { beginTransaction, type Transaction } from './transaction';
import { createUnwritten } from './unwritten';

export type DatabaseStatus = 'opening' | 'ready' | 'failed' | 'newer';

type Work<T> = (space: Space) => Promise<T> | T;

/**
 * The device's data. Beside its tables, the store has these values: `status`; `owner`; `unwritten`, which says
 * why the latest changes are not in storage; and `toSync`, which counts the writes that the backup needs.
 */
export interface Database {
  store: Store;
  /** Whose data is in view. Null until storage has opened. */
  owner(): Owner | null;
  /** Opens storage, or tries again after a failure. It does not reject: see `status`. */
  open(): Promise<void>;
  /** Shows a kind in the store from now on. It does not reject: see `status`. */
  load<V>(kind: Kind<V>): Promise<void>;
  /** While a long kind loads, shows at once its records that refer to this id, such as a group's members. */
  hurry<V>(kind: Kind<V>, id: string): void;
  /** Shows a patch at once, and has it written after the next frame. */
  change<V>(kind: Kind<V>, id: string, patch: Patch<V>): void;
  /** As `change`, for a record that a form holds and shows itself. The store has it once it is written. */
  keep<V>(kind: Kind<V>, id: string, patch: Patch<V>): void;
  /** A record's stored and unwritten values. */
  values<V>(kind: Kind<V>, id: string): V;
  /** Writes the unwritten changes now. It does not reject: see `unwritten`. */
  flush(): Promise<void>;
  /** Call it when a field loses the focus, and when the app is hidden. */
  leave(): void;
  /**
   * Runs `work` on the data that storage has in view, after the unwritten changes and in one transaction with
   * them. It resolves once everything is on disk. Otherwise nothing is, and it rejects with words for the user.
   */
  transact<T>(work: Work<T>): Promise<T>;
  /** As `transact`, for what a person did to one owner's data: by default, the one on screen. */
  update<T>(work: Work<T>, owner?: Owner | null): Promise<T>;
  /** As `transact`, but it writes nothing, so it also works while writes fail. */
  read<T>(work: Work<T>): Promise<T>;
}

export interface DatabaseOptions {
  storage: Storage;
  now(): number;
  afterPaint(work: () => void): void;
  /** The kinds that the first screen needs. */
  kinds: AnyKind[];
  migrations?: Migration[];
}

export function createDatabase({
  storage,
  now,
  afterPaint,
  kinds,
  migrations = MIGRATIONS,
}: DatabaseOptions): Database {
  const unwritten = createUnwritten(storage.stash);
  const mirror = createMirror(unwritten);
  const { store } = mirror;
  // One step at a time, so that the mirror changes in the order in which storage did.
  const locked = createLock();
  const status = (): DatabaseStatus => store.getValue('status') as DatabaseStatus;
  const setStatus = (next: DatabaseStatus): void => void store.setValue('status', next);
  setStatus('opening');
  kinds.forEach(mirror.follow);

  async function begin(reader: StorageReader): Promise<{ tx: Transaction; owner: Owner }> {
    const tx = beginTransaction(reader);
    await migrate(tx, migrations);
    return { tx, owner: await readOwner(tx) };
  }

  /** Reads the tables that are `wanted` into the mirror, and all of them if the owner has changed. */
  async function refill(wanted: (table: string) => boolean): Promise<void> {
    try {
      const [owner, tables] = await storage.read(async (reader) => {
        const { tx, owner: whose } = await begin(reader);
        const names = mirror
          .tables(whose)
          .filter((table) => whose !== (mirror.owner() ?? whose) || wanted(table));
        return [
          whose,
          await Promise.all(names.map(async (name) => [name, await tx.getAll(name)] as const)),
        ] as const;
      });
      const changed = owner !== (mirror.owner() ?? owner);
      mirror.fill(owner, new Map(tables));
      // What has loaded for one owner is taken to be whole for the next. Otherwise no write waits for a long table.
      if (changed) await mirror.filled();
      setStatus('ready');
    } catch (error) {
      setStatus(error instanceof StorageError ? 'newer' : 'failed');
    }
  }
  const refresh = (wanted: (table: string) => boolean): Promise<void> =>
    locked(async () => {
      const owner = mirror.owner();
      if (status() === 'ready' && owner !== null && mirror.tables(owner).some(wanted)) await refill(wanted);
    });
  /** Another tab writes on every key. What it writes before a reading has its turn shares that reading. */
  const stale = new Set<string>();
  storage.onWrittenElsewhere((tables) => {
    if (stale.size === 0)
      void locked(async () => undefined).then(() => {
        const wanted = new Set(stale);
        stale.clear();
        return refresh((table) => wanted.has(table));
      });
    for (const table of tables) stale.add(table);
  });

  async function run<T>(reader: StorageReader, work: Work<T>) {
    const { tx, owner } = await begin(reader);
    const changes = unwritten.all();
    for (const change of changes)
      await spaceOf(tx, change.owner ?? owner, now()).patch(change.kind, change.id, change.patch);
    return { result: await work(spaceOf(tx, owner, now())), changes, tx };
  }

  async function commit<T>(work: Work<T>): Promise<T> {
    if (status() !== 'ready') throw new StorageError(status() === 'newer' ? 'newer' : 'failed');
    let done!: Awaited<ReturnType<typeof run<T>>>;
    let owner!: Owner;
    const writes = await storage.write(async (reader) => {
      done = await run(reader, work);
      owner = await readOwner(done.tx);
      return done.tx.writes();
    });
    unwritten.drop(done.changes);
    store.delValue('unwritten');
    if (owner !== mirror.owner()) await refill(() => true);
    else
      store.transaction(() => {
        mirror.apply(writes);
        for (const { kind, id } of done.changes) mirror.draw(kind.name, id);
      });
    if (writes.some(({ table, value }) => table === prefixOf(owner) + PENDING && value !== null))
      store.setValue('toSync', (count) => Number(count ?? 0) + 1);
    return done.result;
  }

  const transact = <T>(work: Work<T>): Promise<T> =>
    locked(() =>
      commit(work).catch((cause: unknown) => {
        const error = explained(cause);
        if (error instanceof StorageError && error.reason === 'newer') setStatus('newer');
        if (error instanceof StorageError && unwritten.all().length > 0)
          store.setValue('unwritten', error.message);
        throw error;
      }),
    );

  /** Keys that arrive before a write has its turn share that write. */
  let queued: Promise<void> | null = null;
  const flush = (): Promise<void> =>
    (queued ??= locked(async () => void (queued = null)).then(async () => {
      if (unwritten.all().length > 0) await transact(() => undefined).catch(() => undefined);
    }));

  function keep<V>(kind: Kind<V>, id: string, patch: Patch<V>): void {
    const fault = faultIn(kind as AnyKind, patch);
    if (fault) throw new TypeError(`Not a valid ${fault} for a ${kind.name}`);
    unwritten.add({
      owner: mirror.owner(),
      kind: { name: kind.name, synced: kind.synced, single: kind.single, passing: kind.passing },
      id,
      patch,
    });
    afterPaint(() => void flush());
  }
  const draw = (kind: string, id: string): void => store.transaction(() => mirror.draw(kind, id));

  return {
    store,
    keep,
    flush,
    transact,
    owner: mirror.owner,
    leave() {
      unwritten.stash();
      void flush();
    },
    async open() {
      // There can be a pending mark for every record, and the first screen needs none of them.
      const isMarks = (table: string): boolean => table.endsWith(`/${PENDING}`);
      await locked(() => refill((table) => !isMarks(table)));
      // This stores a migration, and what was typed meanwhile.
      const stored = transact(() => undefined).catch(() => undefined);
      await Promise.all([stored, refresh(isMarks)]);
      await mirror.filled();
    },
    async load(kind) {
      mirror.follow(kind as AnyKind);
      await refresh((table) => !mirror.has(table));
      await mirror.filled(kind.name);
    },
    hurry: (kind, id) => mirror.hurry(kind.name, id),
    change(kind, id, patch) {
      keep(kind, id, patch);
      draw(kind.name, id);
    },
    values(kind, id) {
      draw(kind.name, id);
      return valuesIn(store.getRow(kind.name, id));
    },
    update: (work, owner = mirror.owner()) =>
      transact((space) => {
        if (owner !== null && owner !== space.owner)
          throw new Refusal('That belongs to an account which is no longer signed in here.');
        return work(space);
      }),
    read: (work) =>
      locked(() => storage.read(async (reader) => (await run(reader, work)).result)).catch((cause: unknown) =>
        Promise.reject(cause instanceof StorageError ? cause : new StorageError('failed', cause)),
      ),
  };
}
