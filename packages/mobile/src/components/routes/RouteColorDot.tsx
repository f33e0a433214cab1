// The dot in a route's own color.
import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme';

interface RouteColorDotProps {
  color: string;
}

export function RouteColorDot({ color }: RouteColorDotProps) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill },
});
