// Spacing, shape and type scales, which do not depend on the color scheme.
import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 14, card: 16, sheet: 22, pill: 999 };

/** Minimum touch target sizes in points. */
export const touchTarget = { standard: 44, driving: 56, report: 88 };

export const opacity = { pressed: 0.6, disabled: 0.45 };

/** Outlines a raised surface in the dark theme, where a shadow is invisible. */
const LIGHT_EDGE = '0 0 0 1px rgba(255, 255, 255, 0.12)';

/** Values for the `boxShadow` style. */
export const shadow = {
  card: '0 1px 3px rgba(17, 17, 20, 0.08), 0 0 0 1px rgba(17, 17, 20, 0.04)',
  floating: `0 2px 10px rgba(17, 17, 20, 0.18), ${LIGHT_EDGE}`,
  sheet: `0 -2px 16px rgba(17, 17, 20, 0.14), ${LIGHT_EDGE}`,
};

export const typography = {
  distance: {
    fontSize: 44,
    lineHeight: 50,
    fontWeight: '700',
    letterSpacing: -1,
  },
  largeTitle: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '700',
    letterSpacing: -0.8,
  },
  /** Replaces `largeTitle` for a sentence on a narrow screen. */
  mediumTitle: {
    fontSize: 26,
    lineHeight: 31,
    fontWeight: '700',
    letterSpacing: -0.6,
  },
  title: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  headline: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  bodyLarge: {
    fontSize: 17,
    lineHeight: 23,
    fontWeight: '400',
    letterSpacing: -0.2,
  },
  bodyStrong: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '600',
    letterSpacing: -0.1,
  },
  body: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '400',
    letterSpacing: -0.1,
  },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
