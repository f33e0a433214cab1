// A small bar chart with one highlighted bar and labels along its axis.
import { View } from 'react-native';

import { createStyles, spacing } from '../theme';
import { Text } from './Text';

const MIN_BAR_HEIGHT = 3;
const MAX_WIDELY_SPACED_BARS = 20;

interface BarChartProps {
  /** An absent value is drawn like 0. */
  values: readonly (number | undefined)[];
  /** Describes the data for a screen reader. */
  accessibilityLabel: string;
  /** Spread evenly from the first bar to the last. */
  axisLabels?: readonly string[];
  highlightedIndex?: number;
  height?: number;
}

export function BarChart({
  values,
  accessibilityLabel,
  axisLabels,
  highlightedIndex = values.length - 1,
  height = 52,
}: BarChartProps) {
  const styles = useStyles();
  const maxValue = Math.max(1, ...values.map(value => value ?? 0));
  const gap = values.length > MAX_WIDELY_SPACED_BARS ? 1 : spacing.xs;
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.chart}
    >
      <View style={[styles.bars, { height, gap }]}>
        {values.map((value = 0, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              index === highlightedIndex && styles.highlighted,
              { height: Math.max(MIN_BAR_HEIGHT, (height * value) / maxValue) },
            ]}
          />
        ))}
      </View>
      {axisLabels && <AxisLabels labels={axisLabels} />}
    </View>
  );
}

interface AxisLabelsProps {
  labels: readonly string[];
}

/** Labels spread evenly under a chart or a strip. */
export function AxisLabels({ labels }: AxisLabelsProps) {
  const styles = useStyles();
  return (
    <View style={styles.axis}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="micro"
          color="textSecondary"
          numberOfLines={1}
          style={styles.axisLabel}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  chart: { gap: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, borderRadius: 4, backgroundColor: colors.actionMuted },
  highlighted: { backgroundColor: colors.action },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  axisLabel: { flexShrink: 1 },
}));
