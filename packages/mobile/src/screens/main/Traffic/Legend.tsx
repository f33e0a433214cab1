// Explains the map's traffic colors.
import { View } from 'react-native';

import { Row, Text } from '../../../components';
import {
  createStyles,
  radius,
  shadow,
  spacing,
  useTheme,
} from '../../../theme';

const COLOR_NAMES = ['green', 'yellow', 'red', 'darkRed'] as const;

export function Legend() {
  const styles = useStyles();
  const { traffic } = useTheme().colors;
  return (
    <View
      accessible
      aria-label="Legend: green is fast, yellow is slow, red is heavy and dark red is jammed"
      style={styles.legend}
    >
      <Row gap={2}>
        {COLOR_NAMES.map(name => (
          <View
            key={name}
            style={[styles.swatch, { backgroundColor: traffic[name] }]}
          />
        ))}
      </Row>
      <Row style={styles.labels}>
        <Text variant="micro" color="textSecondary">
          Fast
        </Text>
        <Text variant="micro" color="textSecondary">
          Jammed
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  legend: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  swatch: { flexGrow: 1, width: 24, height: 6, borderRadius: 3 },
  labels: { justifyContent: 'space-between' },
}));
