// Changes the password, or sends a reset link to a user who forgot it.
import { useMutation } from '@tanstack/react-query';

import { PasswordForm } from '../../../components/account/PasswordForm';
import { useAuth, useUser } from '../../../context/AuthContext';
import { useErrorToast, useToast } from '../../../context/ToastContext';
import type { ScreenProps } from '../../../navigation/types';
import { sendMagicLink } from '../../../services/account';

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const { publicApi } = useAuth();
  const { email, hasPassword } = useUser();
  const showToast = useToast();
  const showError = useErrorToast();
  const resetLink = useMutation({
    mutationFn: () =>
      sendMagicLink(publicApi, { email, purpose: 'resetPassword' }),
    onSuccess: () => showToast(`We sent a reset link to ${email}`, 'success'),
    onError: showError,
  });
  const resetAction = {
    label: 'Forgot your password?',
    isLoading: resetLink.isPending,
    onPress: () => resetLink.mutate(),
  };

  return (
    <PasswordForm
      needsCurrentPassword={hasPassword}
      secondaryAction={hasPassword ? resetAction : undefined}
      onClose={() => navigation.goBack()}
    />
  );
}
