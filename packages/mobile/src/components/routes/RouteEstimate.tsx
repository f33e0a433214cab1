// A driving time as a large figure. "~" marks one with little live data.
import { StyleSheet } from 'react-native';

import { roundMinutes } from '../../helpers/format';
import { Text } from '../Text';

interface RouteEstimateProps {
  estimateMin: number;
  isApproximate?: boolean;
  variant?: 'largeTitle' | 'title';
}

export function RouteEstimate({
  estimateMin,
  isApproximate,
  variant = 'largeTitle',
}: RouteEstimateProps) {
  return (
    <Text variant={variant} isNumeric style={styles.estimate}>
      {isApproximate && (
        <Text variant="bodyLarge" color="textSecondary">
          ~
        </Text>
      )}
      {roundMinutes(estimateMin)}
      <Text variant="bodyStrong" color="textSecondary">
        {' min'}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ estimate: { flexShrink: 0 } });
