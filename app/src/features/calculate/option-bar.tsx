import { formatDate } from '@pfra/core/dates';
import { altitudeRange } from '@pfra/core/standards/bands';
import { CHART_NAMES } from '@pfra/core/terms';
import Calendar from 'lucide-react-native/icons/calendar';
import Eraser from 'lucide-react-native/icons/eraser';
import Mountain from 'lucide-react-native/icons/mountain';
import Shield from 'lucide-react-native/icons/shield';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FROM_STORE } from '../../platform/first-paint';
import { scalable } from '../../platform/fonts';
import { useDraftActions, type Undo } from '../../state/draft/draft';
import { IconButton, type IconButtonProps } from '../../ui/controls/button';
import { themedStyles } from '../../ui/controls/theme';
import { useToast } from '../../ui/controls/toast';
import { RADIUS } from '../../ui/controls/tokens';
import { AltitudeSheet } from '../../ui/score/altitude-field';
import { DateSheet } from './date-sheet';
import { isUntouched } from './guidance';
import { useLive } from './use-live';

/** A rare choice. It is amber while it is set. */
function Tile({ set, ...button }: IconButtonProps & { set?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <IconButton
      captioned
      tone={set ? 'accentText' : 'muted'}
      style={[styles.tile, set && styles.set]}
      captionStyle={styles.caption}
      {...button}
    />
  );
}

/** After clearing it turns into Undo, until the form changes again. */
function Clear(): ReactElement {
  const draft = useDraftActions();
  const [cleared, setCleared] = useState<{ left: object; undo: Undo } | null>(null);
  const { undo } = useLive(() => ({
    undo: cleared && cleared.left === draft.values() ? cleared.undo : null,
  }));
  const clear = (): void => setCleared({ undo: draft.clear(), left: draft.values() });
  return (
    <Tile label={undo ? 'Undo clear' : 'Clear'} icon={undo ? UndoIcon : Eraser} onPress={undo ?? clear} />
  );
}

function Tiles(): ReactElement {
  const { mode, chart, altitudeGroup, date, edition } = useLive(({ mode, form, input, today }) => ({
    mode,
    chart: form.chart,
    altitudeGroup: form.altitudeGroup,
    date: form.date === today ? null : form.date,
    edition: input.edition,
  }));
  const draft = useDraftActions();
  const toast = useToast();
  const [sheet, setSheet] = useState<'date' | 'altitude' | null>(null);
  const close = (): void => setSheet(null);
  const [special, guest] = [chart === 'specwar-eod', mode === 'guest'];
  const day = date === null ? 'Today' : formatDate(date);

  function toggleGuest(): void {
    const typed = !isUntouched(draft.current().form);
    if (guest) {
      const { undo, asOwn } = draft.leaveGuest();
      const action = { label: asOwn ? 'Keep as mine' : 'Undo', onPress: undo };
      if (typed)
        toast({ message: 'The other person’s results were cleared', action, until: draft.onNextEdit });
    } else {
      const undo = draft.scoreSomeoneElse();
      if (typed)
        toast(
          undo
            ? {
                message: 'These results are now someone else’s',
                action: { label: 'They’re mine', onPress: undo },
                until: draft.onNextEdit,
              }
            : { message: 'Your own results are kept for later' },
        );
    }
  }
  return (
    <>
      <Tile
        label={day}
        aria-label={`Test date: ${day}`}
        testID="date-tile"
        icon={Calendar}
        set={date !== null}
        onPress={() => setSheet('date')}
      />
      <Tile
        label={altitudeGroup === 0 ? 'Altitude' : altitudeRange(altitudeGroup, edition)}
        aria-label={`Altitude: ${altitudeRange(altitudeGroup, edition)}`}
        testID="altitude"
        icon={Mountain}
        set={altitudeGroup > 0}
        onPress={() => setSheet('altitude')}
      />
      <Tile
        role="checkbox"
        aria-checked={special}
        label={CHART_NAMES['specwar-eod']}
        testID="specwar"
        icon={Shield}
        set={special}
        onPress={() => draft.edit({ chart: special ? 'standard' : 'specwar-eod' })}
      />
      {mode !== 'correction' && (
        <>
          <Tile
            role="checkbox"
            aria-checked={guest}
            label="Don’t save"
            aria-label="Don’t save: score someone else"
            testID="dont-save"
            icon={UserRoundX}
            set={guest}
            onPress={toggleGuest}
          />
          <Clear />
        </>
      )}
      {sheet === 'date' && <DateSheet onClose={close} />}
      {sheet === 'altitude' && (
        <AltitudeSheet
          edition={edition}
          value={altitudeGroup}
          onChange={(group) => draft.edit({ altitudeGroup: group })}
          onClose={close}
        />
      )}
    </>
  );
}

export function OptionBar(): ReactElement {
  return (
    <View style={[useStyles().bar, FROM_STORE]}>
      <Tiles />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -4 },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: 'transparent',
    paddingHorizontal: 2,
  },
  caption: { fontSize: scalable(11) },
  set: { borderColor: palette.accentText, backgroundColor: palette.accentSoft },
}));
