// The frame of a screen without a map: header, scrolling content that stays
// above the keyboard, and a footer for the primary action.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { FooterFade } from './EdgeFade';
import { PullToRefresh } from './PullToRefresh';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { IsOnPageContext } from './surface';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  /** Set to false when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  onRefresh,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = Math.max(isInTab ? 0 : insets.bottom, spacing.lg);

  return (
    <IsOnPageContext value>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.screen, { paddingTop: insets.top }]}
      >
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              !footer && { paddingBottom },
            ]}
            refreshControl={
              onRefresh && <PullToRefresh onRefresh={onRefresh} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {!!footer && (
          <View style={[styles.footer, { paddingBottom }]}>
            <FooterFade color="page" />
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </IsOnPageContext>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
