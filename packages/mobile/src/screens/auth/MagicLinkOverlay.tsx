// Redeems an incoming magic link, over whatever screen is open.
import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, EmptyState } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { usePlatform } from '../../context/PlatformContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import {
  MAGIC_LINK_LIFETIME_MINUTES,
  parseMagicLink,
  redeemMagicLink,
} from '../../services/account';
import { getErrorMessage, hasErrorCode } from '../../services/apiError';
import { createStyles, spacing, useTheme } from '../../theme';

const REDEEMED_TOKEN_KEY = 'redeemedMagicLink';

export function MagicLinkOverlay() {
  const { deepLinks, keyValueStore } = usePlatform();
  const { state } = useAuth();
  const [token, setToken] = useState<string>();

  useEffect(() => {
    // Android delivers the launch URL again when the app is reopened from recents.
    void Promise.all([
      deepLinks.getInitialUrl(),
      keyValueStore.getItem(REDEEMED_TOKEN_KEY),
    ]).then(([url, redeemedToken]) => {
      const launchToken = parseMagicLink(url);
      if (launchToken && launchToken !== redeemedToken) setToken(launchToken);
    });
    return deepLinks.onUrl(url =>
      setToken(current => parseMagicLink(url) ?? current)
    );
  }, [deepLinks, keyValueStore]);

  if (!token || state.status === 'restoring') return null;
  return (
    <Redemption key={token} token={token} onClose={() => setToken(undefined)} />
  );
}

interface RedemptionProps {
  token: string;
  onClose: () => void;
}

function Redemption({ token, onClose }: RedemptionProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { keyValueStore } = usePlatform();
  const { state, publicApi, signIn } = useAuth();
  const redemption = useMutation({
    gcTime: 0,
    mutationFn: async () => {
      await signIn(await redeemMagicLink(publicApi, token));
      await keyValueStore.setItem(REDEEMED_TOKEN_KEY, token);
    },
    onSuccess: onClose,
  });
  const redeem = () => redemption.mutate();

  // A link from someone else must not replace the current account unasked.
  const isSignedIn = state.status === 'signedIn';
  const redeemIfSignedOut = useEffectEvent(() => {
    if (!isSignedIn) redeem();
  });
  useEffect(() => redeemIfSignedOut(), []);

  useHardwareBack(onClose);
  // The keyboard of the sign-in form would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  function renderContent() {
    if (hasErrorCode(redemption.error, 'invalid_magic_link')) {
      return (
        <EmptyState
          icon={Unlink}
          tone="warning"
          title="This link has expired"
          message={`Each link works once, for ${MAGIC_LINK_LIFETIME_MINUTES} minutes. Go back and ask for a new one.`}
        />
      );
    }
    if (redemption.isError) {
      return (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title="Couldn’t sign you in"
          message={getErrorMessage(redemption.error)}
          action={{ label: 'Try again', onPress: redeem }}
        />
      );
    }
    if (redemption.isIdle && isSignedIn) {
      return (
        <EmptyState
          icon={LogIn}
          title="Continue with this link?"
          message={`You’re signed in as ${state.session.initialUser.email}. Continue only if you asked for the link.`}
          action={{ label: 'Continue', onPress: redeem }}
        />
      );
    }
    return (
      <EmptyState
        illustration={<ActivityIndicator size="large" color={colors.action} />}
        title="Signing you in…"
      />
    );
  }

  return (
    <View
      aria-modal
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { paddingBottom: Math.max(insets.bottom, spacing.lg) },
      ]}
    >
      {renderContent()}
      {!redemption.isPending && <Button label="Go back" onPress={onClose} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  overlay: { padding: spacing.lg, backgroundColor: colors.page },
}));
