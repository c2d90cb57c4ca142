import type { AnyKind } from '@pfra/core/records/kind';
import { GOAL } from '@pfra/core/training/goal';
import { GOAL_DRAFT } from '@pfra/core/entry/goal-draft';
import { PRACTICE } from '@pfra/core/training/practice';
import { PROGRAMME, SESSION } from '@pfra/core/training/programme';
import { SCHEDULE } from '@pfra/core/training/schedule';
import { resultsOf } from '@pfra/core/training/trainee';
import type { App } from '../app';
import { testsFor } from '../tests/tests';
import { practiceFor } from './practice';

/** Reads and sorts what Train opens with. */
export async function loadTraining(app: App): Promise<void> {
  for (const kind of [SCHEDULE, GOAL, GOAL_DRAFT, PROGRAMME, SESSION, PRACTICE] as AnyKind[])
    await app.database.load(kind);
  resultsOf(testsFor(app).all(), practiceFor(app).all(), app.today());
}
