import { MAX_LANES, type HeatFields, type Tap } from '@pfra/core/groups/heat';
import { isGoing, type Lane } from '@pfra/core/groups/heats/lanes';
import { doubtOf } from '@pfra/core/groups/heats/results';
import { needOf, tileWords, type TileWords } from '@pfra/core/groups/heats/words';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hand from 'lucide-react-native/icons/hand';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { TapPad, TapPads } from '../../platform/tap-pad';
import { useElapsed } from '../../state/training/use-elapsed';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { themedStyles, useIsWide } from '../../ui/controls/theme';
import { RADIUS, SPACE, TOUCH } from '../../ui/controls/tokens';

export type OnTap = (lane: Lane, as?: Tap['as']) => void;

const REDRAW_MS = 500;
/** In a narrower window the pace has no room for its icon beside the laps. */
const ROOMY_FROM = 360;
const TONES = {
  good: { glyph: CircleCheck, tone: 'good' },
  bad: { glyph: CircleX, tone: 'bad' },
  warning: { glyph: TriangleAlert, tone: 'accentText' },
} as const;

interface TileProps extends TileWords {
  lane: Lane;
  need: string;
  onTap: OnTap;
}

/**
 * Each line is cut to one, so that no tile ever changes size. A Touchable's guard would drop a quick
 * tap just over the edge of the next tile, so the log knows a double tap by its member instead.
 */
function Tile({ lane, need, figure, unit, standing, onTap }: TileProps): ReactElement {
  const styles = useStyles();
  const mark = standing.tone && TONES[standing.tone];
  const going = isGoing(lane);
  const roomy = useWindowDimensions().width >= ROOMY_FROM;
  const lastLap = going && figure === '1';
  const look =
    standing.tone === 'warning'
      ? styles.warning
      : lastLap
        ? styles.lastLap
        : !going && styles[standing.tone ?? 'done'];
  return (
    <View style={[styles.tile, look]}>
      <TapPad
        fills
        testID="tile"
        style={[styles.face, lane.event === 'hamr' && styles.besideStop]}
        onPress={() => onTap(lane)}
      >
        <Row gap="xs">
          <Text variant="strong" numberOfLines={1} style={LAYOUT.fill}>
            {lane.name}
          </Text>
          {lane.event === 'walk2km' && (
            <Text variant="overline" tone="accentText">
              Walk
            </Text>
          )}
        </Row>
        {going ? (
          <Text variant="hint" tone="muted" numberOfLines={1} style={styles.shortLine}>
            {need}
          </Text>
        ) : (
          <Text variant="number" numberOfLines={1} testID="tile-result" style={styles.tallLine}>
            {figure}
          </Text>
        )}
        <Row gap="xs" style={going ? styles.tallLine : styles.shortLine}>
          {mark && (roomy || !unit) && <Icon {...mark} size={15} />}
          <Text variant="label" tone={mark?.tone} numberOfLines={1} style={LAYOUT.fill}>
            {standing.text}
          </Text>
          {unit && (
            <>
              <Text variant="number">{figure}</Text>
              <Text variant="caption" tone="muted">
                {unit}
              </Text>
            </>
          )}
        </Row>
      </TapPad>
      {lane.event === 'hamr' && (
        <TapPad aria-label={`Stop ${lane.name}`} style={styles.stop} onPress={() => onTap(lane, 'finish')}>
          <Icon glyph={Hand} tone={going ? 'text' : 'muted'} size={18} />
          <Text variant="caption" tone="muted">
            Stop
          </Text>
        </TapPad>
      )}
    </View>
  );
}

interface TilesProps {
  heat: HeatFields;
  lanes: Lane[];
  /** Null unless the clock is running. */
  sinceMs: number | null;
  onTap: OnTap;
}

/** Twelve places, filled or not, so that a tile is as large and in the same place in every heat. */
export function Tiles({ heat, lanes, sinceMs, onTap }: TilesProps): ReactElement {
  const styles = useStyles();
  const wide = useIsWide();
  const elapsedMs = useElapsed(sinceMs, REDRAW_MS);
  const tiles = useMemo(
    () => lanes.map((lane) => ({ lane, need: needOf(lane), doubt: doubtOf(heat, lane) })),
    [heat, lanes],
  );
  function tileAt(index: number): ReactElement {
    const tile = tiles[index];
    if (!tile) return <View style={[styles.tile, styles.vacant]} />;
    const { lane, need, doubt } = tile;
    const words = tileWords(heat.event, lane, need, elapsedMs);
    if (doubt) {
      words.figure = doubt.stands;
      words.standing = { text: `Or ${doubt.other}?`, tone: 'warning' };
    } else if (sinceMs === null && isGoing(lane))
      words.standing = { text: heat.start ? 'No result' : 'Ready' };
    return <Tile {...words} lane={lane} need={need.text} onTap={onTap} />;
  }
  return (
    <TapPads>
      <ScrollView contentContainerStyle={styles.grid}>
        {Array.from({ length: MAX_LANES }, (_, index) => (
          <View key={index} style={[styles.place, wide && styles.third]}>
            {tileAt(index)}
          </View>
        ))}
      </ScrollView>
    </TapPads>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: 6, padding: 6 },
  place: { flexGrow: 1, flexBasis: '40%', minWidth: scalable(140) },
  third: { flexBasis: '30%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: palette.outline,
    backgroundColor: palette.panel,
  },
  vacant: { borderColor: palette.line, borderStyle: 'dashed', backgroundColor: 'transparent' },
  done: { borderColor: palette.line, backgroundColor: palette.well },
  good: { borderColor: palette.good, backgroundColor: palette.goodSoft },
  bad: { borderColor: palette.bad, backgroundColor: palette.badSoft },
  warning: { borderColor: palette.accentText, backgroundColor: palette.accentSoft },
  lastLap: { borderColor: palette.text, backgroundColor: palette.well },
  face: { justifyContent: 'space-evenly', paddingHorizontal: SPACE.sm },
  besideStop: { paddingRight: 0 },
  shortLine: { minHeight: scalable(19) },
  tallLine: { minHeight: scalable(28) },
  stop: {
    minWidth: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderLeftColor: palette.line,
  },
}));
