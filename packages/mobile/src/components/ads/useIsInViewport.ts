// Whether a view is scrolled into sight, in whatever list or sheet holds it.
import { type RefObject, useEffect, useState } from 'react';
import type { View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { usePlatform } from '../../context/PlatformContext';

const MEASURE_INTERVAL_MS = 250;
/** The height that a header, a tab bar or a footer can cover. */
const BAR_HEIGHT = 56;

/** True while `isEnabled` and the view's center is between the screen's bars. */
export function useIsInViewport(
  viewRef: RefObject<View | null>,
  isEnabled: boolean
): boolean {
  const { clock } = usePlatform();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [isInViewport, setIsInViewport] = useState(false);
  const minY = frame.y + insets.top + BAR_HEIGHT;
  const maxY = frame.y + frame.height - insets.bottom - BAR_HEIGHT;

  useEffect(() => {
    if (!isEnabled) return;
    return clock.setInterval(() => {
      viewRef.current?.measureInWindow((_x, y, _width, height) => {
        const centerY = y + height / 2;
        setIsInViewport(height > 0 && centerY >= minY && centerY <= maxY);
      });
    }, MEASURE_INTERVAL_MS);
  }, [clock, viewRef, isEnabled, minY, maxY]);
  return isEnabled && isInViewport;
}
