// A short status in a tinted pill.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, toneColors, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const solidColors = { text: 'onAction', background: 'action' } as const;

interface BadgeProps {
  label: string;
  tone?: Tone | 'solid';
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { text, background } =
    tone === 'solid' ? solidColors : toneColors[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={13} color={text} strokeWidth={2.5} />}
      <Text variant="captionStrong" color={text} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
