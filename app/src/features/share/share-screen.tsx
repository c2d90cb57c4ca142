import { standingOf } from '@pfra/core/planning/standing';
import { factsOf } from '@pfra/core/records/facts';
import { isScorable, isWhatIf } from '@pfra/core/records/scorable';
import { columnFor } from '@pfra/core/scoring/event';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shareImage } from '../../platform/share-image';
import { useApp } from '../../state/app';
import { useScoredDraft } from '../../state/draft/use-scored-draft';
import { useVisibleTests } from '../../state/tests/use-tests';
import { Button } from '../../ui/controls/button';
import { Checkbox, Segmented, type Option } from '../../ui/controls/choices';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { TextField } from '../../ui/controls/field';
import { Panel } from '../../ui/controls/layout';
import { useParams } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { useAction } from '../../ui/controls/use-action';
import { ScoreCard } from '../../ui/cards/score-card';
import { TargetsCard } from '../../ui/cards/targets-card';

const TITLE = 'Share card';

const FACES: Option<'score' | 'targets'>[] = [
  { value: 'score', label: 'Score' },
  { value: 'targets', label: 'Targets' },
];

export function ShareScreen(): ReactElement {
  const id = useParams<'Share'>()?.id;
  const today = useApp().today();
  const draft = useScoredDraft();
  const held = useVisibleTests();
  const tests = held?.all;
  const saved = held?.visible.find((test) => test.id === id);
  const facts = id ? saved : isScorable(draft) ? factsOf(draft.input, draft.date) : undefined;
  const scored = facts?.category === 'Pending' ? undefined : facts;
  const hasTargets = !id && !draft.errors.date && columnFor(draft.input) !== null;

  const [face, setFace] = useState<(typeof FACES)[number]['value']>('score');
  const [named, setNamed] = useState(false);
  const [name, setName] = useState('');
  const shown = face === 'targets' && hasTargets ? undefined : scored;
  const picture = useRef<View>(null);
  const share = useAction(
    async () => picture.current && shareImage(picture.current, `pfra-${shown?.date ?? 'targets'}.png`),
  );

  if (!scored && !hasTargets) {
    return (
      <Screen title={TITLE}>
        {id && !tests ? (
          <Loading />
        ) : (
          <EmptyState
            icon={Share}
            title="A card needs a finished test"
            text={
              id
                ? undefined
                : 'Enter sex and age on Calculate to share your targets, or every result to share a score.'
            }
          />
        )}
      </Screen>
    );
  }

  const whatIf = shown !== undefined && isWhatIf(shown.date, today);
  const self = saved ?? (draft.mode === 'correction' ? draft.original : undefined);
  const own = saved !== undefined || draft.mode !== 'guest';
  const best = shown && own && !whatIf && standingOf(shown, tests ?? [], today, self).beaten;
  const shownName = named ? name.trim() : '';
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {share.error && <Notice kind="error" title="Not shared" text={share.error} />}
          <Button
            kind="primary"
            icon={Share}
            label="Share"
            testID="share"
            busy={share.busy}
            onPress={share.run}
          />
        </>
      }
    >
      <Panel
        title="Your card"
        actions={<Checkbox label="Show a name" checked={named} onChange={setNamed} />}
        flush={!named && !(scored && hasTargets)}
      >
        {named && <TextField autoFocus label="Name" maxLength={60} value={name} onChangeText={setName} />}
        {scored && hasTargets && <Segmented label="Card" options={FACES} value={face} onChange={setFace} />}
      </Panel>
      <View style={styles.frame}>
        {shown ? (
          <ScoreCard ref={picture} name={shownName} facts={shown} best={Boolean(best)} whatIf={whatIf} />
        ) : (
          <TargetsCard ref={picture} name={shownName} input={draft.input} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 400, alignSelf: 'center' } });
