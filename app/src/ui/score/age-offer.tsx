import type { ReactElement } from 'react';
import { Button } from '../controls/button';
import { SPACE } from '../controls/tokens';

interface AgeOfferProps {
  age: number;
  onUse(changes: { age: string }): void;
}

/** For the end of an empty age field. The age is offered and not filled in: a birthday may have passed. */
export function AgeOffer({ age, onUse }: AgeOfferProps): ReactElement {
  return (
    <Button
      kind="link"
      label={`Use ${age}`}
      aria-label={`Use ${age} as the age`}
      style={OFFER}
      onPress={() => onUse({ age: String(age) })}
    />
  );
}

const OFFER = { position: 'relative', paddingHorizontal: SPACE.md } as const;
