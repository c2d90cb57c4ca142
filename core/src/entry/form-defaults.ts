import type { Profile } from '../records/profile';
import { EMPTY_FORM, type TestForm } from './test-form';

/** A new form, holding only what the member put in their profile. */
export function formFromProfile(profile: Profile): TestForm {
  return {
    ...EMPTY_FORM,
    sex: profile.sex ?? null,
    height: String(profile.heightIn ?? ''),
    chart: profile.chart ?? EMPTY_FORM.chart,
    altitudeGroup: profile.defaultAltitudeGroup ?? EMPTY_FORM.altitudeGroup,
    strengthEvent: profile.strengthEvent ?? EMPTY_FORM.strengthEvent,
    coreEvent: profile.coreEvent ?? EMPTY_FORM.coreEvent,
    cardioEvent: profile.cardioEvent ?? EMPTY_FORM.cardioEvent,
  };
}

/** A blank form with the same events, at the same place and date. */
export function nextPersonForm(form: TestForm): TestForm {
  const { altitudeGroup, date, strengthEvent, coreEvent, cardioEvent, hamrByLevel } = form;
  return { ...EMPTY_FORM, altitudeGroup, date, strengthEvent, coreEvent, cardioEvent, hamrByLevel };
}
