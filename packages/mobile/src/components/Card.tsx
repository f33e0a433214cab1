// A soft card, optionally tinted, selectable or pressable.
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import {
  createStyles,
  radius,
  shadow,
  spacing,
  type Tone,
  toneColors,
  useTheme,
} from '../theme';
import { IsOnPageContext } from './surface';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  /** Reduces the vertical padding for a card that holds `ListRow`s. */
  isList?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  tone,
  isList,
  isSelected,
  onPress,
  accessibilityLabel,
  style,
  testID,
}: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const commonProps = {
    'aria-label': accessibilityLabel,
    testID,
    style: [
      styles.card,
      tone
        ? { backgroundColor: colors[toneColors[tone].background] }
        : styles.raised,
      isList && styles.list,
      isSelected && styles.selected,
      style,
    ],
  };
  return (
    <IsOnPageContext value={false}>
      {onPress ? (
        <Touchable
          {...commonProps}
          aria-selected={isSelected}
          onPress={() => onPress()}
        >
          {children}
        </Touchable>
      ) : (
        <View {...commonProps}>{children}</View>
      )}
    </IsOnPageContext>
  );
}

const useStyles = createStyles(colors => ({
  card: { padding: spacing.lg, borderRadius: radius.card },
  raised: { backgroundColor: colors.card, boxShadow: shadow.card },
  list: { paddingVertical: spacing.xs },
  selected: {
    backgroundColor: colors.actionTint,
    boxShadow: `inset 0 0 0 2px ${colors.action}`,
  },
}));
