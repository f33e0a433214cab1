// Props of the native views other than the map.

import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientProps {
  colors: string[];
  /** One stop from 0 to 1 per color. Evenly spaced by default. */
  locations?: number[];
  /** `vertical` by default. `diagonal` runs from top left to bottom right. */
  direction?: 'vertical' | 'horizontal' | 'diagonal';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A compact control that shows its value and opens the system picker. */
interface PickerProps {
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  isDark: boolean;
}

/** Values are calendar dates, `yyyy-MM-dd`, with no time zone. */
export interface DatePickerProps extends PickerProps {
  minimumDate?: string;
}

/** Values are wall-clock times, `HH:mm`, with no time zone. */
export type TimePickerProps = PickerProps;

/** Feeds `useSafeAreaInsets` of react-native-safe-area-context. */
export interface SafeAreaProviderProps {
  children: ReactNode;
}

/** The most recently mounted status bar decides the style. */
export interface StatusBarProps {
  barStyle: 'light-content' | 'dark-content';
}
