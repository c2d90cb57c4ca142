import { TAPE_LIMITS, TAPE_SITES, tapeQuarters, type TapeSite } from '@pfra/core/scoring/body-fat';
import { readSite, readTape } from '@pfra/core/entry/tape-form';
import type { TestForm } from '@pfra/core/entry/test-form';
import { tapeFigureEdits } from '@pfra/core/entry/tier2-figure';
import type { TestInput } from '@pfra/core/scoring/types';
import type { Sex } from '@pfra/core/terms';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/controls/button';
import { useFieldChain } from '../../ui/controls/field-chain';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { NumberField } from '../../ui/controls/number-field';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { SexQuestion } from '../../ui/score/sex-question';

export const TITLE = 'Body fat by tape';

/** Tables A8.1 and A8.2. */
const whereOf = (sex: Sex): Record<TapeSite, string> => ({
  neck: `Just below the larynx (${sex === 'male' ? 'Adam’s apple' : 'voice box'}), looking ahead with the shoulders relaxed.`,
  abdomen: 'Level with the navel, arms at the sides, after a normal breath out.',
  waist: 'At the narrowest point, about halfway between the navel and the breastbone.',
  hips: 'Level, around the fullest part of the buttocks as seen from the side, clear of the thighs.',
});

interface TapeGuideProps {
  /** Whose test it is, where it is not the user's own. */
  name?: string;
  form: TestForm;
  /** It has a height. */
  input: TestInput;
  /** The measurements at this moment, which a quick key can have changed since the last draw. */
  currentTape(): TestForm['tape'] | undefined;
  edit(changes: Partial<TestForm>): void;
  onUsed(): void;
}

/** It gives the figure and no verdict, since a measurement may be half typed. The result gives the verdict. */
export function TapeGuide({ name, form, input, currentTape, edit, onUsed }: TapeGuideProps): ReactElement {
  const { sex, heightIn, edition } = input;
  const [asksSex] = useState(sex === null);
  const textOf = (site: TapeSite): string => form.tape[site] ?? '';
  const chain = useFieldChain<TapeSite>({
    order: sex ? TAPE_SITES[sex] : [],
    onChange: (site, text) => edit({ tape: { ...currentTape(), [site]: text } }),
    onEnd: Keyboard.dismiss,
  });
  const { result, percent } = readTape(form.tape, input);
  function use(): void {
    edit(tapeFigureEdits(form, percent));
    onUsed();
  }

  return (
    <Screen
      title={name ? `Tape: ${name}` : TITLE}
      board={
        <Row wrap gap="lg">
          <Text variant="display" tone={percent === null ? 'muted' : 'accentText'}>
            {percent ?? '–'}
            <Text variant="number" tone="muted">
              {' '}
              %
            </Text>
          </Text>
          <Text variant="small" tone="muted" style={LAYOUT.half}>
            At a height of {heightIn} in.
            {sex && `\nThe standard is ${edition.tier2.maxBodyFatPct[sex]}% or less.`}
          </Text>
        </Row>
      }
      footer={
        <Button
          kind="primary"
          label={percent === null ? 'Use the result' : `Use ${percent}%`}
          disabled={percent === null}
          onPress={use}
        />
      }
    >
      {asksSex && (
        <Panel>
          <SexQuestion label="Sex, which sets where to measure" value={sex} onChange={edit} />
        </Panel>
      )}
      {sex &&
        TAPE_SITES[sex].map((site) => {
          const value = readSite(form.tape, site);
          return (
            <Panel key={site} title={TAPE_LIMITS[site].name}>
              <Text variant="small" tone="muted">
                {whereOf(sex)[site]}
              </Text>
              <NumberField
                hideLabel
                label={TAPE_LIMITS[site].name}
                unit={value === null ? 'in' : `counts as ${tapeQuarters(site, value) / 4} in`}
                limit={TAPE_LIMITS[site]}
                value={textOf(site)}
                {...chain.link(site)}
              />
            </Panel>
          );
        })}
      {result && percent === null && (
        <Notice kind="warning" text="These measurements give no plausible body fat figure. Check them." />
      )}
      {result && percent !== null && (
        <Notice
          testID="tape-result"
          title={`Body fat: ${percent}%${result.estimated ? ', an estimate' : ''}`}
          text={`A circumference value of ${result.circumferenceIn} in, ${result.estimated ? 'outside the manual’s table, so the DoD equation was used' : 'looked up in the manual’s table'}.`}
        />
      )}
    </Screen>
  );
}
