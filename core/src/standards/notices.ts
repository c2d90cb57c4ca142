import { formatDate } from '../dates';
import type { Standards } from './types';

export const NOT_AFFILIATED = 'Not affiliated with or endorsed by the U.S. Air Force.';

export const manualName = ({ sources }: Standards): string =>
  `AFMAN 36-2905, ${formatDate(sources.manual.date, 'long')}`;

export const sourceLine = (edition: Standards): string => `Source: ${manualName(edition)}, and AFPC charts.`;

/** 3.7.5 */
export const UNOFFICIAL = 'Unofficial. Only myFitness gives your official score.';

/** 3.9 */
export const PFRA_HOLD =
  'With a temporary exemption you are on PFRA Hold and do not test. This score is an estimate.';
