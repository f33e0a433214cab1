// The page that sets the signed-in user's password.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useSession, useUser } from '../../context/AuthContext';
import { useToast } from '../../context/ToastContext';
import { passwordSchema } from '../../helpers/accountForms';
import { setServerErrors } from '../../helpers/formErrors';
import { setPassword } from '../../services/account';
import { getCurrentUserQuery } from '../../services/currentUser';
import { Button, type ButtonProps } from '../Button';
import { FieldError } from '../FieldError';
import { Screen } from '../Screen';
import { PasswordField } from './credentialFields';
import { Introduction } from './Introduction';

interface PasswordFormProps {
  needsCurrentPassword: boolean;
  secondaryAction?: ButtonProps;
  /** Called after saving, and by the back button. */
  onClose: () => void;
}

export function PasswordForm({
  needsCurrentPassword,
  secondaryAction,
  onClose,
}: PasswordFormProps) {
  const { api, queryClient } = useSession();
  const { email } = useUser();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async values => {
    try {
      const user = await setPassword(api, values);
      queryClient.setQueryData(getCurrentUserQuery(api).queryKey, user);
      showToast('Password saved', 'success');
      onClose();
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  return (
    <Screen
      onBack={onClose}
      footer={
        <>
          <Button
            label="Save password"
            isLoading={isSubmitting}
            onPress={() => void submit()}
          />
          {secondaryAction && (
            <Button variant="plain" size="compact" {...secondaryAction} />
          )}
        </>
      }
    >
      <Introduction
        title="Choose a new password"
        message={`For ${email}. Saving it signs you out on your other phones.`}
      />
      {/* The server asks for the current password once a magic link's reset window has ended. */}
      {(needsCurrentPassword || errors.currentPassword) && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label="Current password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={() => void submit()}
      />
      <FieldError message={errors.root?.message} />
    </Screen>
  );
}
