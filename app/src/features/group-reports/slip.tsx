import { flagsOf } from '@pfra/core/groups/summary';
import { factsOf } from '@pfra/core/records/facts';
import { isWhatIf } from '@pfra/core/records/scorable';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useApp } from '../../state/app';
import { ScoreCard } from '../../ui/cards/score-card';
import { TargetsCard } from '../../ui/cards/targets-card';
import { Button } from '../../ui/controls/button';
import { Segmented, type Option } from '../../ui/controls/choices';
import { EmptyState } from '../../ui/controls/empty-state';
import { Panel, Stack } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { AdvicePanel } from '../../ui/score/advice-panel';
import { ResultCode, type SlipProps } from './result-code';
import { lackOfCard, type Face } from './use-slip-card';

const FACES: Option<Face>[] = [
  { value: 'result', label: 'Result' },
  { value: 'targets', label: 'Targets' },
  { value: 'code', label: 'To their phone' },
];

interface FaceProps extends SlipProps {
  face: Face;
  /** Is given the card. */
  picture: Ref<View>;
}

function Cards({ member, face, picture }: FaceProps): ReactElement {
  const { name, input, date } = member;
  const today = useApp().today();
  const lack = lackOfCard(member, face);
  if (lack) return <Notice kind="warning" {...lack} />;
  const facts = factsOf(input, date);
  const { tier2, incomplete } = flagsOf(member);
  const remarks = [tier2, incomplete].filter(Boolean).join('. ');
  return face === 'result' ? (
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
  );
}

/** One member's result, covered until it is asked for. */
export function Slip({ onTurn, ...props }: FaceProps & { onTurn(face: Face): void }): ReactElement {
  const { face } = props;
  if (face === null)
    return (
      <Panel>
        <EmptyState
          icon={EyeOff}
          title={`For ${props.member.name} only`}
          text="Each result stays covered until you show it."
        >
          <Stack style={styles.frame}>
            <Button kind="primary" icon={Eye} label="Show result" onPress={() => onTurn('result')} />
            <Button icon={QrCode} label="Show only the code" onPress={() => onTurn('code')} />
          </Stack>
        </EmptyState>
      </Panel>
    );
  return (
    <Stack testID="slip" style={styles.frame}>
      <Segmented label="Shown" options={FACES} value={face} onChange={onTurn} />
      {face === 'code' ? <ResultCode {...props} /> : <Cards {...props} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 400, alignSelf: 'center' } });
