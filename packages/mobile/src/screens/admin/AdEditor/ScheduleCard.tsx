// When the ad runs: hours, dates and weekdays, with the usual choices as presets.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  formatDateRange,
  formatTimeWindow,
  getPhoenixMidnightMs,
} from '../../../ads/adLabels';
import {
  Card,
  Chip,
  Divider,
  FieldError,
  Icon,
  ListRow,
  SwitchRow,
  Text,
  Touchable,
  WeekdayPicker,
} from '../../../components';
import { usePlatform } from '../../../context/PlatformContext';
import { WORKWEEK } from '../../../helpers/time';
import { spacing, touchTarget, useTheme } from '../../../theme';
import { type AdFormValues, EVERY_DAY } from './adForm';

const MORNING_WINDOW = { start: '05:30', end: '10:00' };

const presets = [
  { label: 'Weekday mornings', weekdays: WORKWEEK, timeWindow: MORNING_WINDOW },
  {
    label: 'Evening rush',
    weekdays: WORKWEEK,
    timeWindow: { start: '15:00', end: '19:00' },
  },
  { label: 'Weekends', weekdays: [0, 6], timeWindow: null },
  { label: 'Any time', weekdays: EVERY_DAY, timeWindow: null },
];

interface ScheduleCardProps {
  isInitiallyExpanded: boolean;
}

export function ScheduleCard({ isInitiallyExpanded }: ScheduleCardProps) {
  const { DatePicker, TimePicker } = usePlatform();
  const { isDark } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const weekdays = useController<AdFormValues, 'weekdays'>({
    name: 'weekdays',
  });
  const hours = useController<AdFormValues, 'timeWindow'>({
    name: 'timeWindow',
  });
  const firstDay = useController<AdFormValues, 'startsAt'>({
    name: 'startsAt',
    rules: { deps: 'endsAt' },
  });
  const lastDay = useController<AdFormValues, 'endsAt'>({ name: 'endsAt' });
  const timeWindow = hours.field.value;
  const hoursLabel = formatTimeWindow(timeWindow);
  const datesLabel = formatDateRange(
    getPhoenixMidnightMs(firstDay.field.value),
    getPhoenixMidnightMs(lastDay.field.value)
  );

  function renderDateRow(
    label: string,
    { field }: typeof firstDay | typeof lastDay
  ) {
    return (
      <ListRow
        title={label}
        trailing={
          <DatePicker
            accessibilityLabel={label}
            isDark={isDark}
            value={field.value}
            onChange={field.onChange}
          />
        }
      />
    );
  }

  function renderTimeRow(label: string, name: 'start' | 'end') {
    if (!timeWindow) return null;
    const isNextDay = name === 'end' && timeWindow.end < timeWindow.start;
    return (
      <ListRow
        title={label}
        subtitle={isNextDay ? 'The next day' : undefined}
        trailing={
          <TimePicker
            accessibilityLabel={label}
            isDark={isDark}
            value={timeWindow[name]}
            onChange={time =>
              hours.field.onChange({ ...timeWindow, [name]: time })
            }
          />
        }
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Schedule: ${hoursLabel}, ${datesLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.summary}>
          <Text variant="headline">{hoursLabel}</Text>
          <Text variant="caption" color="textSecondary">
            {datesLabel}
          </Text>
        </View>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          size={18}
          color="textSecondary"
        />
      </Touchable>
      <WeekdayPicker
        value={weekdays.field.value}
        onChange={weekdays.field.onChange}
      />
      <FieldError message={weekdays.fieldState.error?.message} />
      {isExpanded && (
        <View>
          <View style={styles.presets}>
            {presets.map(preset => (
              <Chip
                key={preset.label}
                label={preset.label}
                isSelected={
                  preset.weekdays.join() === weekdays.field.value.join() &&
                  formatTimeWindow(preset.timeWindow) === hoursLabel
                }
                onPress={() => {
                  weekdays.field.onChange(preset.weekdays);
                  hours.field.onChange(preset.timeWindow);
                }}
              />
            ))}
          </View>
          <Divider />
          <SwitchRow
            title="All day"
            value={!timeWindow}
            onChange={isAllDay =>
              hours.field.onChange(isAllDay ? null : MORNING_WINDOW)
            }
          />
          {renderTimeRow('From', 'start')}
          {renderTimeRow('Until', 'end')}
          <Divider />
          {renderDateRow('First day', firstDay)}
          {renderDateRow('Last day', lastDay)}
        </View>
      )}
      <FieldError message={lastDay.fieldState.error?.message} />
      <FieldError message={hours.fieldState.error?.message} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touchTarget.standard,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingVertical: spacing.sm,
  },
});
