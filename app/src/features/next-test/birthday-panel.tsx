import { formatDate, type CalendarDate } from '@pfra/core/dates';
import { formatTenths } from '@pfra/core/format';
import { birthdayBefore, type ChartScore } from '@pfra/core/planning/birthday';
import { ageBandName } from '@pfra/core/standards/bands';
import Cake from 'lucide-react-native/icons/cake';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../state/draft/profile';
import { useTrainee } from '../../state/training/use-trainee';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Verdict } from '../../ui/score/verdict';

function OnChart({ when, band, score, testID }: ChartScore & { when: string; testID: string }): ReactElement {
  return (
    <View testID={testID} style={[LAYOUT.half, useStyles().chart]}>
      <Text variant="caption" tone="muted">
        {`${when} · ${ageBandName(band)}`}
      </Text>
      <Text variant="number">{formatTenths(Number(score.compositeTenths))}</Text>
      {!score.minimumsMet && (
        <Text variant="label" tone="bad">
          Minimum missed
        </Text>
      )}
      <Verdict category={score.category} />
    </View>
  );
}

function BothCharts({ testDate }: { testDate: CalendarDate }): ReactElement | null {
  const trainee = useTrainee();
  const birthday = useMemo(() => trainee && birthdayBefore(trainee, testDate), [trainee, testDate]);
  if (!birthday) return null;
  const { on, before, after } = birthday;
  const scored = after.score.compositeTenths !== null;
  return (
    <Panel title="A birthday changes your chart" testID="birthday">
      <Text variant="small">{`From ${formatDate(on, 'long')} you are scored as ${ageBandName(after.band)}.`}</Text>
      {scored && (
        <Row wrap style={STRETCHED}>
          <OnChart when="Before" testID="chart-before" {...before} />
          <OnChart when="From then" testID="chart-after" {...after} />
        </Row>
      )}
      <Text variant="small" tone="muted">
        {scored
          ? `Your latest result in each component, worked out again on each chart${after.score.prorated ? ' as an estimate' : ''}. These are not saved scores.`
          : 'With a result in every component, you will see your score on both charts here.'}
      </Text>
    </Panel>
  );
}

/** The practice log is read only for a member who has given a birth date. */
export function BirthdayPanel({ testDate }: { testDate: CalendarDate }): ReactElement | null {
  const { birthDate, chart } = useProfile();
  const navigation = useNav();
  if (birthDate) return <BothCharts testDate={testDate} />;
  if (chart === 'specwar-eod') return null;
  return (
    <Panel flush>
      <ListRow
        first
        icon={Cake}
        title="A birthday before your test?"
        detail="Give your birth date in Settings to see if your chart changes"
        onPress={() => openTab(navigation, 'Settings')}
      />
    </Panel>
  );
}

const STRETCHED = { alignItems: 'stretch' } as const;

const useStyles = themedStyles((palette) => ({
  chart: { gap: 2, padding: SPACE.sm, borderRadius: RADIUS, backgroundColor: palette.well },
}));
