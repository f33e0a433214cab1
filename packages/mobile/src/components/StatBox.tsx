// One figure over its label. Boxes in a `Row` share its width.
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { radius, spacing, useTheme } from '../theme';
import { useFillColorName } from './surface';
import { Text } from './Text';

interface StatBoxProps {
  value: string;
  label: string;
}

export function StatBox({ value, label }: StatBoxProps) {
  const backgroundColor = useTheme().colors[useFillColorName()];
  const isNarrow = useIsNarrowScreen();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.box, { backgroundColor }]}
    >
      <Text
        variant="title"
        align="center"
        isNumeric
        style={isNarrow ? styles.narrowValue : styles.value}
      >
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  value: { fontSize: 19, lineHeight: 24 },
  narrowValue: { fontSize: 17, lineHeight: 22 },
});
