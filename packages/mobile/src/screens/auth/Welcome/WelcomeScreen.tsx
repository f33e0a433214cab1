// The first screen: what Covey is, and the ways to sign in.
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRef } from 'react';

import { Logo } from '../../../components';
import { Introduction } from '../../../components/account/Introduction';
import { usePlatform } from '../../../context/PlatformContext';
import { createStyles, spacing, useTheme } from '../../../theme';
import { SignInForm } from './SignInForm';
import { WelcomeMap } from './WelcomeMap';

export function WelcomeScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { Gradient } = usePlatform();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
        // The keyboard shrinks the view; keep the fields and the button in it.
        onLayout={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        <WelcomeMap />
        <Gradient
          colors={[`${colors.sheet}00`, `${colors.sheet}C0`, colors.sheet]}
          locations={[0, 0.6, 1]}
          style={styles.fade}
        >
          <Logo hasName />
        </Gradient>
        <View
          style={[
            styles.form,
            { paddingBottom: Math.max(insets.bottom, spacing.sm) },
          ]}
        >
          <Introduction
            title={'Know what’s ahead on\u00A0your\u00A0roads.'}
            message="Live tips from the drivers in front of you."
          />
          <SignInForm />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.sheet },
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  fade: {
    paddingHorizontal: spacing.xl,
    paddingTop: 96,
    paddingBottom: spacing.lg,
  },
  form: {
    gap: 10,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.sheet,
  },
}));
