import { readTyped } from '@pfra/core/entry/typed';
import { factsOf } from '@pfra/core/records/facts';
import {
  bodyFatByTape,
  TAPE_LIMITS,
  TAPE_SITES,
  tapeQuarters,
  type TapeSite,
} from '@pfra/core/scoring/body-fat';
import { limitError, LIMITS } from '@pfra/core/scoring/limits';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useDraft, useDraftActions } from '../../state/draft/draft';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/controls/empty-state';
import { useFieldChain } from '../../ui/controls/field-chain';
import { Panel } from '../../ui/controls/layout';
import { useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { NumberField } from '../../ui/controls/number-field';
import { ReportBoard } from '../../ui/score/report';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { Tier2Notice } from '../../ui/score/tier2-notice';

const TITLE = 'Body fat by tape';

const WHERE: Record<TapeSite, string> = {
  neck: 'Just below the Adam’s apple, looking ahead with the shoulders relaxed.',
  abdomen: 'Level with the navel, arms at the sides, after a normal breath out.',
  waist: 'At the narrowest point, about halfway between the navel and the breastbone.',
  hips: 'Level, around the fullest part of the buttocks as seen from the side, clear of the thighs.',
};

export function BodyFatScreen(): ReactElement {
  const navigation = useNav();
  const { edit } = useDraftActions();
  const { input, date } = useDraft();
  const { sex, heightIn } = input;
  const [typed, setTyped] = useState<Partial<Record<TapeSite, string>>>({});
  const textOf = (site: TapeSite): string => typed[site] ?? '';
  const read = (site: TapeSite): number | null => readTyped(TAPE_LIMITS[site], textOf(site)).value;
  const sites = sex ? TAPE_SITES[sex] : [];
  const chain = useFieldChain<TapeSite>({
    order: sites,
    onChange: (site, text) => setTyped({ ...typed, [site]: text }),
    onEnd: Keyboard.dismiss,
  });
  if (sex === null || heightIn === null)
    return (
      <Screen title={TITLE}>
        <EmptyState icon={Ruler} title="Enter sex and height on Calculate first" />
      </Screen>
    );

  const tape = bodyFatByTape(sex, heightIn, read, input.edition);
  const percent = tape && limitError(LIMITS.bodyFat, tape.percent) === null ? tape.percent : null;
  const facts = factsOf({ ...input, bodyFatPct: percent }, date);
  function use(): void {
    edit({ bodyFat: String(percent) });
    navigation.popTo('Result');
  }

  return (
    <Screen
      title={TITLE}
      board={<ReportBoard facts={facts} idPrefix="tape-" />}
      footer={
        <Button
          kind="primary"
          label={percent === null ? 'Use the result' : `Use ${percent}%`}
          disabled={percent === null}
          onPress={use}
        />
      }
    >
      {sites.map((site) => {
        const value = read(site);
        return (
          <Panel key={site} title={TAPE_LIMITS[site].name}>
            <Text variant="small" tone="muted">
              {WHERE[site]}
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
      {tape && percent === null && (
        <Notice kind="warning" text="These measurements give no plausible body fat figure. Check them." />
      )}
      {tape && percent !== null && (
        <Notice
          testID="tape-result"
          title={`Body fat: ${percent}%${tape.estimated ? ', an estimate' : ''}`}
          text={`A circumference value of ${tape.circumferenceIn} in, ${tape.estimated ? 'outside the manual’s table, so the DoD equation was used' : 'looked up in the manual’s table'}.`}
        />
      )}
      {percent !== null && facts.tier2Flag && <Tier2Notice facts={facts} />}
    </Screen>
  );
}
