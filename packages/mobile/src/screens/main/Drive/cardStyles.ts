// What the cards over the Drive map have in common.
import { createStyles, radius, shadow, spacing } from '../../../theme';

/** Larger text would push the cards over the car. */
export const DRIVE_FONT_SCALE = 1.3;
/** The bottom bar's height is fixed, so that the Report button above it never moves. */
export const BAR_FONT_SCALE = 1.15;

export const useCardStyles = createStyles(colors => {
  const card = {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    boxShadow: shadow.floating,
  };
  return {
    darkCard: { ...card, backgroundColor: colors.alertCard },
    promptCard: { ...card, padding: spacing.md, backgroundColor: colors.card },
    floating: {
      backgroundColor: colors.card,
      borderRadius: radius.pill,
      boxShadow: shadow.floating,
    },
    fill: { flex: 1 },
  };
});
