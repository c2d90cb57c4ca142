import { formatDate } from '../dates';
import { STANDARDS } from './current';

export const NOT_AFFILIATED = 'Not affiliated with or endorsed by the U.S. Air Force.';

export const EDITION = `AFMAN 36-2905, ${formatDate(STANDARDS.sources.manual.date, 'long')}`;

export const SOURCE = `Source: ${EDITION}, and AFPC charts.`;

/** 3.7.5 */
export const UNOFFICIAL = 'Unofficial. Only myFitness gives your official score.';

/** 3.9 */
export const PFRA_HOLD =
  'With a temporary exemption you are on PFRA Hold and do not test. This score is an estimate.';
