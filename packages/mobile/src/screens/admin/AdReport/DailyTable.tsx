// The report's days that had results, newest first.
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { getPhoenixMidnightMs } from '../../../ads/adLabels';
import { Card, Divider, Row, SectionLabel, Text } from '../../../components';
import { formatNumber } from '../../../helpers/format';
import { formatInPhoenix } from '../../../helpers/time';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';

const MAX_ROW_COUNT = 31;
const COLUMN_NAMES = ['Banners', 'Audio', 'Taps', 'Drivers'];

interface DailyTableProps {
  days: readonly Schemas['AdReportDay'][];
}

export function DailyTable({ days }: DailyTableProps) {
  const activeDays = days
    .filter(({ results }) => results.bannerCount + results.audioCount > 0)
    .reverse();
  if (activeDays.length === 0) return null;
  return (
    <>
      <SectionLabel>By day</SectionLabel>
      <Card isList>
        <Row gap={0} aria-hidden style={styles.row}>
          {['Day', ...COLUMN_NAMES].map((name, index) => (
            <Text
              key={name}
              variant="micro"
              color="textSecondary"
              numberOfLines={1}
              style={index === 0 ? styles.date : styles.cell}
            >
              {name}
            </Text>
          ))}
        </Row>
        {activeDays.slice(0, MAX_ROW_COUNT).map(day => (
          <Fragment key={day.date}>
            <Divider />
            <DayRow {...day} />
          </Fragment>
        ))}
      </Card>
      {activeDays.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textSecondary" align="center">
          Export the report for the earlier days.
        </Text>
      )}
    </>
  );
}

function DayRow({ date, results }: Schemas['AdReportDay']) {
  const dayLabel = formatInPhoenix(getPhoenixMidnightMs(date), 'EEE, MMM d');
  const cells = [
    results.bannerCount,
    results.audioCount,
    results.tapCount,
    results.driverCount,
  ].map(count => (count === undefined ? '< 5' : formatNumber(count)));
  const description = cells
    .map((cell, index) => `${COLUMN_NAMES[index]} ${cell}`)
    .join(', ');
  return (
    <Row
      gap={0}
      accessible
      role="listitem"
      aria-label={`${dayLabel}: ${description}`}
      style={styles.row}
    >
      <Text variant="captionStrong" style={styles.date}>
        {dayLabel}
      </Text>
      {cells.map((cell, index) => (
        <Text key={index} variant="caption" isNumeric style={styles.cell}>
          {cell}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm + 2 },
  date: { flex: 1.6 },
  cell: { flex: 1, textAlign: 'right' },
});
