// A full-bleed map under a draggable sheet, with round buttons over the map and
// a footer that stays within thumb reach.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { MapPadding } from '../platform';
import { createStyles, spacing, touchTarget } from '../theme';
import { FooterFade, StatusBarFade } from './EdgeFade';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useSheetChromeProps } from './Sheet';

const COLLAPSED_SHEET_HEIGHT = 84;
const MIN_MAP_HEIGHT = 90;
const MAP_MARGIN = 36;

interface MapSheetLayoutProps {
  /** Receives the space that the sheet and the buttons cover. */
  renderMap: (padding: MapPadding) => ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  headerRight?: ReactNode;
  hasBackButton?: boolean;
  /** The share of the screen's height that the sheet and footer take at rest. */
  sheetShare?: number;
  /** The same in points, for content of a known height. It replaces `sheetShare`. */
  sheetHeight?: number;
}

export function MapSheetLayout({
  renderMap,
  children,
  footer,
  headerRight,
  hasBackButton = true,
  sheetShare = 0.6,
  sheetHeight,
}: MapSheetLayoutProps) {
  const styles = useStyles();
  const chromeProps = useSheetChromeProps();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const [footerHeight, setFooterHeight] = useState(0);

  const headerTop = insets.top + spacing.sm;
  const headerBottom = headerTop + touchTarget.standard + spacing.sm;
  const restingHeight = Math.round(
    Math.min(
      sheetHeight ?? height * sheetShare,
      height - headerBottom - MIN_MAP_HEIGHT
    )
  );
  const snapPoints = useMemo(
    () => [
      Math.min(footerHeight + COLLAPSED_SHEET_HEIGHT, restingHeight - 1),
      restingHeight,
      height - headerBottom,
    ],
    [footerHeight, restingHeight, height, headerBottom]
  );

  return (
    <View style={styles.screen}>
      <View style={StyleSheet.absoluteFill}>
        {renderMap({
          top: headerBottom,
          right: MAP_MARGIN,
          bottom: restingHeight + spacing.xl,
          left: MAP_MARGIN,
        })}
        <StatusBarFade />
      </View>
      <Row style={[styles.header, { top: headerTop }]}>
        {hasBackButton ? (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            onPress={() => navigation.goBack()}
          />
        ) : (
          <View />
        )}
        {headerRight}
      </Row>
      <BottomSheet
        {...chromeProps}
        index={1}
        snapPoints={snapPoints}
        // The keyboard pushes the sheet up to this limit.
        topInset={insets.top}
        enableDynamicSizing={false}
        animateOnMount={false}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              { paddingBottom: footerHeight + spacing.md },
            ]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      <KeyboardAvoidingView behavior="padding" style={styles.footerLayer}>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            footer ? styles.filledFooter : undefined,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          {!!footer && <FooterFade color="sheet" />}
          {footer}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.mapBackground,
  },
  header: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 2 },
  footerLayer: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  filledFooter: { paddingTop: spacing.sm, backgroundColor: colors.sheet },
}));
