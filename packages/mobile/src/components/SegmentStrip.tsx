// A route as a bar of traffic colors, each block as long as its part of the road.
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../context/PlatformContext';
import {
  describeTrafficRuns,
  getRunFractions,
  type TrafficRun,
} from '../helpers/trafficRuns';
import { radius, useTheme } from '../theme';

/** The space between two colors, as a share of the strip's length. */
const GAP_SHARE = 0.005;

interface SegmentStripProps {
  /** In driving order. Neighbors of one color are joined. */
  runs: readonly TrafficRun[];
  thickness?: number;
  /** Runs from the bottom to the top and fills the parent's height. */
  isVertical?: boolean;
}

export function SegmentStrip({
  runs,
  thickness = 8,
  isVertical,
}: SegmentStripProps) {
  const { Gradient } = usePlatform();
  const { colors } = useTheme();
  const blocks = getRunFractions(isVertical ? [...runs].reverse() : runs);
  // Two stops at one location make a hard edge.
  const stops = blocks.flatMap(({ color, start, end }) => {
    const colorEnd =
      end === blocks.at(-1)?.end
        ? end
        : end - Math.min(GAP_SHARE, (end - start) / 4);
    return [
      { color: colors.traffic[color], location: start },
      { color: colors.traffic[color], location: colorEnd },
      { color: colors.transparent, location: colorEnd },
      { color: colors.transparent, location: end },
    ];
  });
  return (
    <View
      accessible
      role="img"
      aria-label={describeTrafficRuns(runs)}
      style={[
        styles.strip,
        isVertical ? { flex: 1, width: thickness } : { height: thickness },
      ]}
    >
      {stops.length > 0 && (
        <Gradient
          direction={isVertical ? 'vertical' : 'horizontal'}
          colors={stops.map(stop => stop.color)}
          locations={stops.map(stop => stop.location)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden', borderRadius: radius.pill },
});
