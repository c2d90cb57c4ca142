import { chooseEvent, chooseHamrEntry } from '@pfra/core/entry/choose-event';
import type { TestForm } from '@pfra/core/entry/test-form';
import { PFRA_HOLD } from '@pfra/core/standards/notices';
import { COMPONENT_NAMES, EVENT_INFO, EVENTS, type Component, type EventId } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { useDraft, useDraftActions } from '../../state/draft/draft';
import { Checkbox, type Option } from '../../ui/controls/choices';
import { Dialog } from '../../ui/controls/dialog';
import { Row } from '../../ui/controls/layout';
import { OptionList } from '../../ui/controls/select';
import { Text } from '../../ui/controls/text';

const BY_LEVEL = 'hamrByLevel';
type Choice = EventId | typeof BY_LEVEL;

const optionsFor = (event: EventId): Option<Choice>[] =>
  event === 'hamr'
    ? [
        { value: event, label: `${EVENT_INFO.hamr.name}, as total shuttles` },
        { value: BY_LEVEL, label: `${EVENT_INFO.hamr.name}, as level and shuttle` },
      ]
    : [{ value: event, label: EVENT_INFO[event].name }];

/** A component's event, and whether it is exempt or was not finished. One choice closes it. */
export function ComponentSheet({
  component,
  onClose,
}: {
  component: Component;
  onClose(): void;
}): ReactElement {
  const { edit } = useDraftActions();
  const { form, input } = useDraft();
  const title = COMPONENT_NAMES[component];
  function apply(changes: Partial<TestForm>): void {
    edit(changes);
    onClose();
  }
  const exempt = (
    <Checkbox
      label="Exempt"
      name={`Exempt: ${title}`}
      testID={`${component}-exempt`}
      checked={form.exempt[component]}
      onChange={(on) => apply({ exempt: { ...form.exempt, [component]: on } })}
    />
  );
  const note = (
    <Text variant="small" tone="muted">
      An exempt component is left out of the composite. {PFRA_HOLD}
    </Text>
  );
  if (component === 'bodyComp')
    return (
      <Dialog title={title} onClose={onClose}>
        {exempt}
        {note}
      </Dialog>
    );

  const event = form[`${component}Event`];
  const choose = (choice: Choice): void =>
    apply(
      choice === 'hamr' || choice === BY_LEVEL
        ? chooseHamrEntry(form, choice === BY_LEVEL, input.edition)
        : chooseEvent(form, component, choice),
    );
  return (
    <Dialog title={title} onClose={onClose}>
      <OptionList<Choice>
        label={`${title} event`}
        options={EVENTS[component].flatMap(optionsFor)}
        value={event === 'hamr' && form.hamrByLevel ? BY_LEVEL : event}
        onChange={choose}
      />
      <Row wrap gap="xl">
        {exempt}
        {!form.exempt[component] && (
          <Checkbox
            label="Did not finish"
            name={`Did not finish: ${title}`}
            testID={`${component}-dnf`}
            checked={form.didNotFinish[component]}
            onChange={(on) => apply({ didNotFinish: { ...form.didNotFinish, [component]: on } })}
          />
        )}
      </Row>
      {note}
    </Dialog>
  );
}
