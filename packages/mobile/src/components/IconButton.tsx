// A round button with an icon: floating over a map or page, filled, or plain.
import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import {
  type ColorName,
  createStyles,
  radius,
  shadow,
  touchTarget,
} from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'floating' | 'filled' | 'plain';
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'floating',
  size = touchTarget.standard,
  color,
  isDisabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        style,
      ]}
    >
      <Icon icon={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  floating: { backgroundColor: colors.card, boxShadow: shadow.floating },
  filled: { backgroundColor: colors.fill },
  plain: {},
}));
