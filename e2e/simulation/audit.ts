// What must hold after every step. It reads storage and the server as plain data, and uses none of the app's merge.
import assert from 'node:assert/strict';

const parsed = new WeakMap();

/** Every record in the world, with the place that holds it and its owner. Each device has a nobody of its own. */
export function survey(server, devices) {
  const held = [];
  for (const { id, backup } of server.accounts.values())
    for (const record of backup.records.values()) held.push({ place: 'server', owner: id, record });
  for (const { name, storage } of devices) {
    for (const entry of storage.entries.values()) {
      const [owner, area] = entry.table.split('/');
      if (area !== 'records') continue;
      if (!parsed.has(entry)) parsed.set(entry, JSON.parse(entry.value));
      held.push({
        place: name,
        owner: owner === 'nobody' ? `nobody on ${name}` : owner,
        record: parsed.get(entry),
      });
    }
  }
  return held;
}

/** Each of these is written once in a run, so it shows where a value came from. */
export function marksOf({ deleted, fields }) {
  if (deleted) return [];
  const texts = ['note', 'birthDate', 'name', 'waist'].map((field) => fields[field]?.value);
  return [fields.result?.value.cardioValue, ...texts].filter(Boolean);
}

export function createAudit() {
  const granted = new Set();
  const deletes = new Set();
  /** The newest tombstone that each record has ever had. It may have taken older edits with it. */
  const buried = new Map();
  /** By device and record, the tombstone that the server had when someone restored the record there. */
  const outlives = new Map();
  const nameOf = ({ owner, record }) => `${owner}/${record.id}`;
  const rank = ({ updatedAt, deleted }) => `${updatedAt} ${Number(deleted)}`;

  /** For each record, the newest version and the newest stamp of each field, wherever they are. */
  function newest(held) {
    const found = new Map();
    const keep = (key, stamp) => stamp > (found.get(key) ?? '') && found.set(key, stamp);
    for (const item of held) {
      keep(nameOf(item), rank(item.record));
      for (const [field, { updatedAt }] of Object.entries(item.record.fields ?? {}))
        keep(`${nameOf(item)}#${field}`, updatedAt);
    }
    return found;
  }

  return {
    /** Someone did, or agreed to, something that gives this owner these values. */
    grant: (owner, marks) => marks.forEach((mark) => granted.add(`${owner}/${mark}`)),
    mayDelete: (owner, id) => deletes.add(`${owner}/${id}`),
    mustOutlive: (place, owner, { id, updatedAt }) => outlives.set(`${place}/${owner}/${id}`, updatedAt),
    /** A later delete, a wipe or a restored server ends that promise. */
    excuse: (part) => [...outlives.keys()].forEach((key) => key.includes(part) && outlives.delete(key)),

    nothingLeaked(held) {
      for (const item of held) {
        const { owner, record } = item;
        for (const mark of marksOf(record))
          assert(granted.has(`${owner}/${mark}`), `${mark} leaked to ${owner}`);
        if (!record.deleted) continue;
        assert(deletes.has(nameOf(item)), `nobody deleted ${nameOf(item)}`);
        assert(
          record.updatedAt > (outlives.get(`${item.place}/${nameOf(item)}`) ?? ''),
          `restored ${nameOf(item)} was deleted again`,
        );
        if (record.updatedAt > (buried.get(nameOf(item)) ?? '')) buried.set(nameOf(item), record.updatedAt);
      }
    },

    /** `forfeit` are the copies that someone chose to destroy, and `moving` those that may change owner. */
    nothingLost(before, after, forfeit, moving) {
      const owed = before.filter((item) => !forfeit(item));
      const now = newest(after);
      for (const [key, stamp] of newest(owed.filter((item) => !moving(item)))) {
        const [name, field] = key.split('#');
        const excused = field && stamp <= (buried.get(name) ?? '');
        assert((now.get(key) ?? '') >= stamp || excused, `${key} at ${stamp} was lost`);
      }
      for (const { place, owner, record } of owed.filter(moving)) {
        const there = after.filter((item) => item.place === place && item.record.id === record.id);
        if (there.some((item) => item.owner === owner && item.record.deleted)) continue;
        // Of two drafts, a deleted account's gives way.
        if (record.kind === 'draft' && there.length > 0) continue;
        for (const [field, { value, updatedAt }] of Object.entries(record.fields ?? {})) {
          const kept = ({ record: { fields } }) =>
            fields?.[field]?.updatedAt >= updatedAt ||
            // An account keeps its own profile values.
            (record.kind === 'profile' && (fields[field]?.value ?? null) !== null);
          assert(value === null || there.some(kept), `${field} of ${record.id} was lost in a move`);
        }
      }
    },
  };
}
