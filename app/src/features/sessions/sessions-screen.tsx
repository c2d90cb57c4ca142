import { PROGRAMME } from '@pfra/core/training/programme';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactElement } from 'react';
import { useSingle } from '../../state/storage/use-single';
import { useSessions } from '../../state/training/sessions';
import { Button } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { SetUp } from './set-up';
import { WeekView } from './week-view';

export function SessionsScreen(): ReactElement {
  const navigation = useNav();
  const sessions = useSessions();
  const [programme, change] = useSingle(PROGRAMME);
  // The plan that has ended stays as it is until another is started.
  const [replacing, setReplacing] = useState<string>();
  if (!sessions)
    return (
      <Screen title="Sessions">
        <Loading />
      </Screen>
    );
  const { training, today, goal } = sessions;
  if (training.kind === 'unset' || (training.kind === 'over' && replacing === programme?.startedOn))
    return <SetUp goal={goal} />;
  if (training.kind === 'active')
    return <WeekView {...sessions} plan={training.plan} current={training.week} />;
  return (
    <Screen title="Sessions">
      {training.kind === 'over' ? (
        <EmptyState
          icon={CalendarCheck}
          title={today.title}
          text={`${today.detail}. Start again from week 1, or carry on by setting a later date.`}
        >
          <Button
            kind="primary"
            label="Start a new plan"
            onPress={() => setReplacing(programme?.startedOn)}
          />
          {training.plan.target?.of === 'goal' ? (
            <Button label="Change the goal" onPress={() => navigation.navigate('Goal')} />
          ) : (
            <Button label="Set the test date" onPress={() => navigation.navigate('NextTest')} />
          )}
        </EmptyState>
      ) : (
        <EmptyState
          icon={Stethoscope}
          title={today.title}
          text={`${today.detail}. Your medical provider decides what exercise is safe, so there are no sessions or reminders here meanwhile.`}
        >
          {training.until ? (
            <Button label="Change the hold" onPress={() => navigation.navigate('NextTest')} />
          ) : (
            <Button label="My profile has ended" onPress={() => change({ medical: null })} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
