import { formatTenths, formatTime, plural } from '@pfra/core/format';
import { isCountdown, resultAt, type Program } from '@pfra/core/training/programs';
import { scoreEvent } from '@pfra/core/scoring/event';
import type { Member } from '@pfra/core/scoring/types';
import { hamrPosition } from '@pfra/core/standards/hamr-levels';
import { EVENT_INFO, type EventId } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LAYOUT, Stack } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import type { Timer } from './use-timer';

interface ReadoutProps {
  event: EventId;
  member: Member;
  program: Program;
  timer: Timer;
}

function wordsOf({ event, member, program, timer: { phase, elapsedMs } }: ReadoutProps): [string, string] {
  if (elapsedMs < 0) return [String(Math.ceil(-elapsedMs / 1000)), 'Get ready'];
  if (isCountdown(event))
    return [
      formatTime(Math.ceil((program.endsAtMs - elapsedMs) / 1000)),
      phase === 'done' ? 'Stop' : 'Time left',
    ];

  const result = resultAt(event, elapsedMs, member.edition) ?? 0;
  const { tenths } = scoreEvent(event, result, member);
  const points =
    tenths === null || phase === 'ready'
      ? []
      : [tenths === 0 ? 'Minimum not reached' : `${formatTenths(tenths)} points`];
  if (event === 'hamr') {
    const { level, shuttle } = hamrPosition(phase === 'done' ? result : result + 1, member.edition);
    return [
      String(result),
      [`Level ${level}, shuttle ${shuttle}`, `${plural(result, 'shuttle')} done`, ...points].join('\n'),
    ];
  }
  if (EVENT_INFO[event].lowerIsBetter && phase !== 'done')
    return [formatTime(Math.floor(elapsedMs / 1000)), 'Elapsed'];
  return [formatTime(result), points[0] ?? 'Elapsed'];
}

export function Readout(props: ReadoutProps): ReactElement {
  const [figure, line] = wordsOf(props);
  return (
    <Stack gap="xs" role="timer">
      <Text variant="display" tone="accentText" testID="clock" style={[LAYOUT.centred, styles.figure]}>
        {figure}
      </Text>
      <Text variant="title" testID="clock-line" style={LAYOUT.centred}>
        {line}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ figure: { fontSize: 92, lineHeight: 104 } });
