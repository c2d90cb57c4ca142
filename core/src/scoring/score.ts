import type { Standards } from '../standards/types';
import { COMPONENTS, type Category } from '../terms';
import { scoreBody } from './body';
import { BLANK, scoreEvent } from './event';
import type { BodyScore, ComponentScore, Score, TestInput } from './types';

const EXEMPT: ComponentScore = { status: 'exempt', tenths: null };

/** Earned ÷ available × 100, half up to a tenth. */
function prorate(earnedTenths: number, availableTenths: number): number {
  return Math.floor((earnedTenths * 2000 + availableTenths) / (availableTenths * 2));
}

/** The category that a composite earns when no minimum is missed (3.6.1). */
export function categoryFor(compositeTenths: number, edition: Standards): Category {
  if (compositeTenths >= edition.excellentTenths) return 'Excellent';
  return compositeTenths >= edition.passTenths ? 'Satisfactory' : 'Unsatisfactory';
}

/** Whether the walk counts in this test, which then cannot be Excellent. */
export const isWalked = (input: TestInput): boolean =>
  input.cardioEvent === 'walk2km' && !input.exempt.cardio;

function combine(
  components: Score['components'],
  body: BodyScore | null,
  walked: boolean,
  edition: Standards,
): Score {
  let earnedTenths = 0;
  let availableTenths = 0;
  let complete = true;
  let finished = true;
  let minimumsMet = true;
  for (const component of COMPONENTS) {
    const { status, tenths } = components[component];
    earnedTenths += tenths ?? 0;
    if (status !== 'exempt' && !(walked && component === 'cardio'))
      availableTenths += edition.maxTenths[component];
    if (status === 'blank') complete = false;
    if (status === 'dnf') finished = false;
    if (status === 'dnf' || status === 'missed') minimumsMet = false;
  }
  const compositeTenths = complete && availableTenths > 0 ? prorate(earnedTenths, availableTenths) : null;

  let category: Category = compositeTenths === null ? 'Pending' : categoryFor(compositeTenths, edition);
  // A member who stops leaves the rest blank, and the test is Unsatisfactory all the same (3.10.4, 3.15.13).
  if (!finished || (complete && !minimumsMet)) category = 'Unsatisfactory';
  // 3.7.3, 3.10.1
  if (walked && category === 'Excellent') category = 'Satisfactory';

  const prorated = compositeTenths !== null && availableTenths < 1000;
  return {
    components,
    body,
    earnedTenths,
    availableTenths,
    compositeTenths,
    prorated,
    minimumsMet,
    category,
    tier2: 'none',
  };
}

export function scoreTest(input: TestInput): Score {
  const { edition, exempt, heightIn, waistIn, sex, bodyFatPct } = input;
  const body =
    exempt.bodyComp || heightIn === null || waistIn === null ? null : scoreBody(heightIn, waistIn, edition);
  // Body composition has no minimum (3.7.1).
  const measured: ComponentScore = body ? { status: 'met', tenths: body.tenths } : BLANK;
  const components = {
    bodyComp: exempt.bodyComp ? EXEMPT : measured,
    strength: exempt.strength ? EXEMPT : scoreEvent(input.strengthEvent, input.strengthValue, input),
    core: exempt.core ? EXEMPT : scoreEvent(input.coreEvent, input.coreValue, input),
    cardio: exempt.cardio ? EXEMPT : scoreEvent(input.cardioEvent, input.cardioValue, input),
  };
  const walked = isWalked(input);
  const score = combine(components, body, walked, edition);

  // Tier 2 (3.15.4.7): body fat within the standard makes body composition exempt (3.7.2).
  if (score.category !== 'Unsatisfactory' || !body || body.hundredths < edition.tier2.fromHundredths)
    return score;
  if (bodyFatPct === null || sex === null) return { ...score, tier2: 'needed' };
  if (bodyFatPct > edition.tier2.maxBodyFatPct[sex]) return { ...score, tier2: 'notMet' };
  return { ...combine({ ...components, bodyComp: EXEMPT }, body, walked, edition), tier2: 'met' };
}
