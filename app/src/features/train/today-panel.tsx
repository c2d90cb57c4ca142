import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useToday } from '../../state/training/sessions';
import { useNextTest } from '../../state/training/use-next-test';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useAction } from '../../ui/controls/use-action';
import { useNav } from '../../ui/navigation/routes';

function Words({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <Stack gap="xs" testID="train-today">
      <Text variant="title">{title}</Text>
      <Text variant="small" tone="muted">
        {detail}
      </Text>
    </Stack>
  );
}

/** What to do today: the test itself, the session that is due, or rest. */
export function TodayPanel(): ReactElement {
  const navigation = useNav();
  const today = useToday();
  const next = useNextTest();
  const tick = useAction(async (done: boolean) => today?.tick(done));
  if (!today)
    return (
      <Panel title="Today">
        <Loading />
      </Panel>
    );
  if (next?.booked && next.daysLeft === 0 && !next.onHold)
    return (
      <Panel title="Today">
        <Words title="Test day" detail="Type your results as they come, and see the cardio that you need." />
        <Button kind="primary" label="Open Test day" onPress={() => navigation.navigate('TestDay')} />
      </Panel>
    );
  const { session, kind } = today;
  return (
    <Panel title="Today">
      <Words {...today} />
      {session ? (
        <Row wrap>
          <Button
            kind={kind === 'due' ? 'primary' : 'secondary'}
            label="Open the session"
            style={LAYOUT.half}
            onPress={() => navigation.navigate('Session', { id: session.id })}
          />
          <Button
            icon={kind === 'due' ? Check : undefined}
            label={kind === 'due' ? 'Mark as done' : 'Not done yet'}
            style={LAYOUT.half}
            onPress={() => tick.run(kind === 'due')}
          />
        </Row>
      ) : (
        kind === 'unset' && (
          <Button kind="primary" label="Choose my sessions" onPress={() => navigation.navigate('Sessions')} />
        )
      )}
      {tick.error && <Notice kind="error" text={tick.error} />}
    </Panel>
  );
}
