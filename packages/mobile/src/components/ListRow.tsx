// A row of a list: icon, title and subtitle, then a value, control or chevron.
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the disc of `icon`. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  /** Dims the title of a row that has little to say. */
  isMuted?: boolean;
  isDisabled?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive,
  leading = icon && (
    <IconDisc
      icon={icon}
      size={34}
      tone={isDestructive ? 'danger' : 'action'}
    />
  ),
  value,
  onPress,
  trailing = onPress && (
    <Icon icon={ChevronRight} size={18} color="textSecondary" />
  ),
  isMuted,
  isDisabled,
  isChecked,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
}: ListRowProps) {
  const textColor = isMuted ? 'textSecondary' : 'text';
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : textColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
