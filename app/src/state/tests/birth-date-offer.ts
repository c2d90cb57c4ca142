import type { CalendarDate } from '@pfra/core/dates';
import { PROFILE } from '@pfra/core/records/profile';
import type { App } from '../app';
import { useProfile } from '../draft/profile';
import { useNote } from '../storage/hooks';

/** Whether a save should lead to the offer of a birth date. */
export function useWantsBirthDate(): boolean {
  const { declined } = useNote('birthDateOffer');
  return useProfile().birthDate === undefined && !declined;
}

export const addBirthDate = ({ database }: App, birthDate: CalendarDate): Promise<void> =>
  database.update((space) => space.patch(PROFILE, PROFILE.name, { birthDate }));

export const declineBirthDate = ({ database }: App): Promise<void> =>
  database.update((space) => space.setNote('birthDateOffer', { declined: true }));
