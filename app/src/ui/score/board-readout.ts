import { formatTenths } from '@pfra/core/format';
import { CATEGORIES, type Category } from '@pfra/core/terms';
import type { Readout, Shown } from '../../platform/live-types';
import type { Tone } from '../controls/tokens';

export const VERDICT_TONES: Record<Category, Tone> = {
  Excellent: 'good',
  Satisfactory: 'good',
  Unsatisfactory: 'bad',
  Pending: 'muted',
};

export interface BoardFacts {
  tenths: number | null;
  category: Category | null;
  /** What failed. It is said first. */
  failure: string | null;
  /** Such as "Estimate". */
  note: string | null;
  /** It is an earlier test's figure, so it is not amber. */
  past?: boolean;
}

/** A line that takes no room while there is nothing to say. */
export const line = (text: string | null, tone: Tone): Shown => ({ text: text ?? '', tone, hidden: !text });

/** What each place on a scoreboard shows. */
export function boardReadout({ tenths, category, failure, note, past }: BoardFacts): Readout {
  const verdict = category ? VERDICT_TONES[category] : 'good';
  const passing = past ? 'text' : 'accentText';
  const readout: Readout = {
    composite: {
      text: tenths === null ? '–' : formatTenths(tenths),
      tone: verdict === 'good' ? passing : verdict,
    },
    failure: line(failure, 'bad'),
    category: line(category, verdict),
    note: line(note, 'muted'),
    bar: { share: (tenths ?? 0) / 1000, tone: verdict === 'bad' ? 'bad' : 'accent' },
  };
  for (const icon of CATEGORIES) readout[icon] = { hidden: icon !== category };
  return readout;
}
