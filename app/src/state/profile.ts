import { changeProfile, profileOf, type Profile, type StampedProfile } from '@pfra/core/records/profile';
import { perApp, useApp, type App } from './app';
import { VALUES } from './device';
import { parseStoredObject, type Transaction } from './transaction';
import { derive, useWatched } from './watched';

const KEY = 'profile';

export async function readProfile(tx: Pick<Transaction, 'get'>): Promise<StampedProfile> {
  return parseStoredObject(await tx.get(VALUES, KEY));
}

export function putProfile(tx: Transaction, profile: StampedProfile): void {
  tx.put(VALUES, KEY, profile);
}

export const profileFor = perApp(({ device }) =>
  derive([device.watchEntry(VALUES, KEY)], (json): Profile => profileOf(parseStoredObject(json))),
);

export function updateProfile({ device, now }: App, changes: Partial<Profile>): Promise<void> {
  return device.transact(async (tx) => putProfile(tx, changeProfile(await readProfile(tx), changes, now())));
}

export const useProfile = (): Profile => useWatched(profileFor(useApp()));
