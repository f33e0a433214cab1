// Lays its children out side by side, vertically centered.
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
}

export function Row({
  gap = spacing.sm,
  isWrapping,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      style={[styles.row, isWrapping && styles.wrapping, { gap }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
