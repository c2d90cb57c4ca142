import { limitOf } from '@pfra/core/entry/test-form';
import { plural } from '@pfra/core/format';
import { hamrPosition } from '@pfra/core/standards/hamr-levels';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { readDraft, useDraft, useDraftActions } from '../../state/draft/draft';
import { Segmented } from '../../ui/controls/choices';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { NumberField } from '../../ui/controls/number-field';
import { useControls } from './controls';

const MODES = [
  { value: false, label: 'Total shuttles' },
  { value: true, label: 'Level and shuttle' },
];

/** Switching keeps the result, written the other way. */
export function HamrModes({ byLevel }: { byLevel: boolean }): ReactElement {
  const { today } = useApp();
  const { current, edit } = useDraftActions();
  function switchTo(hamrByLevel: boolean): void {
    if (hamrByLevel === byLevel) return;
    const { cardioValue: total, edition } = readDraft(current(), today()).input;
    const { level, shuttle } =
      typeof total === 'number' ? hamrPosition(total, edition) : { level: '', shuttle: '' };
    edit({
      hamrByLevel,
      cardioValue: String(total ?? ''),
      hamrLevel: String(level),
      hamrShuttle: String(shuttle),
    });
  }
  return <Segmented label="How the HAMR is given" options={MODES} value={byLevel} onChange={switchTo} />;
}

export function HamrFields(): ReactElement {
  const { field } = useControls();
  const { form, input, errors } = useDraft();
  return (
    <Row top>
      <NumberField
        label="Level"
        testID="hamr-level"
        limit={limitOf(form, 'hamrLevel', input.edition)}
        value={form.hamrLevel}
        style={LAYOUT.fill}
        {...field('hamrLevel')}
      />
      <NumberField
        label="Shuttle"
        testID="hamr-shuttle"
        limit={limitOf(form, 'hamrShuttle', input.edition)}
        value={form.hamrShuttle}
        error={errors.hamrShuttle}
        hint={
          typeof input.cardioValue === 'number' ? `${plural(input.cardioValue, 'shuttle')} in all` : undefined
        }
        style={LAYOUT.fill}
        {...field('hamrShuttle')}
      />
    </Row>
  );
}
