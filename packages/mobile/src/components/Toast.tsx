// A brief message at the top of the screen. Shown through `useToast`.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, darkColors, radius, shadow, spacing } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

// A toast is dark in both themes.
const kinds = {
  info: { Glyph: Info, color: darkColors.action },
  success: { Glyph: CircleCheck, color: darkColors.success },
  error: { Glyph: CircleAlert, color: darkColors.danger },
};

export type ToastKind = keyof typeof kinds;

export interface ToastProps {
  message: string;
  kind: ToastKind;
}

export function Toast({ message, kind }: ToastProps) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const { Glyph, color } = kinds[kind];
  return (
    <View style={[styles.layer, { top }]}>
      <Row gap={10} role="alert" testID="toast" style={styles.toast}>
        <Glyph size={20} color={color} />
        <Text variant="bodyStrong" color="white" style={styles.message}>
          {message}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    boxShadow: shadow.floating,
  },
  message: { flexShrink: 1 },
}));
