import { readTyped } from '@pfra/core/entry/typed';
import { FOURTH_NEEDED, readWaistReadings, type ReadingField } from '@pfra/core/entry/waist-form';
import { heightToHalves } from '@pfra/core/scoring/body';
import { LIMITS, type Limit } from '@pfra/core/scoring/limits';
import { useState, type ReactElement } from 'react';
import { useDraft, useDraftActions } from '../../state/draft/draft';
import { Button } from '../../ui/controls/button';
import { useFieldChain } from '../../ui/controls/field-chain';
import { LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { NumberField, type NumberFieldProps } from '../../ui/controls/number-field';
import { PointsBar } from '../../ui/controls/points-bar';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { WaistReadingFields } from '../../ui/score/waist-readings';
import { HeightFigure, WaistFigure } from './figure';
import { RoundingStep } from './rounding-step';

const STEPS = ['Height', 'Waist', 'Rounding'];
type Entry = 'Height' | ReadingField;

const limitOf = (entry: Entry): Limit => (entry === 'Height' ? LIMITS.height : LIMITS.waist);

export function MeasureScreen(): ReactElement {
  const navigation = useNav();
  const draft = useDraftActions();
  const {
    form,
    input: { edition },
  } = useDraft();
  const [step, setStep] = useState(0);
  const [stopped, setStopped] = useState(false);

  const textOf = (entry: Entry): string => form.guide[entry] ?? (entry === 'Height' ? form.height : '');
  const read = (entry: Entry): number | null => readTyped(limitOf(entry), textOf(entry)).value;
  const heightIn = read('Height');
  const { fields, needsFourth, waist } = readWaistReadings(form.guide);
  const done = heightIn !== null && waist ? { heightIn, waist } : null;
  const entries: Entry[] = step === 0 ? ['Height'] : fields;

  function next(): void {
    const missing = entries.find((entry) => read(entry) === null);
    setStopped(missing !== undefined);
    if (missing) return chain.focus(missing);
    if (step < 2 || !done) return setStep(step + 1);
    // From here on the guide shows the form's height again, so that it follows a change there.
    const readings = Object.entries(form.guide).filter(([entry]) => entry !== 'Height');
    draft.edit({
      guide: Object.fromEntries(readings),
      height: String(heightToHalves(done.heightIn) / 2),
      waist: String(done.waist.waistHalves / 2),
    });
    openTab(navigation, 'Calculate');
  }
  const chain = useFieldChain<Entry>({
    order: entries,
    onChange: (entry, text) => draft.edit({ guide: { ...draft.current().form.guide, [entry]: text } }),
    onEnd: next,
  });
  const propsOf = (entry: Entry): Omit<NumberFieldProps, 'label' | 'limit'> => ({
    ...chain.link(entry),
    value: textOf(entry),
    error: stopped && textOf(entry) === '' ? 'Enter the inches' : null,
  });

  return (
    <Screen
      title="How to measure"
      board={
        <Stack>
          <Text variant="label" tone="accentText">
            Step {step + 1} of {STEPS.length}: {STEPS[step]}
          </Text>
          <PointsBar share={(step + 1) / STEPS.length} notches={[1 / 3, 2 / 3]} />
        </Stack>
      }
      footer={
        <Row>
          {step > 0 && <Button label="Previous" onPress={() => setStep(step - 1)} />}
          <Button
            kind="primary"
            label={step < 2 ? 'Next' : 'Use these values'}
            style={LAYOUT.fill}
            onPress={next}
          />
        </Row>
      }
    >
      {step === 2 && done ? (
        <RoundingStep edition={edition} {...done} />
      ) : (
        <Panel>
          {step === 0 ? <HeightFigure /> : <WaistFigure />}
          <Text>
            {step === 0
              ? 'Take your shoes off. Stand straight on a flat floor, looking ahead, with your chin level.'
              : 'Lay the tape flat on bare skin, without pressing in. Relax your arms and read it after a normal breath out. Measure three times.'}
          </Text>
          {step === 0 ? (
            <NumberField label="Height" unit="in" limit={LIMITS.height} {...propsOf('Height')} />
          ) : (
            <WaistReadingFields fields={fields} propsOf={propsOf} />
          )}
          {step === 1 && needsFourth && <Notice kind="warning" text={FOURTH_NEEDED} />}
          <Text variant="small" tone="muted">
            Type the inches as you read them. The rounding is done for you.
          </Text>
        </Panel>
      )}
    </Screen>
  );
}
