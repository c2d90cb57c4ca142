import { LIMITS } from '@pfra/core/scoring/limits';
import { isTapeFigureStale } from '@pfra/core/entry/tier2-figure';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { useDraftActions } from '../../state/draft/draft';
import { type ReadDraft } from '../../state/draft/read-draft';
import { Button } from '../../ui/controls/button';
import { NumberField } from '../../ui/controls/number-field';
import { useNav } from '../../ui/navigation/routes';
import { SexQuestion } from '../../ui/score/sex-question';

interface Tier2FieldsProps {
  draft: ReadDraft;
  /** True from the first key in the field until it is left. */
  onTyping(typing: boolean): void;
}

export function Tier2Fields({ draft, onTyping }: Tier2FieldsProps): ReactElement {
  const navigation = useNav();
  const { edit } = useDraftActions();
  const { form } = draft;
  // It stays once it is answered, so that a wrong tap can be put right.
  const [asksSex] = useState(form.sex === null);
  const figure = isTapeFigureStale(form) ? '' : form.bodyFat;
  const byTape = form.bodyFatByTape && figure !== '';
  // A saved test does not record how its figure was measured.
  const asSaved = draft.mode === 'correction' && figure === String(draft.original.bodyFatPct);
  return (
    <>
      {asksSex && <SexQuestion label="Sex, which sets the standard" value={form.sex} onChange={edit} />}
      <NumberField
        label={byTape ? 'Body fat by tape' : asSaved ? 'Body fat as saved' : 'Body fat from a scale'}
        unit="%"
        testID="body-fat"
        limit={LIMITS.bodyFat}
        value={figure}
        onChangeText={(bodyFat) => {
          onTyping(true);
          edit({ bodyFat, bodyFatByTape: false });
        }}
        onBlur={() => onTyping(false)}
      />
      <Button
        kind="link"
        icon={Ruler}
        label={byTape ? 'Change the tape measurements' : 'Measure by tape instead'}
        onPress={() => {
          onTyping(false);
          navigation.navigate('BodyFat');
        }}
      />
    </>
  );
}
