import { isCalendarDate } from '../dates';
import { isProfileValue, type Profile } from '../records/profile';
import { EMPTY_FORM, type TestForm } from './test-form';

/** A new form, holding only what the member put in their profile. */
export function formFromProfile(profile: Profile): TestForm {
  return {
    ...EMPTY_FORM,
    sex: profile.sex,
    height: profile.heightIn === null ? '' : String(profile.heightIn),
    chart: profile.chart ?? EMPTY_FORM.chart,
    altitudeGroup: profile.defaultAltitudeGroup ?? EMPTY_FORM.altitudeGroup,
    strengthEvent: profile.strengthEvent ?? EMPTY_FORM.strengthEvent,
    coreEvent: profile.coreEvent ?? EMPTY_FORM.coreEvent,
    cardioEvent: profile.cardioEvent ?? EMPTY_FORM.cardioEvent,
  };
}

/** A blank form at the same place and date. */
export function nextPersonForm({ altitudeGroup, date }: TestForm): TestForm {
  return { ...EMPTY_FORM, altitudeGroup, date };
}

function fits(field: keyof TestForm, value: unknown): boolean {
  switch (field) {
    case 'date':
      return value === null || (typeof value === 'string' && isCalendarDate(value));
    case 'sex':
      return isProfileValue(field, value);
    case 'chart':
    case 'strengthEvent':
    case 'coreEvent':
    case 'cardioEvent':
      return value !== null && isProfileValue(field, value);
    case 'altitudeGroup':
      return value !== null && isProfileValue('defaultAltitudeGroup', value);
    case 'exempt':
    case 'didNotFinish':
      return Object.keys(EMPTY_FORM[field]).every(
        (component) => typeof Object(value)[component] === 'boolean',
      );
    default:
      return typeof value === typeof EMPTY_FORM[field];
  }
}

/** The fields of a stored draft that a form can hold. A damaged field costs only itself. */
export function validEdits(stored: unknown): Partial<TestForm> {
  return Object.fromEntries(
    Object.entries(Object(stored)).filter(([field, value]) => fits(field as keyof TestForm, value)),
  );
}
