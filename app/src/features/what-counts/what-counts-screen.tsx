import { EVENT_COMPONENTS, EVENT_INFO, EVENTS, type EventId } from '@pfra/core/terms';
import { EVENT_RULES, RULES_SOURCE } from '@pfra/core/training/event-rules';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useDeferredValue, type ReactElement } from 'react';
import { useProfile } from '../../state/draft/profile';
import { Segmented } from '../../ui/controls/choices';
import { Icon, type Glyph } from '../../ui/controls/icon';
import { Columns, LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import type { Tone } from '../../ui/controls/tokens';
import { useNav, useParams } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { Drawing } from './drawing';
import { SCENES } from './scenes';

const OPTIONS = EVENT_COMPONENTS.flatMap((component): readonly EventId[] => EVENTS[component]).map(
  (value) => ({
    value,
    label: EVENT_INFO[value].shortName,
  }),
);

const COUNTED = { reps: 'One repetition', shuttles: 'One shuttle', seconds: 'What counts' };

interface RulesProps {
  title: string;
  icon: Glyph;
  tone?: Tone;
  lines: string[];
}

function Rules({ title, icon, tone = 'muted', lines }: RulesProps): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Panel title={title} actions={<Icon glyph={icon} tone={tone} />}>
      {lines.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </Panel>
  );
}

export function WhatCountsScreen(): ReactElement {
  const navigation = useNav();
  const asked = useParams<'WhatCounts'>()?.event;
  const { strengthEvent = EVENTS.strength[0] } = useProfile();
  const event = OPTIONS.find(({ value }) => value === asked)?.value ?? strengthEvent;
  const belowFold = useDeferredValue(true, false);
  const { name, unit } = EVENT_INFO[event];
  const { gist, start, counts, faults, rest, ends } = EVENT_RULES[event];
  const board = (
    <Text variant="strong" tone="accentText" testID="event-name">
      {name}
    </Text>
  );
  return (
    <Screen wide title="What counts" board={board}>
      <Columns>
        <>
          <Panel>
            <Segmented
              label="Event"
              options={OPTIONS}
              value={event}
              onChange={(chosen) => navigation.setParams({ event: chosen })}
            />
            <Text variant="strong">{gist}</Text>
            <Row wrap style={STRETCHED}>
              {SCENES[event].map((scene) => (
                <Drawing key={scene.caption} scene={scene} />
              ))}
            </Row>
          </Panel>
          <Rules title={COUNTED[unit]} icon={CircleCheck} tone="good" lines={counts} />
        </>
        {belowFold && (
          <>
            <Rules
              title={event === 'hamr' ? 'Earns a warning' : 'Does not count'}
              icon={Ban}
              tone="bad"
              lines={faults}
            />
            <Rules title="How to rest" icon={CirclePause} lines={rest} />
            <Rules title="It ends when" icon={OctagonX} tone="bad" lines={ends} />
            <Rules title="Setting up" icon={PersonStanding} lines={start} />
            <Text variant="caption" tone="muted" style={LAYOUT.centred}>
              {`In our own words, from ${RULES_SOURCE}.`}
            </Text>
          </>
        )}
      </Columns>
    </Screen>
  );
}

const STRETCHED = { alignItems: 'stretch' } as const;
