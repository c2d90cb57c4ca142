import { LIMITS } from '@pfra/core/scoring/limits';
import { COMPONENT_NAMES, EVENT_INFO, type EventComponent, type EventId } from '@pfra/core/terms';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { scalable } from '../../platform/fonts';
import { Chip } from '../../ui/controls/chip';
import { Segmented } from '../../ui/controls/choices';
import { ComponentBar } from '../../ui/score/component-bar';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { NumberField } from '../../ui/controls/number-field';
import { eventOptions } from '../../ui/score/options';
import { Points } from '../../ui/score/points';
import { Text } from '../../ui/controls/text';
import { ComponentPanel, type ScoredProps } from './component-panel';
import { useControls } from './controls';
import { HamrFields, HamrModes } from './hamr-fields';

interface EventPanelProps extends ScoredProps {
  component: EventComponent;
  event: EventId;
  value: string;
  /** The HAMR is being given as level and shuttle. */
  byLevel: boolean;
  warning: string | null;
}

const EventPicker = memo(function EventPicker({
  component,
  event,
}: Pick<EventPanelProps, 'component' | 'event'>): ReactElement {
  const { edit } = useControls();
  return (
    <Segmented<EventId>
      label={`${COMPONENT_NAMES[component]} event`}
      options={eventOptions(component)}
      value={event}
      // One event's result would be a plausible, and wrong, result in another.
      onChange={(chosen) =>
        chosen !== event && edit({ [`${component}Event`]: chosen, [`${component}Value`]: '' })
      }
    />
  );
});

export const EventPanel = memo(function EventPanel(props: EventPanelProps): ReactElement {
  const { edition, component, event, value, byLevel, exempt, status, tenths, min, max, hint, warning } =
    props;
  const { field } = useControls();
  const info = EVENT_INFO[event];
  const walk = event === 'walk2km';
  const stopped = status === 'dnf';
  return (
    <ComponentPanel component={component} exempt={exempt} stopped={stopped}>
      <EventPicker component={component} event={event} />
      {stopped ? (
        <Text variant="small" tone="bad">
          A test that is not finished is Unsatisfactory.
        </Text>
      ) : (
        <>
          {event === 'hamr' && <HamrModes byLevel={byLevel} />}
          {byLevel && <HamrFields />}
          <Row wrap top>
            {!byLevel && (
              <NumberField
                hideLabel
                label={info.name}
                unit={info.unit}
                testID={`${component}-value`}
                limit={LIMITS[event]}
                value={value}
                style={styles.field}
                {...field(`${component}Value`)}
              />
            )}
            <Row style={styles.figures}>
              <Stack gap="xs" style={[LAYOUT.grow, LAYOUT.top]}>
                {min && <Chip label={walk ? 'Pass' : 'Min'} value={min} testID={`${component}-min`} />}
                {max && <Chip label="Max" value={max} testID={`${component}-max`} />}
              </Stack>
              {!walk && (
                <Points
                  tenths={tenths}
                  maxTenths={edition.maxTenths[component]}
                  testID={`${component}-points`}
                />
              )}
            </Row>
          </Row>
          {!walk && <ComponentBar edition={edition} component={component} status={status} tenths={tenths} />}
          <Text variant="small" tone={status === 'missed' ? 'bad' : 'muted'} testID={`${component}-hint`}>
            {hint ?? info.name}
          </Text>
          {warning && <Notice kind="warning" text={warning} />}
        </>
      )}
    </ComponentPanel>
  );
});

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(140) },
  figures: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(196),
    flexWrap: 'wrap',
    minHeight: 52,
    marginVertical: -3,
  },
});
