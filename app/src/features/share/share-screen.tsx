import { factsOf } from '@pfra/core/records/facts';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shareImage } from '../../platform/share-image';
import { useDraft } from '../../state/draft/draft';
import { useVisibleTests } from '../../state/tests/use-tests';
import { Button } from '../../ui/controls/button';
import { Checkbox } from '../../ui/controls/choices';
import { EmptyState } from '../../ui/controls/empty-state';
import { TextField } from '../../ui/controls/field';
import { Panel } from '../../ui/controls/layout';
import { useParams } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { useAction } from '../../ui/controls/use-action';
import { ScoreCard } from './score-card';

const TITLE = 'Share card';

export function ShareScreen(): ReactElement {
  const id = useParams<'Share'>()?.id;
  const { input, date, errors } = useDraft();
  const saved = useVisibleTests()?.visible.find((test) => test.id === id);
  const facts = id ? saved : errors.date ? undefined : factsOf(input, date);
  const card = useRef<View>(null);
  const [named, setNamed] = useState(false);
  const [name, setName] = useState('');
  const share = useAction(async () => card.current && shareImage(card.current, `pfra-${facts?.date}.png`));

  if (!facts || facts.category === 'Pending') {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={Share}
          title="A card needs a finished test"
          text="Enter every result, then share it."
        />
      </Screen>
    );
  }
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
        flush={!named}
      >
        {named && <TextField autoFocus label="Name" maxLength={60} value={name} onChangeText={setName} />}
      </Panel>
      <View style={styles.frame}>
        <ScoreCard ref={card} facts={facts} name={named ? name.trim() : ''} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: 400, alignSelf: 'center' } });
