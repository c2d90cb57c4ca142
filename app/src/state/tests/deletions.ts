import type { SavedTest } from '@pfra/core/records/types';
import { perApp } from '../app';
import { sharingUndo } from '../storage/shared-undo';
import { deleteTest } from './tests';

export const deletionsFor = perApp((app) => sharingUndo(app, ({ id }: SavedTest) => deleteTest(app, id)));
