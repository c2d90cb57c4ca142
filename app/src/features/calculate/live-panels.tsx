// Each of these hands its part of the live test to a memoized panel, as plain values.
import { ageOn } from '@pfra/core/dates';
import { usesHamrLevels } from '@pfra/core/entry/test-form';
import { formatRatio } from '@pfra/core/format';
import { altitudeGap, describeGap } from '@pfra/core/scoring/altitude-gap';
import { NOT_AFFILIATED, sourceLine } from '@pfra/core/standards/notices';
import type { Component, EventComponent } from '@pfra/core/terms';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../ui/controls/button';
import { LAYOUT } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { BodyPanel } from './body-panel';
import type { ScoredProps } from './component-panel';
import { EventPanel } from './event-panel';
import { useLiveTest, type LiveTest } from './form-context';
import { guidanceFor } from './guidance';
import { MemberPanel } from './member-panel';

function scored({ form, input, score, midway }: LiveTest, component: Component): ScoredProps {
  return {
    ...score.components[component],
    ...guidanceFor(input, score, component),
    ...(component === midway && { status: 'blank', tenths: null }),
    edition: input.edition,
    exempt: form.exempt[component],
  };
}

export function LiveSource(): ReactElement {
  const { edition } = useLiveTest().input;
  return useMemo(
    () => (
      <Text
        variant="caption"
        tone="muted"
        style={LAYOUT.centred}
      >{`${NOT_AFFILIATED}\n${sourceLine(edition)}`}</Text>
    ),
    [edition],
  );
}

export function LiveMember(): ReactElement {
  const {
    mode,
    form: { sex, age, chart, altitudeGroup },
    input: { edition },
    date,
    birthDate,
    errors,
  } = useLiveTest();
  return (
    <MemberPanel
      {...{ edition, mode, sex, age, chart, altitudeGroup, date }}
      knownAge={birthDate === null ? null : ageOn(birthDate, date)}
      ageError={errors.age}
      dateError={errors.date}
    />
  );
}

export function LiveBody(): ReactElement {
  const test = useLiveTest();
  const { body } = test.score;
  return (
    <BodyPanel
      height={test.form.height}
      waist={test.form.waist}
      ratio={body && `Ratio ${formatRatio(body.hundredths)} · ${body.risk} risk`}
      {...scored(test, 'bodyComp')}
    />
  );
}

export function LiveEvent({ component }: { component: EventComponent }): ReactElement {
  const test = useLiveTest();
  const { form, input } = test;
  const event = form[`${component}Event`];
  const gap =
    event === 'run2mi' && typeof input.cardioValue === 'number'
      ? altitudeGap(input.cardioValue, input)
      : null;
  return (
    <EventPanel
      component={component}
      event={event}
      value={form[`${component}Value`]}
      byLevel={component === 'cardio' && usesHamrLevels(form)}
      warning={gap && describeGap(gap)}
      {...scored(test, component)}
    />
  );
}

export function LiveSubmit(): ReactElement {
  const { blocked, errors, submit } = useLiveTest();
  const button = useMemo(
    () => <Button kind="primary" label="Score" testID="score" onPress={submit} />,
    [submit],
  );
  return (
    <>
      {blocked && (
        <Notice kind="error" title="Fix this to see the result" text={Object.values(errors).join('\n')} />
      )}
      {button}
    </>
  );
}
