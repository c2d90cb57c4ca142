import type { CalendarDate } from '@pfra/core/dates';
import { PAST_DRAFT, type PastDraft } from '@pfra/core/entry/past-draft';
import { readTyped } from '@pfra/core/entry/typed';
import { legacyFacts } from '@pfra/core/records/facts';
import { isTaken } from '@pfra/core/records/history';
import {
  allowedCategories,
  categoryCaveat,
  categoryError,
  type PastScore,
} from '@pfra/core/records/past-category';
import type { TestLabels, SavedTest } from '@pfra/core/records/types';
import type { Category } from '@pfra/core/terms';
import { SCORE_LIMIT } from '@pfra/core/scoring/limits';
import { useFormik, type FormikErrors } from 'formik';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { withoutAll } from '../../state/draft/draft';
import { useDatabaseStatus } from '../../state/storage/hooks';
import { useSingle } from '../../state/storage/use-single';
import { addPastTest, correctTest } from '../../state/tests/tests';
import { FREE_TESTS, useVisibleTests } from '../../state/tests/use-tests';
import { HiddenTests } from '../../ui/score/hidden-tests';
import { DeletedMeanwhile } from '../../ui/score/deleted-meanwhile';
import { Button } from '../../ui/controls/button';
import type { Option } from '../../ui/controls/choices';
import { DateField } from '../../ui/controls/date-field';
import { Loading } from '../../ui/controls/empty-state';
import { LabelFields, noteError } from '../../ui/score/label-fields';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { openTab, useNav, useParams } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { NumberField } from '../../ui/controls/number-field';
import { Screen } from '../../ui/navigation/screen';
import { Select } from '../../ui/controls/select';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';

interface Values extends TestLabels {
  date: CalendarDate | null;
  score: string;
  category: Category | null;
}

const pastScoreOf = ({ date, score, category }: Values, today: CalendarDate): PastScore => ({
  date: date ?? today,
  composite: readTyped(SCORE_LIMIT, score).value,
  category,
});

const categoryOptions = (score: PastScore): Option<Category | null>[] => [
  { value: null, label: 'Not recorded' },
  ...allowedCategories(score).map((value) => ({ value, label: value })),
];

function errorsOf(values: Values, today: CalendarDate): FormikErrors<Values> {
  const { value, error } = readTyped(SCORE_LIMIT, values.score);
  const errors = {
    date:
      values.date === null
        ? 'Choose the test’s date'
        : !isTaken({ date: values.date }, today) && 'That date is still ahead',
    score: value === null && (error ?? 'Enter the score it had'),
    category: categoryError(pastScoreOf(values, today)),
    note: noteError(values),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}

const changedIn = <T extends Partial<SavedTest>>(content: T, record: SavedTest): Partial<T> =>
  Object.fromEntries(
    Object.entries(content).filter(([name, value]) => value !== record[name as keyof SavedTest]),
  ) as Partial<T>;

interface PastTestFormProps {
  opened?: SavedTest;
  /** What was typed for a new test before the screen was left, and the function that keeps more. */
  kept: PastDraft;
  keep(changes: Partial<Values>): void;
}

function PastTestForm({ opened, kept, keep }: PastTestFormProps): ReactElement {
  // The test as the correction began, whatever becomes of it meanwhile.
  const [record] = useState(opened);
  const [deleted, setDeleted] = useState(false);
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const save = useAction(async (typed: Values, bringBack: boolean) => {
    setDeleted(false);
    const content = { ...pastScoreOf(typed, app.today()), tag: typed.tag, note: typed.note };
    if (!record) await addPastTest(app, { ...legacyFacts(content.date), ...content });
    else if (!(await correctTest(app, record, changedIn(content, record), bringBack)))
      return setDeleted(true);
    if (!record) keep(withoutAll(typed) as Partial<Values>);
    toast({ message: 'Saved' });
    openTab(navigation, 'History');
  });
  const { values, errors, submitCount, setValues, submitForm } = useFormik<Values>({
    initialValues: {
      date: record?.date ?? null,
      score: String(record?.composite ?? ''),
      category: record?.category ?? null,
      tag: record?.tag ?? null,
      note: record?.note ?? '',
      ...(!record && kept),
    },
    validate: (typed) => errorsOf(typed, app.today()),
    onSubmit: (typed) => save.run(typed, false),
  });
  function change(changes: Partial<Values>): void {
    void setValues((latest) => ({ ...latest, ...changes }));
    if (!record) keep(changes);
  }
  const shown = submitCount > 0 ? errors : {};
  const score = pastScoreOf(values, app.today());
  return (
    <Panel>
      <Text variant="small" tone="muted">
        For a test scored elsewhere, or before March 2026. It keeps the score it had.
      </Text>
      <Row wrap top>
        <DateField
          label="Test date"
          testID="past-date"
          value={values.date}
          opensOn={app.today()}
          error={shown.date}
          style={LAYOUT.half}
          onChange={(date) => change({ date })}
        />
        <NumberField
          label="Score"
          testID="past-score"
          limit={SCORE_LIMIT}
          value={values.score}
          error={shown.score}
          style={LAYOUT.half}
          onChangeText={(text) => change({ score: text })}
        />
      </Row>
      <Select
        label="Category"
        options={categoryOptions(score)}
        error={shown.category}
        hint={categoryCaveat(score) ?? undefined}
        value={values.category}
        onChange={(category) => change({ category })}
      />
      <LabelFields labels={values} onChange={change} />
      {save.error && <Notice kind="error" title="Not saved" text={save.error} />}
      <Button kind="primary" label="Save" busy={save.busy} onPress={submitForm} />
      {deleted && (
        <DeletedMeanwhile
          onBringBack={() => save.run(values, true)}
          onLeave={() => openTab(navigation, 'History')}
          onClose={() => setDeleted(false)}
        />
      )}
    </Panel>
  );
}

export function PastTestScreen(): ReactElement {
  const id = useParams<'PastTest'>()?.id;
  const tests = useVisibleTests();
  const [kept, keep] = useSingle(PAST_DRAFT);
  const storing = useDatabaseStatus() === 'ready';
  const record = tests?.all.find((test) => test.id === id);
  return (
    <Screen title={id ? 'Correct a past test' : 'Add a past test'}>
      {(id ? !tests : storing && !kept) ? (
        <Loading />
      ) : record && tests && !tests.visible.includes(record) ? (
        <HiddenTests count={tests.all.length - tests.listed.length} shown={FREE_TESTS} />
      ) : record?.source === 'app' ? (
        <Notice text="This test was scored in the app, so its score cannot be typed in." />
      ) : (
        <PastTestForm opened={record} kept={kept ?? {}} keep={keep} />
      )}
    </Screen>
  );
}
