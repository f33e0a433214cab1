// A modal bottom sheet that is as tall as its content.
import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../hooks/useHardwareBack';
import { createStyles, radius, shadow, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet. Must make `isOpen` false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  closeButtonSize?: number;
  /** Rendered in a portal: outside the screen's own React context. */
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  closeButtonSize,
  children,
}: SheetProps) {
  const styles = useStyles();
  const chromeProps = useSheetChromeProps();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    // A modal that is dismissed while it is not presented never opens again.
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);
  useHardwareBack(isOpen ? onClose : undefined);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      {...chromeProps}
      ref={modalRef}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      backdropComponent={Backdrop}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <Row>
            <View style={styles.titles}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {!!subtitle && <Text color="textSecondary">{subtitle}</Text>}
            </View>
            <IconButton
              icon={X}
              label="Close"
              variant="filled"
              size={closeButtonSize}
              onPress={onClose}
            />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** The look and keyboard behavior that all bottom sheets share. */
export function useSheetChromeProps() {
  const styles = useStyles();
  return {
    // An accessible container would hide its controls from VoiceOver.
    accessible: false,
    backgroundStyle: styles.background,
    handleStyle: styles.handleArea,
    handleIndicatorStyle: styles.handle,
    keyboardBlurBehavior: 'restore',
  } as const;
}

const useStyles = createStyles(colors => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    boxShadow: shadow.sheet,
  },
  handleArea: { paddingVertical: spacing.sm },
  handle: { width: 40, height: 5, backgroundColor: colors.handle },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titles: { flex: 1 },
}));
