// An icon on a tinted disc, which leads a row or an empty state.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, toneColors, useTheme } from '../theme';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'action', size = 38 }: IconDiscProps) {
  const { text, background } = toneColors[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={Math.round(size / 2)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
