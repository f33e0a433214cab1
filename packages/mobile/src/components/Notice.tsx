// A tinted message within a screen, with an optional action under it.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, toneColors } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { IsOnPageContext } from './surface';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function Notice({
  icon,
  title,
  message,
  tone = 'warning',
  action,
}: NoticeProps) {
  const color = toneColors[tone].text;
  return (
    <Card tone={tone} style={styles.card}>
      <Row gap={10} role="alert" aria-live="polite">
        <Icon icon={icon} size={18} color={color} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
          {!!message && <Text variant="caption">{message}</Text>}
        </View>
      </Row>
      {action && (
        <IsOnPageContext value>
          <Button variant="secondary" size="compact" {...action} />
        </IsOnPageContext>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
});
