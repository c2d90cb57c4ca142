import { fileNameOf } from '@pfra/core/groups/own-result';
import { slipsPage } from '@pfra/core/groups/slips-page';
import { flagsOf } from '@pfra/core/groups/summary';
import { factsOf } from '@pfra/core/records/facts';
import { isWhatIf } from '@pfra/core/records/scorable';
import { columnFor } from '@pfra/core/scoring/event';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type View } from 'react-native';
import { printHtml } from '../../platform/print';
import { shareImage } from '../../platform/share-image';
import { useApp } from '../../state/app';
import { ScoreCard } from '../../ui/cards/score-card';
import { TargetsCard } from '../../ui/cards/targets-card';
import { Button } from '../../ui/controls/button';
import { Segmented, type Option } from '../../ui/controls/choices';
import { EmptyState } from '../../ui/controls/empty-state';
import { LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { useAction } from '../../ui/controls/use-action';
import { AdvicePanel } from '../../ui/score/advice-panel';
import { ResultCode, type SlipProps } from './result-code';

type Face = 'result' | 'targets' | 'code';

const FACES: Option<Face>[] = [
  { value: 'result', label: 'Result' },
  { value: 'targets', label: 'Targets' },
  { value: 'code', label: 'To their phone' },
];

function Cards({ group, member, face }: SlipProps & { face: Face }): ReactElement {
  const { name, input, date, errors } = member;
  const today = useApp().today();
  const picture = useRef<View>(null);
  const share = useAction(
    async () => picture.current && shareImage(picture.current, fileNameOf(member, face, 'png')),
  );
  const print = useAction(() => printHtml(slipsPage(group, [member])));

  if (errors.date) return <Notice kind="warning" title="Not scored" text={errors.date} />;
  if (face === 'targets' && columnFor(input) === null)
    return (
      <Notice
        kind="warning"
        text={`The targets for ${name} depend on their sex and age. Enter both first.`}
      />
    );
  const facts = factsOf(input, date);
  const { tier2, incomplete } = flagsOf(member);
  const remarks = [tier2, incomplete].filter(Boolean).join('. ');
  const error = share.error ?? print.error;
  return (
    <>
      {face === 'result' ? (
        <>
          {remarks !== '' && <Notice kind="warning" text={remarks} />}
          <ScoreCard
            personal
            ref={picture}
            name={name}
            facts={facts}
            best={false}
            whatIf={isWhatIf(date, today)}
          />
        </>
      ) : (
        <>
          {facts.composite !== null && <AdvicePanel facts={facts} input={input} />}
          <TargetsCard ref={picture} name={name} input={input} />
        </>
      )}
      <Row wrap>
        <Button icon={Printer} label="Print slip" style={LAYOUT.grow} busy={print.busy} onPress={print.run} />
        <Button icon={Share} label="Share card" style={LAYOUT.grow} busy={share.busy} onPress={share.run} />
      </Row>
      {error && <Notice kind="error" text={error} />}
    </>
  );
}

/** One member's result, covered until it is asked for. */
export function Slip(props: SlipProps): ReactElement {
  const [face, setFace] = useState<Face | null>(null);
  if (face === null)
    return (
      <Panel>
        <EmptyState
          icon={EyeOff}
          title={`For ${props.member.name} only`}
          text="Each result stays covered until you show it."
        >
          <Stack style={styles.frame}>
            <Button kind="primary" icon={Eye} label="Show result" onPress={() => setFace('result')} />
            <Button icon={QrCode} label="Show only the code" onPress={() => setFace('code')} />
          </Stack>
        </EmptyState>
      </Panel>
    );
  return (
    <Stack testID="slip" style={styles.frame}>
      <Segmented label="Shown" options={FACES} value={face} onChange={setFace} />
      {face === 'code' ? <ResultCode {...props} /> : <Cards {...props} face={face} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 400, alignSelf: 'center' } });
