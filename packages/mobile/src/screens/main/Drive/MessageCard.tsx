// The top card when no incident is ahead: an all-clear, or why alerts are paused.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps, Icon, Row, Text } from '../../../components';
import { radius, spacing, useTheme } from '../../../theme';
import { driveColors } from '../../../theme/driveColors';
import { DRIVE_FONT_SCALE, useCardStyles } from './cardStyles';

export interface MessageCardProps {
  icon: LucideIcon;
  tone: 'success' | 'action' | 'warning' | 'neutral';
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
  const { colors } = useTheme();
  const backgroundColor = {
    success: colors.allClear,
    action: colors.brand,
    warning: driveColors.warningDisc,
    neutral: driveColors.neutralDisc,
  }[tone];
  return (
    <View style={cardStyles.darkCard}>
      <Row gap={spacing.md}>
        <View style={[styles.disc, { backgroundColor }]}>
          <Icon icon={icon} size={28} strokeWidth={2.4} color="white" />
        </View>
        <View style={cardStyles.fill}>
          <Text
            role="heading"
            variant="title"
            color="onAlertCard"
            maxFontSizeMultiplier={DRIVE_FONT_SCALE}
          >
            {title}
          </Text>
          <Text
            color="onAlertCardSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={DRIVE_FONT_SCALE}
          >
            {message}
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
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
