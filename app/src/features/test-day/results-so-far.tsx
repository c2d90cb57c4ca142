import { chooseEvent } from '@pfra/core/entry/choose-event';
import { limitOf, type TypedField } from '@pfra/core/entry/test-form';
import { COMPONENT_NAMES, EVENT_INFO, type EventComponent } from '@pfra/core/terms';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useDraftActions } from '../../state/draft/draft';
import type { ReadDraft } from '../../state/draft/read-draft';
import { useLastAge } from '../../state/tests/use-last-age';
import { Segmented } from '../../ui/controls/choices';
import { useFieldChain } from '../../ui/controls/field-chain';
import { LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { NumberField } from '../../ui/controls/number-field';
import { Text } from '../../ui/controls/text';
import { AgeOffer } from '../../ui/score/age-offer';
import { eventOptions } from '../../ui/score/options';
import { SexQuestion } from '../../ui/score/sex-question';

interface ResultsSoFarProps {
  draft: ReadDraft;
  /** Is told the field that each key goes into, and null when it is left. */
  onTyping(field: TypedField | null): void;
}

/** A verdict moves what is under it, so it waits for the end of the tap that left the field. */
const TAP_MS = 300;

const BEFORE_CARDIO = ['strength', 'core'] as const;

/** The fields of Calculate's form that come before cardio. */
export function ResultsSoFar({ draft, onTyping }: ResultsSoFarProps): ReactElement {
  const { edit } = useDraftActions();
  const { form, input, errors, birthDate, mode } = draft;
  const lastAge = useLastAge();
  const offersAge = mode === 'own' && form.age === '' && lastAge !== null;
  // Once asked, they stay, so that a slip can be put right.
  const [asksWho, setAsksWho] = useState(false);
  if (!asksWho && (input.sex === null || input.age === null)) setAsksWho(true);
  const leaving = useRef<ReturnType<typeof setTimeout>>(undefined);
  const counts = (component: EventComponent): boolean =>
    !form.exempt[component] && !form.didNotFinish[component];
  const chain = useFieldChain<TypedField>({
    order: [
      ...(asksWho && birthDate === null ? (['age'] as const) : []),
      ...(form.exempt.bodyComp ? [] : (['height', 'waist'] as const)),
      ...BEFORE_CARDIO.filter(counts).map((component) => `${component}Value` as const),
    ],
    onChange(name, text) {
      clearTimeout(leaving.current);
      onTyping(name);
      edit({ [name]: text });
    },
    onEnd() {
      onTyping(null);
      Keyboard.dismiss();
    },
  });
  const field = (name: TypedField, label: string, unit: string): ReactElement => (
    <NumberField
      {...chain.link(name)}
      {...{ label, unit }}
      {...(name === 'age' && offersAge && { suffix: <AgeOffer age={lastAge} onUse={edit} /> })}
      testID={`day-${name}`}
      limit={limitOf(form, name, input.edition)}
      value={form[name]}
      error={errors[name]}
      style={LAYOUT.half}
      onBlur={() => (leaving.current = setTimeout(() => onTyping(null), TAP_MS))}
    />
  );
  const marked = (name: string, exempt: boolean): ReactElement => (
    <Text
      key={name}
      tone="muted"
    >{`${name}: marked ${exempt ? 'exempt' : 'as not finished'} on Calculate`}</Text>
  );

  return (
    <Panel title="Results so far">
      {asksWho && <SexQuestion label="Sex" value={form.sex} onChange={edit} />}
      {asksWho && birthDate === null && <Row>{field('age', 'Age', 'years')}</Row>}
      {form.exempt.bodyComp ? (
        marked(COMPONENT_NAMES.bodyComp, true)
      ) : (
        <Row wrap top>
          {field('height', 'Height', 'in')}
          {field('waist', 'Waist', 'in')}
        </Row>
      )}
      {BEFORE_CARDIO.map((component) => {
        const event = form[`${component}Event`];
        if (!counts(component)) return marked(COMPONENT_NAMES[component], form.exempt[component]);
        return (
          <Stack key={component}>
            <Segmented
              label={`${COMPONENT_NAMES[component]} event`}
              options={eventOptions(component)}
              value={event}
              onChange={(chosen) => edit(chooseEvent(form, component, chosen))}
            />
            <Row>{field(`${component}Value`, EVENT_INFO[event].name, EVENT_INFO[event].unit)}</Row>
          </Stack>
        );
      })}
    </Panel>
  );
}
