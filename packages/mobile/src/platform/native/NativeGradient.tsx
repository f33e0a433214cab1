// A gradient through react-native-linear-gradient.

import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '..';

const START = { x: 0, y: 0 };
const ENDS = {
  vertical: { x: 0, y: 1 },
  horizontal: { x: 1, y: 0 },
  diagonal: { x: 1, y: 1 },
};

export function NativeGradient({
  direction = 'vertical',
  ...props
}: GradientProps) {
  return <LinearGradient start={START} end={ENDS[direction]} {...props} />;
}
