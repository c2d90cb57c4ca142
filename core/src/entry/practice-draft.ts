import * as z from 'zod/mini';
import type { Kind } from '../records/kind';
import { COMPONENTS, type Component } from '../terms';
import { FORM_FIELDS, type FormEdits } from './draft';

/** The fields of a test, of which only one component is read. So each event keeps what was typed for it. */
export interface PracticeDraft extends FormEdits {
  component?: Component;
  /** The id of the entry that these fields correct. */
  corrects?: string;
}

/** A new entry of the practice log, while it is typed. */
export const PRACTICE_DRAFT: Kind<PracticeDraft> = {
  name: 'practice-draft',
  synced: false,
  single: true,
  passing: true,
  fields: { ...FORM_FIELDS, component: z.enum(COMPONENTS), corrects: z.string() },
};

/** A correction is kept apart, so that it does not take the place of a new entry. */
export const PRACTICE_CORRECTION: Kind<PracticeDraft> = { ...PRACTICE_DRAFT, name: 'practice-correction' };
