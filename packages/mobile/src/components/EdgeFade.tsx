// Fades out what passes under a footer or under the status bar.
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '../context/PlatformContext';
import { spacing, useTheme } from '../theme';

/** No more than the bottom padding of scrolling content, so that its end stays clear. */
const FOOTER_FADE_HEIGHT = spacing.md;

interface FooterFadeProps {
  /** The footer's background. */
  color: 'page' | 'sheet';
}

/** Sits on the top edge of its parent. */
export function FooterFade({ color }: FooterFadeProps) {
  const { Gradient } = usePlatform();
  const background = useTheme().colors[color];
  return (
    <Gradient
      colors={[`${background}00`, background]}
      style={[styles.fade, styles.footer]}
    />
  );
}

/** Keeps the status bar legible over a map's labels and lines. */
export function StatusBarFade() {
  const { Gradient } = usePlatform();
  const { mapBackground } = useTheme().colors;
  const height = useSafeAreaInsets().top + spacing.lg;
  return (
    <Gradient
      colors={[mapBackground, `${mapBackground}D9`, `${mapBackground}00`]}
      locations={[0, 0.5, 1]}
      style={[styles.fade, { top: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  footer: { top: -FOOTER_FADE_HEIGHT, height: FOOTER_FADE_HEIGHT },
});
