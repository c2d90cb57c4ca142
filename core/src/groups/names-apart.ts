// Names as a heat shows them, where only the first few letters fit and a wrong tap times the wrong person.
import { groupBy } from '../group-by';
import { withoutRank } from './names';

interface Named {
  id: string;
  name: string;
  rank?: string;
  flight?: string;
}

/** About as many letters as the narrowest tile shows. */
const SEEN = 12;
const seenOf = (label: string): string => label.slice(0, SEEN).toLowerCase();

/** The first that tells them all apart is used. */
const LABELS: ((member: Named, place: number) => string)[] = [
  ({ name }) => withoutRank(name).replace(/^([^,]+),\s*(.+)$/, '$2 $1'),
  ({ name, rank }) => (rank ? `${rank} ${name}` : name),
  ({ name, flight }) => (flight ? `${flight}: ${name}` : name),
  ({ name }, place) => `${place + 1}: ${name}`,
];

/** By id, for those whose names start alike. The last resort is their number on the roster. */
export function namesApart(members: readonly Named[]): Map<string, string> {
  const placed = members.map((member, place) => ({ member, place }));
  const labels = new Map<string, string>();
  for (const alike of groupBy(placed, ({ member }) => seenOf(member.name)).values()) {
    const differ = (label: (typeof LABELS)[number]): boolean =>
      new Set(alike.map(({ member, place }) => seenOf(label(member, place)))).size === alike.length;
    const label = alike.length > 1 && LABELS.find(differ);
    if (label) for (const { member, place } of alike) labels.set(member.id, label(member, place));
  }
  return labels;
}
