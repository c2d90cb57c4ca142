import type { HeatFields } from '@pfra/core/groups/heat';
import { finishedAt } from '@pfra/core/groups/heats/lanes';
import { describeDoubt, recordedStands, timedStands, type Doubt } from '@pfra/core/groups/heats/results';
import { undone } from '@pfra/core/groups/heats/taps';
import type { ReactElement } from 'react';
import { useHeatActions } from '../../state/heats/use-heats';
import { Button } from '../../ui/controls/button';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';

export function DoubtNotice({ heat, doubt }: { heat: HeatFields; doubt: Doubt }): ReactElement {
  const { decide, changeLog } = useHeatActions();
  const { lane, stands, other, tap } = doubt;
  const choice =
    tap === undefined
      ? {
          text: `${stands} was recorded elsewhere, and this heat timed ${other}.`,
          keep: () => decide(heat, lane.index, recordedStands),
          replace: () => decide(heat, lane.index, timedStands),
        }
      : {
          text: 'They were tapped again after their finish. If a tap was for someone else, give it to them below.',
          keep: () => changeLog(heat, (taps) => undone(taps, tap)),
          replace: () => changeLog(heat, (taps) => finishedAt(taps, tap, lane)?.taps ?? taps),
        };
  return (
    <Notice kind="warning" title={describeDoubt(doubt)} text={choice.text}>
      <Row wrap>
        <Button label={`Keep ${stands}`} style={LAYOUT.grow} onPress={choice.keep} />
        <Button label={`Use ${other}`} style={LAYOUT.grow} onPress={choice.replace} />
      </Row>
    </Notice>
  );
}
