import { PERSON } from '@pfra/core/groups/kinds';
import { useRowCount } from 'tinybase/ui-react';
import { useApp } from '../app';
import { useLoaded } from '../storage/hooks';

export function usePeopleCount(): number {
  useLoaded(PERSON);
  return useRowCount(PERSON.name, useApp().database.store);
}
