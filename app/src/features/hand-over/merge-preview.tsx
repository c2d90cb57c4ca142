import { formatDate } from '@pfra/core/dates';
import { formatCount, plural } from '@pfra/core/format';
import { groupBy } from '@pfra/core/group-by';
import { dateOf, idOf, nameOf, type Parcel } from '@pfra/core/hand-over/entry';
import {
  changeCount,
  unanswered,
  type Choices,
  type Question,
  type Review,
  type Side,
} from '@pfra/core/hand-over/review';
import { useMemo, useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { acceptParcel, previewParcel, type ParcelPreview } from '../../state/groups/hand-over';
import { Button } from '../../ui/controls/button';
import { LAYOUT, Panel, Row, Stack } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { AcceptBar } from './accept-bar';
import { changeOf, FactRow } from './fact-row';
import { PHONES, QuestionRow, SIDES } from './question-row';

const PAGE = 60;
/** From this many values, one tap can choose a phone for them all. */
const MANY = 4;

function Paged({ children }: { children: ReactElement[] }): ReactElement {
  const [shown, setShown] = useState(PAGE);
  return (
    <>
      {children.slice(0, shown)}
      {children.length > shown && (
        <ListRow
          title={`${formatCount(children.length - shown)} more`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}

interface QuestionsProps {
  questions: Question[];
  choices: Choices;
  onChange(choices: Choices): void;
}

function Questions({ questions, choices, onChange }: QuestionsProps): ReactElement {
  const choose = (these: Question[], side: Side): void =>
    onChange(new Map([...choices, ...these.map(({ key }) => [key, side] as const)]));
  const values = questions.filter(({ kind }) => kind === 'value');
  const forAll = SIDES.map((side) => (
    <Button
      key={side}
      kind="link"
      label={`All from ${PHONES[side].toLowerCase()}`}
      onPress={() => choose(values, side)}
    />
  ));
  return (
    <Panel
      flush
      title="The phones disagree"
      actions={
        values.length >= MANY && (
          <Row wrap gap="lg">
            {forAll}
          </Row>
        )
      }
    >
      <Paged>
        {questions.map((question) => (
          <QuestionRow
            key={question.key}
            question={question}
            chosen={choices.get(question.key)}
            onChoose={(side) => choose([question], side)}
          />
        ))}
      </Paged>
    </Panel>
  );
}

function Names({ title, names }: { title: string; names: string[] }): ReactElement | null {
  return names.length === 0 ? null : (
    <Panel flush title={`${plural(names.length, 'member')} ${title}`}>
      <Paged>
        {names.map((name, index) => (
          <FactRow key={index} label={name} />
        ))}
      </Paged>
    </Panel>
  );
}

function Changes({ review: { corrections, filled, added, removed } }: { review: Review }): ReactElement {
  return (
    <>
      <Names title="to remove" names={removed} />
      {corrections.size > 0 && (
        <Panel flush title="Corrected on the other phone" testID="corrections">
          <Paged>
            {[...corrections.values()].map(({ key, who, label, mine, theirs }) => (
              <FactRow key={key} label={`${who}: ${label}`} value={changeOf(mine, theirs)} />
            ))}
          </Paged>
        </Panel>
      )}
      {filled.size > 0 && (
        <Panel flush title="Blanks to fill" testID="filled">
          {[...groupBy(filled.values(), (label) => label)].map(([label, { length }]) => (
            <FactRow key={label} label={label} value={plural(length, 'member')} />
          ))}
        </Panel>
      )}
      <Names title="to add" names={added} />
    </>
  );
}

interface MergePreviewProps {
  parcel: Parcel;
  preview: ParcelPreview;
  onCancel(): void;
}

export function MergePreview({ parcel, preview: first, onCancel }: MergePreviewProps): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const [{ isNew, reviewWith }, setPreview] = useState(first);
  const [choices, setChoices] = useState<Choices>(new Map());
  const review = useMemo(() => reviewWith(choices), [reviewWith, choices]);
  const [count, left] = [changeCount(review), unanswered(review, choices)];
  const accept = useAction(async () => {
    try {
      await acceptParcel(app, parcel, choices);
    } catch (error) {
      setPreview(await previewParcel(app, parcel));
      throw error;
    }
    if (isNew || count > 0) toast({ message: isNew ? 'The test is on this phone' : 'Results merged' });
    navigation.popTo('Group', { groupId: idOf(parcel.group) });
  });
  const action = isNew ? 'Add this test' : count > 0 ? 'Merge' : 'Done';
  return (
    <Screen
      title="Receive"
      board={
        <Row wrap gap="lg" style={{ rowGap: 0 }}>
          <Text variant="display" tone="accentText" testID="change-count">
            {formatCount(isNew ? review.added.length : count)}
          </Text>
          <Stack gap="xs" style={LAYOUT.half}>
            <Text variant="strong">
              {isNew
                ? `${review.added.length === 1 ? 'member' : 'members'} in a new test`
                : `${count === 1 ? 'change' : 'changes'} from the other phone`}
            </Text>
            <Text variant="small" tone="muted">
              {nameOf(parcel.group)} · {formatDate(dateOf(parcel.group))}
            </Text>
          </Stack>
        </Row>
      }
      footer={
        <AcceptBar
          label={left > 0 ? `${formatCount(left)} left to choose` : action}
          disabled={left > 0}
          accept={accept}
          onCancel={onCancel}
        />
      }
    >
      {!isNew && count === 0 && (
        <Notice
          kind="success"
          title="Nothing new"
          text="This phone already has all that the other one sent."
        />
      )}
      {review.questions.size > 0 && (
        <Questions questions={[...review.questions.values()]} choices={choices} onChange={setChoices} />
      )}
      <Changes review={review} />
    </Screen>
  );
}
