import { formatDate } from '@pfra/core/dates';
import { formatMonth } from '@pfra/core/planning/months';
import type { Outlook } from '@pfra/core/planning/outlook';
import { STATUS_INFO } from '@pfra/core/planning/statuses';
import { SERVICE_NAMES, SERVICES } from '@pfra/core/records/profile';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useApp } from '../../state/app';
import { updateProfile } from '../../state/draft/profile';
import { Segmented } from '../../ui/controls/choices';
import { Panel } from '../../ui/controls/layout';
import { ListRow, useRowStyles } from '../../ui/controls/list-row';
import { BookedSheet, StatusSheet } from './date-sheets';
import { MonthSheet } from './month-sheet';

const SHEETS = { booked: BookedSheet, month: MonthSheet, status: StatusSheet };
const SERVICE_OPTIONS = SERVICES.map((value) => ({ value, label: SERVICE_NAMES[value] }));

/** What the member knows and the saved tests do not. */
export function SaidPanel({ outlook }: { outlook: Outlook }): ReactElement {
  const app = useApp();
  const rows = useRowStyles();
  const [open, setOpen] = useState<keyof typeof SHEETS | null>(null);
  const Sheet = open && SHEETS[open];
  const { booked, month, status } = outlook.said;
  return (
    <Panel flush>
      <ListRow
        first
        icon={CalendarCheck}
        testID="said-booked"
        title={booked ? `Booked for ${formatDate(booked.on, 'long')}` : 'I have a day booked'}
        onPress={() => setOpen('booked')}
      />
      <ListRow
        icon={CalendarDays}
        testID="said-month"
        title={month ? `myFitness says ${formatMonth(month.by)}` : 'Copy the month from myFitness'}
        onPress={() => setOpen('month')}
      />
      <ListRow
        icon={CirclePause}
        testID="said-status"
        title={status ? STATUS_INFO[status.kind].name : 'Set a status'}
        detail={
          status
            ? `${STATUS_INFO[status.kind].dateName}: ${formatDate(status.date, 'long')}`
            : 'On hold, deployed, a birth, or separating'
        }
        onPress={() => setOpen('status')}
      />
      <View style={[rows.row, rows.ruled, STRETCHED]}>
        <Segmented
          label="Service"
          options={SERVICE_OPTIONS}
          value={outlook.service}
          onChange={(service) => updateProfile(app, { service })}
        />
      </View>
      {Sheet && <Sheet outlook={outlook} onClose={() => setOpen(null)} />}
    </Panel>
  );
}

const STRETCHED = { flexDirection: 'column', alignItems: 'stretch' } as const;
