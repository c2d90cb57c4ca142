import { formatDate } from '@pfra/core/dates';
import { limitOf, typedResult, type TypedField } from '@pfra/core/entry/test-form';
import { canContinue } from '@pfra/core/entry/typed';
import { formatResult } from '@pfra/core/format';
import { altitudeRange } from '@pfra/core/standards/bands';
import { CHART_NAMES, SEX_NAMES } from '@pfra/core/terms';
import { describeMark } from '@pfra/core/training/log';
import { marksIn } from '@pfra/core/training/targets';
import { testDay, type TestDay } from '@pfra/core/training/test-day';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useDraft, useDraftActions } from '../../state/draft/draft';
import { readDraft, type ReadDraft } from '../../state/draft/read-draft';
import { preparePacer } from '../../state/training/attempts';
import { BoardScreen } from '../../ui/clock/board-screen';
import { Button } from '../../ui/controls/button';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { useNav } from '../../ui/navigation/routes';
import { CardioPanel, type Aim } from './cardio-panel';
import { NeedBoard } from './need-board';
import { ResultsSoFar } from './results-so-far';
import { scoreName, statementsOf, tier2Words } from './words';

function aimsOf({ input: { edition } }: ReadDraft, day: TestDay): Aim[] {
  if (day.kind !== 'needs' || day.component !== 'cardio') return [];
  const { pass, excellent, tier2 } = day;
  return [
    { name: `For ${scoreName(edition.passTenths)}`, value: pass },
    { name: `For ${scoreName(edition.excellentTenths)}`, value: excellent },
    { name: 'With Tier 2', value: pass === null ? (tier2?.otherwise ?? null) : null },
  ].filter((aim): aim is Aim => aim.value !== null);
}

const WHOSE = { own: 'Your test', guest: "The guest's test", correction: 'The test being corrected' };

function sourceOf({ mode, input: { sex, age, chart, altitudeGroup, edition } }: ReadDraft): string {
  const facts = [
    sex && SEX_NAMES[sex].toLowerCase(),
    age,
    chart !== 'standard' && `${CHART_NAMES[chart]} chart`,
    altitudeGroup > 0 && altitudeRange(altitudeGroup, edition),
  ].filter(Boolean);
  return `${WHOSE[mode]} on Calculate${facts.length > 0 ? ` (${facts.join(', ')})` : ''}. What you type here shows there too.`;
}

export function TestDayScreen(): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const draft = useDraft();
  const { form, mode } = draft;
  const [typing, setTyping] = useState<TypedField | null>(null);
  // The 5 on the way to 50 is not a missed minimum yet.
  const midway =
    typing !== null &&
    typing.endsWith('Value') &&
    canContinue(limitOf(form, typing, draft.input.edition), form[typing]);
  const { input } = midway ? readDraft({ ...draft, form: { ...form, [typing]: '' } }, app.today()) : draft;
  const day = testDay(input);
  const [editing, setEditing] = useState(day.kind !== 'needs');
  const { typedOn } = draft;
  const stale = typedOn !== undefined && typedOn < app.today();
  const [actions, toast] = [useDraftActions(), useToast()];
  const startAfresh = (): void =>
    toast({
      message: 'The earlier results were cleared',
      action: { label: 'Undo', onPress: actions.clear() },
      until: actions.onNextEdit,
    });
  const aims = aimsOf(draft, day);
  const tier2 = day.kind === 'needs' && tier2Words(input, day);

  async function pace(value: number): Promise<void> {
    const event = form.cardioEvent;
    await preparePacer(app, event, { goal: typedResult(event, value), forGuest: mode === 'guest' });
    navigation.navigate('Timer', { event });
  }

  return (
    <BoardScreen
      title={mode === 'guest' ? 'Test day: guest' : 'Test day'}
      board={<NeedBoard statements={statementsOf(input, day)} />}
      footer={
        aims.length > 0 && (
          <Row wrap>
            {aims.map(({ name, value }, index) => (
              <Button
                key={name}
                kind={index === 0 ? 'primary' : 'secondary'}
                label={`Pace ${formatResult(form.cardioEvent, value)}`}
                style={LAYOUT.grow}
                onPress={() => void pace(value)}
              />
            ))}
          </Row>
        )
      }
    >
      {draft.errors.date && <Notice kind="error" text={draft.errors.date} />}
      {stale && (
        <Notice
          kind="warning"
          testID="day-stale"
          title={`These results were typed on ${formatDate(typedOn)}`}
          text="What you need is right only for today’s results."
        >
          <Button label="Start afresh" onPress={startAfresh} />
        </Notice>
      )}
      {stale || editing || day.kind !== 'needs' ? (
        <ResultsSoFar
          draft={draft}
          onTyping={(field) => {
            setEditing(true);
            setTyping(field);
          }}
        />
      ) : (
        <Panel flush>
          <ListRow
            first
            icon={Pencil}
            title="Change the results so far"
            detail={Object.values(marksIn(input)).map(describeMark).join(' · ')}
            onPress={() => setEditing(true)}
          />
        </Panel>
      )}
      {tier2 && <Notice kind="warning" title="Tier 2" testID="day-tier2" text={tier2} />}
      {!form.exempt.cardio && <CardioPanel form={form} aims={aims} />}
      <Notice text={sourceOf(draft)} />
    </BoardScreen>
  );
}
