import type { Patch } from '@pfra/core/records/kind';
import { PROFILE, type Profile } from '@pfra/core/records/profile';
import type { App } from '../app';
import { useValues } from '../storage/hooks';

export const updateProfile = ({ database }: App, changes: Patch<Profile>): void =>
  database.change(PROFILE, PROFILE.name, changes);

export const useProfile = (): Profile => useValues<Profile>(PROFILE.name, PROFILE.name);
