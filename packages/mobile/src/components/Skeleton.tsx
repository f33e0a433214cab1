// Placeholders that have the shape of the content being loaded.
import { useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, spacing, useTheme } from '../theme';
import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 16 }: SkeletonProps) {
  const backgroundColor = useTheme().colors.fillStrong;
  const opacity = useSharedValue(1);
  // Reanimated skips the animation under the system's reduce-motion setting.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const borderRadius = Math.min(height / 2, radius.control);
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor }, animatedStyle]}
    />
  );
}

interface SkeletonCardsProps {
  count?: number;
}

export function SkeletonCards({ count = 3 }: SkeletonCardsProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.stack}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <Skeleton width="55%" height={20} />
          <Skeleton width="30%" height={14} />
          <Skeleton height={8} />
          <Skeleton width="45%" height={14} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.md } });
