import { listOf } from '@pfra/core/format';
import { firstError } from '@pfra/core/records/scorable';
import { columnFor } from '@pfra/core/scoring/event';
import { missingIn } from '@pfra/core/entry/missing';
import Calculator from 'lucide-react-native/icons/calculator';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useDraftActions } from '../../state/draft/draft';
import { type ReadDraft } from '../../state/draft/read-draft';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/controls/empty-state';
import { Panel } from '../../ui/controls/layout';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { SexQuestion } from '../../ui/score/sex-question';

/** Result, for a form that has no score. It asks for what is missing. */
export function NotScored({ draft }: { draft: ReadDraft }): ReactElement {
  const navigation = useNav();
  const { edit } = useDraftActions();
  const error = firstError(draft);
  const missing = error ? [] : Object.keys(missingIn(draft.input));
  const words =
    missing.length > 0
      ? {
          title: missing.includes('height') ? 'Not scored yet' : 'Which chart is yours?',
          text: `Your results are kept. Their points depend on your ${listOf(missing)}.`,
        }
      : { title: 'Nothing to score yet', text: error ?? 'Enter your results on Calculate.' };
  return (
    <Screen title="Result">
      <EmptyState icon={Calculator} {...words} />
      {missing.includes('sex') && (
        <Panel>
          <SexQuestion label="Sex" value={null} onChange={edit} />
        </Panel>
      )}
      <Button
        kind={missing.includes('sex') ? 'secondary' : 'primary'}
        label="Go to Calculate"
        onPress={() => openTab(navigation, 'Calculate')}
      />
      {columnFor(draft.input) !== null && (
        <Button icon={Share} label="Share targets" onPress={() => navigation.navigate('Share')} />
      )}
    </Screen>
  );
}
