import { ageOn } from '@pfra/core/dates';
import { limitOf, usesHamrLevels, type TypedField } from '@pfra/core/entry/test-form';
import { canContinue } from '@pfra/core/entry/typed';
import { formatRatio } from '@pfra/core/format';
import { factsOf } from '@pfra/core/records/facts';
import { failureLine } from '@pfra/core/records/summary';
import { altitudeGap, describeGap } from '@pfra/core/scoring/altitude-gap';
import { scoreTest } from '@pfra/core/scoring/score';
import { NOT_AFFILIATED, SOURCE } from '@pfra/core/standards/notices';
import { EVENT_COMPONENTS, type Component, type EventComponent } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useDraftActions } from '../../state/draft';
import { useWatched } from '../../state/watched';
import { Button } from '../../ui/button';
import { Columns, LAYOUT } from '../../ui/layout';
import { useNav } from '../../ui/navigation';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { BodyPanel } from './body-panel';
import type { ScoredProps } from './component-panel';
import { ControlsContext, fieldsOf } from './controls';
import { EventPanel } from './event-panel';
import { guidanceFor } from './guidance';
import { LiveBoard } from './live-board';
import { MemberPanel } from './member-panel';
import { Tools } from './tools';
import { useFormControls } from './use-controls';
import { useTestForm } from './use-test-form';

const TITLES = { own: 'PFRA', guest: 'Someone else', correction: 'Correct a saved test' };

const DISCLAIMER = (
  <Text variant="caption" tone="muted" style={LAYOUT.centred}>
    {NOT_AFFILIATED}
    {'\n'}
    {SOURCE}
  </Text>
);

export function CalculateScreen(): ReactElement {
  const navigation = useNav();
  const unkept = useWatched(useDraftActions().failure);
  const draft = useTestForm(() => {
    Keyboard.dismiss();
    navigation.navigate('Result');
  });
  const [controls, focused] = useFormControls(draft, draft.submit);
  const { mode, form, input, date, errors, birthDate } = draft;
  const score = scoreTest(input);

  // The 5 on the way to 50 is neither an error nor a missed minimum yet.
  const unfinished: TypedField | null =
    focused && canContinue(limitOf(form, focused), form[focused]) ? focused : null;
  const invalid = Object.keys(errors).some((field) => field !== unfinished);
  const midway = EVENT_COMPONENTS.find(
    (component) =>
      score.category === 'Pending' &&
      score.components[component].status === 'missed' &&
      fieldsOf(form, component).some((field) => field === unfinished),
  );
  const settled = midway ? { ...input, [`${midway}Value`]: null } : input;

  const scored = (component: Component): ScoredProps => ({
    ...score.components[component],
    ...guidanceFor(input, score, component),
    ...(component === midway && { status: 'blank', tenths: null }),
    exempt: form.exempt[component],
  });
  const eventPanel = (component: EventComponent): ReactElement => {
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
        {...scored(component)}
      />
    );
  };

  return (
    <ControlsContext value={controls}>
      <Screen
        wide
        title={TITLES[mode]}
        actions={<Tools mode={mode} />}
        board={
          <LiveBoard
            input={input}
            score={score}
            invalid={invalid}
            failure={failureLine(factsOf(settled, date))}
          />
        }
      >
        {DISCLAIMER}
        <Columns>
          <>
            <MemberPanel
              mode={mode}
              sex={form.sex}
              age={form.age}
              chart={form.chart}
              altitudeGroup={form.altitudeGroup}
              date={date}
              knownAge={birthDate === null ? null : ageOn(birthDate, date)}
              ageError={errors.age}
              dateError={errors.date}
            />
            <BodyPanel
              height={form.height}
              waist={form.waist}
              ratio={score.body && `Ratio ${formatRatio(score.body.hundredths)} · ${score.body.risk} risk`}
              {...scored('bodyComp')}
            />
          </>
          <>
            {eventPanel('strength')}
            {eventPanel('core')}
            {eventPanel('cardio')}
            {draft.blocked && (
              <Notice
                kind="error"
                title="Fix this to see the result"
                text={Object.values(errors).join('\n')}
              />
            )}
            <Button kind="primary" label="Score" testID="score" onPress={draft.submit} />
            {unkept && mode === 'own' && (
              <Notice kind="warning" title="This form will not survive a restart" text={unkept} />
            )}
          </>
        </Columns>
      </Screen>
    </ControlsContext>
  );
}
