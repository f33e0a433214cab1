// The top card when no incident is ahead: an all-clear, a slowdown, or why alerts are paused.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  type ButtonProps,
  Icon,
  preventOrphan,
  Row,
  Text,
} from '../../../components';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { radius, spacing, useTheme } from '../../../theme';
import { driveColors } from '../../../theme/driveColors';
import { DRIVE_FONT_SCALE, useCardStyles } from './cardStyles';

export interface MessageCardProps {
  icon: LucideIcon;
  tone: 'success' | 'action' | 'warning' | 'slowdown' | 'neutral';
  title: string;
  message: string;
  action?: ButtonProps;
}

export function MessageCard({
  icon,
  tone,
  title,
  message,
  action,
}: MessageCardProps) {
  const cardStyles = useCardStyles();
  const size = useIsNarrowScreen() ? 44 : 56;
  const { colors } = useTheme();
  const backgroundColor = {
    success: colors.allClear,
    action: colors.brand,
    warning: driveColors.warningDisc,
    slowdown: colors.incident.heavySlowdown,
    neutral: driveColors.neutralDisc,
  }[tone];
  return (
    <View style={cardStyles.darkCard}>
      <Row gap={spacing.md}>
        <View
          style={[styles.disc, { width: size, height: size, backgroundColor }]}
        >
          <Icon icon={icon} size={size / 2} strokeWidth={2.4} color="white" />
        </View>
        <View style={cardStyles.fill}>
          <Text
            role="heading"
            variant="title"
            color="onAlertCard"
            maxFontSizeMultiplier={DRIVE_FONT_SCALE}
          >
            {preventOrphan(title)}
          </Text>
          <Text
            color="onAlertCardSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={DRIVE_FONT_SCALE}
          >
            {preventOrphan(message)}
          </Text>
        </View>
      </Row>
      {action && (
        <Button variant="secondaryOnBrand" size="driving" {...action} />
      )}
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
