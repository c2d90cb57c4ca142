import { formatCount } from '@pfra/core/format';
import {
  EVERYONE,
  findMembers,
  flightsOf,
  type Findable,
  type Flight,
  type FoundMembers,
  type MemberFilter,
  type MemberOrder,
  type MemberQuery,
} from '@pfra/core/groups/find-members';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../controls/button';
import type { ChoiceProps, Option } from '../controls/choices';
import { Dialog } from '../controls/dialog';
import { TextField } from '../controls/field';
import { Icon, type Glyph } from '../controls/icon';
import { LAYOUT, Row, Stack } from '../controls/layout';
import { OptionList } from '../controls/select';
import { Text } from '../controls/text';
import { themedStyles } from '../controls/theme';
import { RADIUS, SPACE } from '../controls/tokens';
import { Touchable } from '../controls/touchable';

export interface Finder<T> extends FoundMembers<T> {
  query: MemberQuery;
  flights: Flight<T>[];
  ask(changes: Partial<MemberQuery>): void;
}

/** The state of a MemberFinder, and in `found` the list to show. Memoise `items`. */
export function useMemberFinder<T extends Findable>(items: readonly T[]): Finder<T> {
  const [asked, setAsked] = useState(EVERYONE);
  const flights = useMemo(() => flightsOf(items), [items]);
  return useMemo(() => {
    // A flight goes when its last member does.
    const query = flights.some(({ key }) => key === asked.flight) ? asked : { ...asked, flight: null };
    const ask = (changes: Partial<MemberQuery>): void => setAsked((last) => ({ ...last, ...changes }));
    return { ...findMembers(items, query), query, flights, ask };
  }, [items, flights, asked]);
}

const FILTERS: Option<MemberFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'failed', label: 'Failed' },
  { value: 'near', label: 'Near fail' },
  { value: 'tier2', label: 'Tier 2' },
  { value: 'incomplete', label: 'Incomplete' },
];

const MEANINGS: Record<MemberFilter, string | null> = {
  all: null,
  failed: 'Unsatisfactory, or a minimum already missed',
  near: 'Passed, but within 5 points of failing',
  tier2: 'Still to take the body fat assessment',
  incomplete: 'A result is missing or cannot be read',
};

const ORDERS: Option<MemberOrder>[] = [
  { value: 'listed', label: 'Roster order' },
  { value: 'name', label: 'Name' },
  { value: 'flight', label: 'Flight' },
  { value: 'lowest', label: 'Lowest score' },
  { value: 'highest', label: 'Highest score' },
];

/** Its first option is the usual one. Any other turns it amber, and stands in place of its label. */
function ChoiceTile<T>({ icon, onChange, ...choice }: ChoiceProps<T> & { icon: Glyph }): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  const set = chosen !== choice.options[0];
  const tone = set ? 'accentText' : 'muted';
  return (
    <>
      <Touchable
        aria-label={`${choice.label}: ${chosen?.label}`}
        style={[styles.tile, styles.choice, set && styles.set]}
        onPress={() => setOpen(true)}
      >
        <Icon glyph={icon} tone={tone} size={18} />
        <Text variant="caption" tone={tone} numberOfLines={1}>
          {set ? chosen?.label : choice.label}
        </Text>
      </Touchable>
      {open && (
        <Dialog title={choice.label} onClose={() => setOpen(false)}>
          <OptionList
            {...choice}
            onChange={(value) => {
              setOpen(false);
              onChange(value);
            }}
          />
        </Dialog>
      )}
    </>
  );
}

export function MemberSearch({
  text,
  onChange,
}: {
  text: string;
  onChange(text: string): void;
}): ReactElement {
  return (
    <TextField
      hideLabel
      label="Search by name, rank or flight"
      placeholder="Search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      returnKeyType="search"
      value={text}
      onChangeText={onChange}
      suffix={
        text !== '' && (
          <IconButton label="Clear the search" icon={X} tone="muted" onPress={() => onChange('')} />
        )
      }
    />
  );
}

interface FinderProps {
  finder: Finder<Findable>;
}

/** Search, flight, order and filters, in two rows. It stands above the list, off the slab. */
export function MemberFinder({ finder: { query, counts, flights, ask } }: FinderProps): ReactElement {
  const styles = useStyles();
  const meaning = MEANINGS[query.filter];
  return (
    <Stack gap="xs" testID="finder" style={styles.finder}>
      <Row gap="xs">
        <View style={LAYOUT.fill}>
          <MemberSearch text={query.text} onChange={(text) => ask({ text })} />
        </View>
        {flights.length > 1 && (
          <ChoiceTile
            label="Flight"
            icon={Flag}
            options={[
              { value: null, label: 'All flights' },
              ...flights.map(({ key, name, members }) => ({
                value: key,
                label: `${name} (${formatCount(members.length)})`,
              })),
            ]}
            value={query.flight}
            onChange={(flight) => ask({ flight })}
          />
        )}
        <ChoiceTile
          label="Sort"
          icon={ArrowDownUp}
          options={ORDERS}
          value={query.order}
          onChange={(order) => ask({ order })}
        />
      </Row>
      <Row wrap gap="xs" role="radiogroup" aria-label="Members shown">
        {FILTERS.map(({ value, label }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === query.filter}
            aria-label={`${label} (${counts[value]})`}
            style={[styles.tile, LAYOUT.grow, value === query.filter && styles.set]}
            onPress={() => ask({ filter: value })}
          >
            <Text variant="figure" tone={counts[value] === 0 ? 'muted' : value === 'failed' ? 'bad' : 'text'}>
              {counts[value]}
            </Text>
            <Text variant="caption" tone={value === query.filter ? 'text' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
      {meaning && (
        <Text variant="caption" tone="muted" style={LAYOUT.centred}>
          {meaning}
        </Text>
      )}
    </Stack>
  );
}

/** Stands in place of the list when nobody is found. */
export function NobodyFound({ finder: { query, ask } }: FinderProps): ReactElement {
  return (
    <View style={useStyles().nobody}>
      <Text tone="muted">Nobody matches</Text>
      <Button kind="link" label="Show everyone" onPress={() => ask({ ...EVERYONE, order: query.order })} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  finder: { padding: SPACE.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderRadius: RADIUS,
    borderColor: palette.panel,
    backgroundColor: palette.panel,
  },
  choice: { alignSelf: 'stretch', minWidth: 56, maxWidth: '30%', paddingHorizontal: SPACE.xs },
  set: { borderColor: palette.accentText, backgroundColor: palette.accentSoft },
  nobody: { alignItems: 'center', padding: SPACE.xl },
}));
