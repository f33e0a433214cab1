// A gradient through react-native-linear-gradient.

import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '..';

/** On iOS the library treats a `start` of (0, 0) as unset and uses (0.5, 0). */
const AXES = {
  vertical: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
  horizontal: { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
  diagonal: { start: { x: 0.001, y: 0.001 }, end: { x: 1, y: 1 } },
};

export function NativeGradient({
  direction = 'vertical',
  ...props
}: GradientProps) {
  return <LinearGradient {...AXES[direction]} {...props} />;
}
