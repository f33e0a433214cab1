// A choice of one among a few options, side by side.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles, radius, shadow, spacing, touchTarget } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessibility label of the whole control. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.option, isSelected && styles.selected]}>
              {option.icon && (
                <Icon icon={option.icon} size={16} color={color} />
              )}
              <Text variant="bodyStrong" color={color} numberOfLines={1}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.fillStrong,
  },
  // A longer label takes a wider share, so that large text is not truncated.
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTarget.standard,
    padding: 3,
  },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radius.control - 3,
  },
  selected: { backgroundColor: colors.selectedOption, boxShadow: shadow.card },
}));
