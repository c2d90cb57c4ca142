import { GROUP, type GroupFields } from '@pfra/core/groups/kinds';
import { perApp, useApp } from '../app';
import { createRowCache } from '../storage/row-cache';
import { useRowsInView } from '../storage/use-table-in-view';

export type ListedGroup = GroupFields & { id: string };

const listFor = perApp(({ database }) =>
  createRowCache(
    database.store,
    GROUP.name,
    (id, fields: GroupFields): ListedGroup => ({ ...fields, id }),
    (a, b) => b.date.localeCompare(a.date) || a.name.localeCompare(b.name),
  ),
);

/** The newest first. Null until loaded, for which no member need be. */
export const useGroupList = (): ListedGroup[] | null => useRowsInView(GROUP, listFor(useApp()));
