// One of the report's figures over time.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPhoenixMidnightMs } from '../../../ads/adLabels';
import { BarChart, Card, SegmentedControl, Text } from '../../../components';
import { formatNumber } from '../../../helpers/format';
import { formatDate } from '../../../helpers/time';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';
import { buildChartBars, type ChartMetric } from './reportFigures';

const metricOptions = [
  { value: 'bannerCount', label: 'Banners' },
  { value: 'audioCount', label: 'Audio' },
  { value: 'tapCount', label: 'Taps' },
] as const;

const metricNouns = {
  bannerCount: 'banners seen',
  audioCount: 'audio plays',
  tapCount: 'offers opened',
};

interface ReportChartProps {
  report: Schemas['AdReport'];
}

export function ReportChart({ report: { days, total } }: ReportChartProps) {
  const [metric, setMetric] = useState<ChartMetric>('bannerCount');
  const { values, unit } = buildChartBars(days, metric);
  const maxValue = Math.max(...values);
  const axisLabels = [days[0], days.at(-1)].flatMap(day =>
    day ? formatDate(getPhoenixMidnightMs(day.date)) : []
  );
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="bodyStrong">
          <Text variant="largeTitle" isNumeric>
            {formatNumber(total[metric])}
          </Text>
          {`  ${metricNouns[metric]}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {maxValue > 0
            ? `Best ${unit}: ${formatNumber(maxValue)}`
            : 'None in this period'}
        </Text>
      </View>
      <BarChart
        values={values}
        height={104}
        axisLabels={axisLabels}
        highlightedIndex={maxValue > 0 ? values.lastIndexOf(maxValue) : -1}
        accessibilityLabel={`${metricNouns[metric]} by ${unit}: ${values.join(', ')}`}
      />
      <SegmentedControl
        label="Chart"
        options={metricOptions}
        value={metric}
        onChange={setMetric}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
