import type { TestInput } from '../../scoring/types';
import { COMPONENTS, type Component } from '../../terms';
import { ideasIn } from '../columns/ideas';
import { namesOf } from '../columns/meanings';

const EXEMPT = /\b(exempt(ed|ion)?|waive[dr])\b/i;
const STOPPED = /\b(d\.?n\.?f|did ?n[o'’]?t (finish|complete)|incomplete)\b/i;
const MAX_REMARK = 300;

/** The words in a remark that would change the verdict, unless the test's results already say the same. */
export function unheeded(remark: string, input: TestInput): string | undefined {
  const checks: [RegExp, (component: Component) => boolean][] = [
    [EXEMPT, (component): boolean => input.exempt[component]],
    [STOPPED, (component): boolean => component !== 'bodyComp' && input[`${component}Value`] === 'DNF'],
  ];
  for (const [words, holds] of checks) {
    const [said] = words.exec(remark) ?? [];
    if (said === undefined) continue;
    const { ideas } = ideasIn(remark.slice(0, MAX_REMARK));
    const named = COMPONENTS.filter((component) => namesOf(component).some((idea) => ideas.has(idea)));
    if (!(named.length > 0 ? named.every(holds) : COMPONENTS.some(holds))) return said;
  }
  return undefined;
}
