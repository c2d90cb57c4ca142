import type { TestInput } from '../../scoring/types';
import { COMPONENTS, EVENT_COMPONENTS, type Component } from '../../terms';
import { ideasIn } from '../columns/ideas';
import { isEvent, meaningOf, namesOf } from '../columns/meanings';

const EXEMPT = /\b(exempt(ed|ion)?|waive[dr])\b/i;
const STOPPED = /\b(d\.?n\.?f|did ?n[o'’]?t (finish|complete)|incomplete|dq|disqualified)\b/i;
const MAX_EVENT_NAME = 40;
const MAX_REMARK = 300;

/** The words in a remark that would change the verdict, unless the test's results already say the same. */
export function unheeded(remark: string, input: TestInput): string | undefined {
  if (remark === '') return undefined;
  const event = remark.length < MAX_EVENT_NAME ? meaningOf(remark) : undefined;
  if (isEvent(event) && !EVENT_COMPONENTS.some((component) => input[`${component}Event`] === event))
    return remark;
  const checks: [RegExp, (component: Component) => boolean][] = [
    [EXEMPT, (component): boolean => input.exempt[component]],
    [STOPPED, (component): boolean => component !== 'bodyComp' && input[`${component}Value`] === 'DNF'],
  ];
  for (const [words, holds] of checks) {
    const [said] = words.exec(remark.replace(/\bno[nt]?[ -](exempt|waive)\w*/gi, '')) ?? [];
    if (said === undefined) continue;
    const { ideas } = ideasIn(remark.slice(0, MAX_REMARK));
    const named = COMPONENTS.filter((component) => namesOf(component).some((idea) => ideas.has(idea)));
    if (!(named.length > 0 ? named.every(holds) : COMPONENTS.some(holds))) return said;
  }
  return undefined;
}
