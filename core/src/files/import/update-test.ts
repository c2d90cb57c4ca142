import { liveWith, type Live } from '../../records/envelope';
import { flatten } from '../../records/flat-test';
import { mergeFields, sameContent } from '../../records/merge';
import { categoryError } from '../../records/past-category';
import { nextStamp } from '../../records/stamp';
import type { TestResult } from '../../records/types';
import { EVENT_COMPONENTS } from '../../terms';
import { differences, isTyped, stampFromFile } from '../updates';
import { describeTest } from './describe';
import type { Denial } from './own-log';

/** What the file gives, over what is held. A blank never erases, and a test that was scored here keeps its results. */
function resultWith(held: TestResult, given: TestResult, denial?: Denial): TestResult {
  if (held.source === 'app') return held;
  const filled = Object.entries(given).filter(([, value]) => value !== null);
  const result: TestResult = {
    ...held,
    ...Object.fromEntries(filled),
    createdAt: held.createdAt,
    exempt: {
      ...held.exempt,
      bodyComp: given.exempt.bodyComp || (held.exempt.bodyComp && given.waistIn === null),
    },
    didNotFinish: { ...held.didNotFinish },
  };
  for (const component of EVENT_COMPONENTS) {
    const [event, value] = [`${component}Event`, `${component}Value`] as const;
    const said = given[value] !== null || given.exempt[component] || given.didNotFinish[component];
    const from = said ? given : held;
    Object.assign(result, {
      [event]: said || held[value] !== null ? from[event] : result[event],
      [value]: from[value],
    });
    result.exempt[component] = from.exempt[component];
    result.didNotFinish[component] = from.didNotFinish[component];
  }
  if (denial?.failure && result.category === 'Unsatisfactory') result.category = null;
  // A new score can rule out the category that went with the old one.
  if (given.category === null && result.composite !== held.composite && categoryError(result))
    result.category = null;
  return result;
}

export interface TestUpdate {
  /** The test as it would be. */
  record: Live;
  /** Whether that replaces something which was typed here after the file was made. */
  undoesEdit: boolean;
}

/** `own` says that the copy is from our own export, whose later changes stand as they would in a sync. */
export function updateTest(held: Live, copy: Live, own: boolean, nowMs: number, denial?: Denial): TestUpdate {
  const isLater = (name: string): boolean =>
    own && (copy.fields[name]?.updatedAt ?? '') > (held.fields[name]?.updatedAt ?? '');
  const later = Object.entries(copy.fields).filter(([name]) => isLater(name));
  const fields = { ...mergeFields(held.fields, Object.fromEntries(later)) };
  const before = describeTest(flatten(held));
  let undoesEdit = false;

  for (const name of ['result', 'tag', 'note']) {
    const [mine, given] = [held.fields[name], copy.fields[name]];
    const denied = name === 'tag' && denial?.tag;
    if (isLater(name) || !given || !(given.value || denied)) continue;
    const value =
      name === 'result'
        ? resultWith(mine?.value as TestResult, given.value as TestResult, denial)
        : given.value;
    if (sameContent(value, mine?.value ?? null)) continue;
    const edited = !mine || isTyped(mine.updatedAt, given.updatedAt);
    const field = {
      value,
      updatedAt: edited ? nextStamp(nowMs, held.updatedAt) : stampFromFile(mine.updatedAt),
    };
    fields[name] = field;
    // Our own export is older than a blank that it would fill, so someone emptied that on purpose.
    const after = describeTest(flatten({ ...held, fields: { ...held.fields, [name]: field } }));
    undoesEdit ||= edited && differences(before, after).some(({ from }) => own || from !== '');
  }
  return { record: liveWith(held, fields), undoesEdit };
}
