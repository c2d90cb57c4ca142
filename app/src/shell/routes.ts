import { ROUTES as account } from '../features/account/routes';
import { ROUTES as bodyFat } from '../features/body-fat/routes';
import { ROUTES as goal } from '../features/goal/routes';
import { ROUTES as group } from '../features/group/routes';
import { ROUTES as groupReports } from '../features/group-reports/routes';
import { ROUTES as handOver } from '../features/hand-over/routes';
import { ROUTES as history } from '../features/history/routes';
import { ROUTES as legal } from '../features/legal/routes';
import { ROUTES as measure } from '../features/measure/routes';
import { ROUTES as nextTest } from '../features/next-test/routes';
import { ROUTES as paywall } from '../features/paywall/routes';
import { ROUTES as people } from '../features/people/routes';
import { ROUTES as practice } from '../features/practice/routes';
import { ROUTES as testDay } from '../features/test-day/routes';
import { ROUTES as timers } from '../features/timers/routes';
import { ROUTES as result } from '../features/result/routes';
import { ROUTES as sessions } from '../features/sessions/routes';
import { ROUTES as share } from '../features/share/routes';
import { ROUTES as track } from '../features/track/routes';
import { ROUTES as train } from '../features/train/routes';
import { ROUTES as transfer } from '../features/transfer/routes';
import { ROUTES as whatCounts } from '../features/what-counts/routes';
import { lazyScreen } from '../ui/navigation/lazy';

/** The screens that open above the tabs. */
export const SCREENS = [
  account,
  bodyFat,
  goal,
  group,
  groupReports,
  handOver,
  history,
  legal,
  measure,
  nextTest,
  paywall,
  people,
  practice,
  testDay,
  timers,
  result,
  sessions,
  share,
  track,
  train,
  transfer,
  whatCounts,
]
  .flat()
  .map((route) => ({ ...route, Component: lazyScreen(route.load) }));
