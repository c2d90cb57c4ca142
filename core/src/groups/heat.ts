import * as z from 'zod/mini';
import type { Kind } from '../records/kind';

export interface HeatFields {
  groupId: string;
}

export const HEAT: Kind<HeatFields> = {
  name: 'heat',
  synced: false,
  fields: { groupId: z.string() },
  required: ['groupId'],
};
