import { describeMark, entriesOf, howOld } from '@pfra/core/training/log';
import type { Trainee } from '@pfra/core/training/trainee';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenClocks } from '../../state/training/use-open-clocks';
import { useTrainee } from '../../state/training/use-trainee';
import { Button } from '../../ui/controls/button';
import { Columns, Panel, Row } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { TodayBoard } from '../../ui/score/today-board';
import { GoalTile, WhenTile } from './tiles';
import { TodayPanel } from './today-panel';

function OpenClocks(): ReactElement | false {
  const navigation = useNav();
  const clocks = useOpenClocks();
  return (
    clocks.length > 0 && (
      <Panel flush testID="open-clocks">
        {clocks.map(({ id, title, status, route }, index) => (
          <ListRow
            key={id}
            first={index === 0}
            icon={Timer}
            title={title}
            detail={status}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
      </Panel>
    )
  );
}

function Places({ trainee }: { trainee: Trainee | null }): ReactElement {
  const navigation = useNav();
  const [last] = trainee ? entriesOf(trainee) : [];
  const log =
    last && trainee
      ? `${describeMark(last)}, ${howOld(last.date, trainee.today)}`
      : 'One event at a time, with your bests';
  const places = [
    ['Practice', NotebookPen, 'Practice log', log],
    ['Sessions', CalendarCheck, 'This week’s sessions', 'From the Air Force’s own programmes'],
    ['Timers', Timer, 'Timers', 'Countdowns, HAMR beeps and a pacer'],
    ['TestDay', Flag, 'Test day', 'The cardio that you need, lap by lap'],
    ['WhatCounts', PersonStanding, 'What counts', 'How each event is judged'],
  ] as const;
  return (
    <Panel flush>
      {places.map(([route, icon, title, detail], index) => (
        <ListRow
          key={route}
          first={index === 0}
          {...{ icon, title, detail }}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Panel>
  );
}

/** As tall as the board, so that nothing moves when the records have loaded. */
const BOARD = { minHeight: 97 };

/** Where the member stands, how long they have, and what to do today. */
export function TrainScreen(): ReactElement {
  const navigation = useNav();
  const trainee = useTrainee();
  return (
    <Screen
      wide
      boardFirst
      title="Train"
      actions={
        <Button
          kind="quiet"
          icon={Plus}
          label="Log a result"
          onPress={() => navigation.navigate('LogPractice', {})}
        />
      }
      board={<View style={BOARD}>{trainee && <TodayBoard trainee={trainee} />}</View>}
    >
      <Columns>
        <>
          <OpenClocks />
          <Row wrap style={{ alignItems: 'stretch' }}>
            <WhenTile />
            <GoalTile trainee={trainee} />
          </Row>
          <TodayPanel />
        </>
        <Places trainee={trainee} />
      </Columns>
    </Screen>
  );
}
