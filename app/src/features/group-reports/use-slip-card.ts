import type { Group, ScoredMember } from '@pfra/core/groups/group';
import { fileNameOf } from '@pfra/core/groups/own-result';
import { slipsPage } from '@pfra/core/groups/slips-page';
import { columnFor } from '@pfra/core/scoring/event';
import { useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { printHtml } from '../../platform/print';
import { shareImage } from '../../platform/share-image';
import { useAction, type Action } from '../../ui/controls/use-action';

/** What a private result shows. Null is its cover. */
export type Face = 'result' | 'targets' | 'code' | null;

/** Why this member has no such card. */
export function lackOfCard(
  { name, input, errors }: ScoredMember,
  face: Face,
): { title?: string; text: string } | null {
  if (errors.date) return { title: 'Not scored', text: errors.date };
  if (face === 'targets' && columnFor(input) === null)
    return { text: `The targets for ${name} depend on their sex and age. Enter both first.` };
  return null;
}

interface SlipCard {
  shown: boolean;
  picture: RefObject<View | null>;
  print: Action<[]>;
  share: Action<[]>;
}

/** The card of a private result, and the ways to hand it over. */
export function useSlipCard(group: Group, member: ScoredMember, face: Face): SlipCard {
  const picture = useRef<View>(null);
  const share = useAction(
    async () => picture.current && face && shareImage(picture.current, fileNameOf(member, face, 'png')),
  );
  const print = useAction(() => printHtml(slipsPage(group, [member])));
  const shown = (face === 'result' || face === 'targets') && !lackOfCard(member, face);
  return { shown, picture, print, share };
}
