// Says why there is nothing to show, and what to do next.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './IconDisc';
import { preventOrphan } from './lineBreaks';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the disc of `icon`. */
  illustration?: ReactNode;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  illustration = icon && <IconDisc icon={icon} tone={tone} size={64} />,
  action,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {preventOrphan(message)}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 300 },
  action: {
    minWidth: 200,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
});
