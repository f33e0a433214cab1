// A tinted message within a screen, with an optional action under it.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, toneColors } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { preventOrphan } from './lineBreaks';
import { Row } from './Row';
import { Text } from './Text';

const ICON_SIZE = 18;
const ICON_GAP = 10;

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
      <Row gap={ICON_GAP} role="alert" aria-live="polite">
        <Icon icon={icon} size={ICON_SIZE} color={color} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
          {!!message && <Text variant="caption">{preventOrphan(message)}</Text>}
        </View>
      </Row>
      {action && (
        <Button
          variant="plain"
          size="compact"
          style={styles.action}
          {...action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
  // Aligns the label with the texts; the touch target overlaps the padding.
  action: {
    alignSelf: 'flex-start',
    marginLeft: ICON_SIZE + ICON_GAP - spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -10,
  },
});
