// What an import would change, in the words of the app's screens.
import { formatDate } from '../../dates';
import { formatValue } from '../../format';
import { SERVICE_NAMES, type Profile } from '../../records/profile';
import { TAG_NAMES, type SavedTest } from '../../records/types';
import type { Described } from '../updates';
import {
  CHART_NAMES,
  SEX_NAMES,
  COMPONENT_NAMES,
  COMPONENTS,
  EVENT_COMPONENTS,
  EVENT_INFO,
  type EventComponent,
} from '../../terms';

export function describeResult(
  test: Pick<SavedTest, 'exempt' | 'didNotFinish' | `${EventComponent}${'Event' | 'Value'}`>,
  component: EventComponent,
): string {
  if (test.exempt[component]) return 'Exempt';
  if (test.didNotFinish[component]) return 'Did not finish';
  const [event, value] = [test[`${component}Event`], test[`${component}Value`]];
  if (value === null) return '';
  // Only a run from before these standards has a time and no event.
  return event ? `${EVENT_INFO[event].shortName} ${formatValue(event, value)}` : formatValue('run2mi', value);
}

export const describeTest = (test: SavedTest): Described => ({
  Date: formatDate(test.date, 'long'),
  Score: test.composite?.toFixed(1),
  Category: test.category,
  Tag: test.tag && TAG_NAMES[test.tag],
  Note: test.note,
  Sex: test.sex && SEX_NAMES[test.sex],
  Age: test.ageAtTest,
  Height: test.heightIn,
  Waist: test.exempt.bodyComp ? 'Exempt' : test.waistIn,
  ...Object.fromEntries(
    EVENT_COMPONENTS.map((component) => [COMPONENT_NAMES[component], describeResult(test, component)]),
  ),
  ...Object.fromEntries(
    COMPONENTS.map((component) => [`${COMPONENT_NAMES[component]} points`, test[`${component}Pts`]]),
  ),
});

export const describeProfile = (profile: Profile): Described => ({
  Sex: profile.sex && SEX_NAMES[profile.sex],
  'Birth date': profile.birthDate && formatDate(profile.birthDate, 'long'),
  Height: profile.heightIn,
  Chart: profile.chart && CHART_NAMES[profile.chart],
  'Altitude group': profile.defaultAltitudeGroup,
  ...Object.fromEntries(
    EVENT_COMPONENTS.map((component) => {
      const event = profile[`${component}Event`];
      return [`${COMPONENT_NAMES[component]} event`, event && EVENT_INFO[event].shortName];
    }),
  ),
  Service: profile.service && SERVICE_NAMES[profile.service],
});
