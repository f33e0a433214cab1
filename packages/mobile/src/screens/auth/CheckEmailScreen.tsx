// Waits for the user to open a magic link, and sends it again on request.
import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';

import { Button, EmptyState, FieldError, Screen, Text } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useToast } from '../../context/ToastContext';
import type { ScreenProps } from '../../navigation/types';
import {
  MAGIC_LINK_LIFETIME_MINUTES,
  sendMagicLink,
} from '../../services/account';
import { getErrorMessage } from '../../services/apiError';

export function CheckEmailScreen({
  route,
  navigation,
}: ScreenProps<'CheckEmail'>) {
  const { email, purpose } = route.params;
  const { publicApi } = useAuth();
  const showToast = useToast();
  const resend = useMutation({
    gcTime: 0,
    mutationFn: () => sendMagicLink(publicApi, { email, purpose }),
    onSuccess: () => showToast('We sent a new link', 'success'),
  });
  const goal = purpose === 'signIn' ? 'sign in' : 'choose a new password';

  return (
    <Screen
      footer={
        <>
          <Text variant="caption" color="textSecondary" align="center">
            Nothing yet? Look in your spam folder.
          </Text>
          <FieldError
            message={resend.isError ? getErrorMessage(resend.error) : undefined}
          />
          <Button
            label="Send it again"
            variant="secondary"
            isLoading={resend.isPending}
            onPress={() => resend.mutate()}
          />
          <Button
            label="Use another address"
            variant="plain"
            size="compact"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        icon={MailCheck}
        title="Check your e-mail"
        message={`We sent a link to\n${email}\n\nOpen it on this phone within ${MAGIC_LINK_LIFETIME_MINUTES} minutes to ${goal}.`}
      />
    </Screen>
  );
}
