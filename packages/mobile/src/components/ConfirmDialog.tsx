// Asks before an action that cannot be undone. Opened through `useConfirm`.
import { Modal, View } from 'react-native';

import { createStyles, radius, shadow, spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          {!!message && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            size="driving"
            onPress={() => onAnswer(true)}
            style={styles.confirmButton}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            size="driving"
            onPress={() => onAnswer(false)}
          />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.sheet,
    boxShadow: shadow.floating,
  },
  confirmButton: { marginTop: spacing.md },
}));
