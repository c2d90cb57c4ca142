import { formatDate } from '@pfra/core/dates';
import { dotted } from '@pfra/core/format';
import { inputOf, recordedTenths } from '@pfra/core/records/facts';
import { flatten } from '@pfra/core/records/flat-test';
import { componentsOf, failureLine, summarize } from '@pfra/core/records/summary';
import { chartName } from '@pfra/core/scoring/explain';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { acceptResult, type ResultPreview } from '../../state/tests/receive-result';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { Scoreboard } from '../../ui/score/scoreboard';
import { AcceptBar } from './accept-bar';
import { changeOf, FactRow } from './fact-row';

const WORDS: Record<ResultPreview['standing'], { action: string; note: string; done?: string }> = {
  new: {
    action: 'Add to my History',
    note: 'Check that this result is yours.',
    done: 'Added to your History',
  },
  beside: {
    action: 'Add to my History',
    note: 'Your History has a different test on that day. This one will stand beside it.',
    done: 'Added to your History',
  },
  known: { action: 'Done', note: 'This result is already in your History.' },
  corrected: {
    action: 'Update my result',
    note: 'This corrects a result in your History.',
    done: 'Result updated',
  },
  older: {
    action: 'Replace my result',
    note: 'Your History has a copy of this result that seems newer. Replace it only if this one is right.',
    done: 'Result replaced',
  },
};

export function OwnResult({ preview, onCancel }: { preview: ResultPreview; onCancel(): void }): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const { standing, changes, record } = preview;
  const { action, note, done } = WORDS[standing];
  const test = flatten(record);
  const input = inputOf(test);
  const accept = useAction(async () => {
    if (done) {
      await acceptResult(app, preview);
      toast({ message: done });
    }
    openTab(navigation, 'History');
  });
  return (
    <Screen
      title="Your result"
      board={
        <Scoreboard
          idPrefix="received-"
          tenths={recordedTenths(test, 'composite')}
          category={test.category}
          failure={failureLine(test)}
          note={dotted(test.prorated && 'Estimate', formatDate(test.date, 'long'))}
          foot={null}
        />
      }
      footer={<AcceptBar label={action} accept={accept} onCancel={onCancel} />}
    >
      <Notice kind={standing === 'older' || standing === 'beside' ? 'warning' : 'info'} text={note} />
      {changes.length > 0 && (
        <Panel flush title="What changes" testID="corrections">
          {changes.map(({ label, from, to }) => (
            <FactRow key={label} label={label} value={changeOf(from, to)} />
          ))}
        </Panel>
      )}
      <Panel flush title="The test" testID="received-test">
        <FactRow label="Chart" value={(input && chartName(input)) ?? 'Not known'} />
        {componentsOf(test).map((component) => {
          const { name, result, status } = summarize(test, component);
          const mark = status === 'exempt' ? 'Exempt' : status === 'dnf' ? 'Did not finish' : 'No result';
          return <FactRow key={component} label={name} value={result ?? mark} />;
        })}
        {test.note ? <FactRow label="Note" value={test.note} /> : null}
      </Panel>
    </Screen>
  );
}
