import type { CalendarDate } from '../dates';
import { dotted } from '../format';
import { unitOf } from '../groups/summary';
import { corrects, hasSeen, mergeVersions, sameContent, type Version } from '../records/merge';
import { valuesFrom, type Cells } from './cells';
import { idOf, isPresent, nameOf, type Entry } from './entry';
import { covers, describePart, isResult, labelOf, partsOf } from './parts';
import type { Choices, Contrast, Question, Review, Side } from './review';

export interface Merging {
  /** For what is chosen now, so that the choice corrects both values wherever it meets them. */
  mark: string;
  /** Of the test. */
  date: CalendarDate;
  choices: Choices;
  /** It is filled in as the merge goes. */
  review: Review;
}

export const contrast = (subject: Entry, label: string, mine: string, theirs: string): Contrast => ({
  key: JSON.stringify([idOf(subject), label, mine, theirs]),
  who: dotted(nameOf(subject), unitOf(valuesFrom(subject.cells))),
  label,
  mine,
  theirs,
});

/** Until it is answered, this phone's side stands. */
export function ask({ choices, review }: Merging, kind: Question['kind'], about: Contrast): Side {
  if (!review.questions.has(about.key)) review.questions.set(about.key, { ...about, kind });
  return choices.get(about.key) ?? 'mine';
}

function versionsOf(entry: Entry): (part: string) => Version<Cells> {
  const [parts, seen] = [partsOf(entry.cells), new Set(entry.seen)];
  return (part) => ({ value: parts.get(part) ?? {}, marks: entry.marks[part] ?? [], seen });
}

/** This phone's entry with new content, having seen all that either phone has. */
export const joined = (
  mine: Entry,
  theirs: Entry,
  { cells, marks }: Pick<Entry, 'cells' | 'marks'>,
): Entry => ({
  ids: [...new Set([...mine.ids, ...theirs.ids])] as Entry['ids'],
  seen: [...new Set([...mine.seen, ...theirs.seen, ...Object.values(marks).flat()])],
  marks,
  cells,
  personId: cells.removed ? undefined : mine.personId,
});

/** For a person, `member` is their entry in this test. What differs in the same way in both is shown once. */
export function mergeParts(merging: Merging, mine: Entry, theirs: Entry, member?: Entry): Entry {
  const { date, mark, review } = merging;
  const [held, incoming] = [versionsOf(mine), versionsOf(theirs)];
  const names = [mine, theirs].flatMap((entry) => [
    ...Object.keys(entry.marks),
    ...partsOf(entry.cells).keys(),
  ]);
  const [cells, marks]: [Cells, Entry['marks']] = [{}, {}];
  for (const part of new Set(names)) {
    const sides = { mine: held(part), theirs: incoming(part) };
    const says = (a: Cells, b: Cells): boolean => sameContent(a, b) || covers(part, a, b, date);
    const text = (side: Side): string => describePart(part, sides[side].value, date);
    const label = member ? `${labelOf(part)} on the roster` : labelOf(part);
    const about = (): Contrast => ({
      ...contrast(member ?? mine, labelOf(part), text('mine'), text('theirs')),
      label,
    });
    const merged = mergeVersions(sides.mine, sides.theirs, says);
    Object.assign(cells, (merged ?? sides[ask(merging, 'value', about())]).value);
    marks[part] = merged?.marks ?? [mark];
    if (!merged || merged.value === sides.mine.value) continue;
    const change = about();
    if (review.corrections.has(change.key) || review.filled.has(change.key)) continue;
    if (!says(merged.value, sides.mine.value)) review.corrections.set(change.key, change);
    else if (!says(sides.mine.value, merged.value)) review.filled.set(change.key, label);
  }
  return joined(mine, theirs, { cells, marks });
}

/** One phone has the member, and the other has removed them. */
function mergeRemoval(merging: Merging, mine: Entry, theirs: Entry): Entry {
  const { date, mark } = merging;
  const here = isPresent(mine);
  const [present, gone] = here ? [mine, theirs] : [theirs, mine];
  const [staying, removal] = [versionsOf(present)('removed'), versionsOf(gone)('removed')];
  if (corrects(staying, removal)) return joined(mine, theirs, present);

  const parts = [...partsOf(present.cells)].filter(([part, cells]) => describePart(part, cells, date));
  const unseen = parts.filter(([part]) => !hasSeen(removal.seen, present.marks[part] ?? []));
  const results = parts.filter(([, cells]) => isResult(cells));
  const wouldErase = here && results.length > 0 && gone.cells.removed !== 'agreed';
  if (!wouldErase && unseen.length === 0 && hasSeen(removal.seen, staying.marks))
    return joined(mine, theirs, gone);

  const atStake =
    (results.length > 0 ? results : unseen)
      .map(([part, cells]) => `${labelOf(part)}: ${describePart(part, cells, date)}`)
      .join('\n') || 'No results';
  const about = contrast(present, 'Removed', here ? atStake : '', here ? '' : atStake);
  return joined(
    mine,
    theirs,
    (ask(merging, 'removal', about) === 'mine') === here
      ? { cells: present.cells, marks: { ...present.marks, removed: [mark] } }
      : { cells: { removed: 'agreed' }, marks: { removed: [mark] } },
  );
}

export function mergeMember(merging: Merging, mine: Entry, theirs: Entry): Entry {
  if (isPresent(mine) === isPresent(theirs)) return mergeParts(merging, mine, theirs);
  const merged = mergeRemoval(merging, mine, theirs);
  if (isPresent(mine) && !isPresent(merged)) merging.review.removed.push(nameOf(mine));
  if (!isPresent(mine) && isPresent(merged)) merging.review.added.push(nameOf(merged));
  return merged;
}
