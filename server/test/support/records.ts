import { envelopeOf } from '@pfra/core/records/flat-test';
import { recordWith } from '../../../core/test/support';

export const STATUS = { bodyComp: 'met', strength: 'met', core: 'met', cardio: 'met' };

export const at = (ms) => new Date(ms).toISOString();

/** A test as version 1 sends it, stamped at 0. */
export function flatTestWith(changes = {}) {
  const row = recordWith({ updatedAt: at(0) });
  delete row.status;
  return { ...row, ...changes };
}

/** A test as an envelope, stamped at 0. */
export const testEnvelope = (changes = {}) => envelopeOf(flatTestWith({ status: STATUS, ...changes }));

/** The record after a device set these values at `ms`. An address alone makes a new record. */
export const edited = ({ kind, id, fields }, values, ms) => ({
  kind,
  id,
  updatedAt: at(ms),
  deleted: false,
  fields: {
    ...fields,
    ...Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, { value, updatedAt: at(ms) }]),
    ),
  },
});

export const deletedAt = ({ kind, id }, ms) => ({ kind, id, updatedAt: at(ms), deleted: true });

export const profileWith = (values, ms) => edited({ kind: 'profile', id: 'profile' }, values, ms);

export const pull = async (user, since = '') => (await user.call('GET', `/sync/records?since=${since}`)).body;

export const push = async (user, records, since) =>
  (await user.call('PUT', '/sync/records', { since, records })).body;
