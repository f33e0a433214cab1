// A pill that filters, selects or removes something.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, shadow, spacing, touchTarget, useTheme } from '../theme';
import { Icon } from './Icon';
import { useFillColorName } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `floating` lies over a map. */
  variant?: 'filled' | 'floating' | 'tinted';
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  variant = 'filled',
  isSelected,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const variants = {
    filled: { background: useFillColorName(), text: 'text' },
    floating: { background: 'card', text: 'text' },
    tinted: { background: 'actionTint', text: 'action' },
    selected: { background: 'action', text: 'onAction' },
  } as const;
  const { background, text } = variants[isSelected ? 'selected' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          variant === 'floating' && styles.floating,
          { backgroundColor: colors[background] },
        ]}
      >
        {icon && <Icon icon={icon} size={16} color={text} />}
        <Text
          variant="bodyStrong"
          color={text}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={text} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touchTarget.standard,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  floating: { boxShadow: shadow.floating },
  label: { flexShrink: 1 },
});
