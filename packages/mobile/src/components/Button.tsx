// A labeled button. A screen has one `primary` button.
import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  radius,
  spacing,
  touchTarget,
  useTheme,
} from '../theme';
import { Icon } from './Icon';
import { useFillColorName } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { background: 'action', text: 'onAction' },
  secondary: { background: 'fill', text: 'actionOnFill' },
  tinted: { background: 'actionTint', text: 'action' },
  plain: { background: 'transparent', text: 'action' },
  danger: { background: 'dangerTint', text: 'danger' },
  primaryOnBrand: { background: 'white', text: 'brand' },
  secondaryOnBrand: { background: 'brandOverlay', text: 'onBrand' },
} as const satisfies Record<string, { background: ColorName; text: ColorName }>;

const heights = {
  compact: touchTarget.standard,
  regular: 52,
  driving: touchTarget.driving,
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof heights;
  icon?: LucideIcon;
  /** Shows only `icon`; `label` remains the accessibility label. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isIconOnly,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const fillColorName = useFillColorName();
  const { background, text } = variants[variant];
  const backgroundColor =
    colors[background === 'fill' ? fillColorName : background];
  const height = heights[size];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor, minHeight: height, minWidth: height },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[text]} />
      ) : (
        icon && (
          <Icon icon={icon} size={size === 'compact' ? 18 : 20} color={text} />
        )
      )}
      {!isIconOnly && (
        <Text
          variant={size === 'compact' ? 'bodyStrong' : 'headline'}
          color={text}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
