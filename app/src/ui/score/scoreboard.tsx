import type { Standards } from '@pfra/core/standards/types';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { scalable } from '../../platform/fonts';
import type { Feed } from '../../platform/live-types';
import { Row, Stack } from '../controls/layout';
import { FeedContext, fixedFeed, LiveText } from '../controls/live';
import { LiveBar } from '../controls/points-bar';
import { Text } from '../controls/text';
import { boardReadout, type BoardFacts } from './board-readout';
import { LiveVerdict } from './verdict';

const Scale = memo(function Scale({ lines }: { lines: number[] }): ReactElement {
  return (
    <View aria-hidden style={styles.scale}>
      {lines.map((line) => (
        <Text
          key={line}
          tone="muted"
          allowFontScaling={false}
          style={[styles.mark, { left: `${line * 100}%` }]}
        >
          {Math.round(line * 1000) / 10}
        </Text>
      ))}
    </View>
  );
});

interface FaceProps {
  /** It places the categories on the bar, which has no marks without one. */
  edition?: Standards;
  /** A line in place of the bar, or null for neither. */
  foot?: string | null;
  /** Ids for the composite and the category begin with this. */
  idPrefix?: string;
  /** More lines under the note. */
  children?: ReactNode;
}

/** A scoreboard whose feed gives a `boardReadout`. */
export function FedScoreboard({
  feed,
  edition,
  foot,
  idPrefix = '',
  children,
}: FaceProps & { feed: Feed }): ReactElement {
  const lines = useMemo(
    () => (edition ? [edition.passTenths / 1000, edition.excellentTenths / 1000] : []),
    [edition],
  );
  return (
    <FeedContext value={feed}>
      <Stack gap="xs">
        <Row wrap style={styles.row}>
          <LiveText
            slot="composite"
            variant="display"
            testID={`${idPrefix}composite`}
            style={styles.composite}
          />
          <View style={styles.words}>
            <LiveText slot="failure" variant="label" />
            <LiveVerdict testID={`${idPrefix}category`} />
            <LiveText slot="note" variant="small" />
            {children}
          </View>
        </Row>
        {foot && (
          <Text variant="label" tone="accentText" style={styles.foot}>
            {foot}
          </Text>
        )}
        {foot === undefined && (
          <>
            <LiveBar slot="bar" notches={lines} />
            <Scale lines={lines} />
          </>
        )}
      </Stack>
    </FeedContext>
  );
}

/** The composite and its verdict, for a Screen's board. */
export const Scoreboard = memo(function Scoreboard(props: FaceProps & BoardFacts): ReactElement {
  return <FedScoreboard {...props} feed={fixedFeed(boardReadout(props))} />;
});

const styles = StyleSheet.create({
  row: { columnGap: 16, rowGap: 0 },
  composite: { minWidth: 124, textAlign: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(136) },
  foot: { marginBottom: -3 },
  scale: { position: 'relative', height: 6 },
  mark: {
    position: 'absolute',
    width: 24,
    marginLeft: -12,
    textAlign: 'center',
    fontSize: 11,
    lineHeight: 12,
  },
});
