import * as z from 'zod/mini';
import type { CalendarDate } from '../dates';
import type { Kind } from '../records/kind';
import { TAGS, type Tag } from '../records/types';
import { CATEGORIES, type Category } from '../terms';

export interface PastDraft {
  date?: CalendarDate;
  score?: string;
  category?: Category;
  tag?: Tag;
  note?: string;
}

/** A past test, while it is typed. */
export const PAST_DRAFT: Kind<PastDraft> = {
  name: 'past-draft',
  synced: false,
  single: true,
  passing: true,
  fields: {
    date: z.iso.date(),
    score: z.string(),
    category: z.enum(CATEGORIES),
    tag: z.enum(TAGS),
    note: z.string(),
  },
};
