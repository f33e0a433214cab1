// The small heading over a card or a list, with an optional control beside it.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

interface SectionLabelProps {
  children: string;
  trailing?: ReactNode;
}

export function SectionLabel({ children, trailing }: SectionLabelProps) {
  return (
    <Row style={styles.row}>
      <Text
        role="heading"
        variant="overline"
        color="textSecondary"
        style={styles.label}
      >
        {children}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm, marginBottom: -spacing.xs },
  label: { flex: 1 },
});
