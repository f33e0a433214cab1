// Signs in with a password, or sends a magic link to the typed address.
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, FieldError, Notice, Row } from '../../../components';
import {
  EmailField,
  PasswordField,
} from '../../../components/account/credentialFields';
import { useAuth } from '../../../context/AuthContext';
import { signInSchema } from '../../../helpers/accountForms';
import { setServerErrors } from '../../../helpers/formErrors';
import { useStackNavigation } from '../../../navigation/stack';
import { logIn, sendMagicLink } from '../../../services/account';
import type { Schemas } from '../../../services/schemas';
import { spacing } from '../../../theme';

type Purpose = Schemas['MagicLinkPurpose'];

export function SignInForm() {
  const navigation = useStackNavigation();
  const { state, publicApi, signIn } = useAuth();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const link = useMutation({
    gcTime: 0,
    mutationFn: (request: { email: string; purpose: Purpose }) =>
      sendMagicLink(publicApi, request),
    onSuccess: (_, request) => navigation.navigate('CheckEmail', request),
    onError: error => setServerErrors(form, error),
  });

  const submit = form.handleSubmit(async credentials => {
    try {
      await signIn(await logIn(publicApi, credentials));
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  async function requestLink(purpose: Purpose) {
    form.clearErrors();
    if (await form.trigger('email', { shouldFocus: true })) {
      link.mutate({ email: form.getValues('email').trim(), purpose });
    }
  }

  const getLinkProps = (purpose: Purpose) => ({
    isLoading: link.isPending && link.variables.purpose === purpose,
    onPress: () => void requestLink(purpose),
  });

  return (
    <>
      {state.status === 'signedOut' && state.isExpired && (
        <Notice
          icon={Clock}
          tone="action"
          title="You were signed out"
          message="Sign in again to get back to your routes."
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        isLabelHidden
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isLabelHidden
        onSubmitEditing={() => void submit()}
      />
      <FieldError message={errors.root?.message} />
      <Button
        label="Forgot your password?"
        variant="plain"
        size="compact"
        style={styles.resetLink}
        {...getLinkProps('resetPassword')}
      />
      <Button
        label="Sign in"
        isLoading={isSubmitting}
        onPress={() => void submit()}
      />
      <Row gap={0} isWrapping style={styles.links}>
        <Button
          label="E-mail me a link"
          variant="plain"
          size="compact"
          {...getLinkProps('signIn')}
        />
        <Button
          label="Create account"
          variant="plain"
          size="compact"
          onPress={() =>
            navigation.navigate('SignUp', { email: form.getValues('email') })
          }
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  resetLink: {
    alignSelf: 'flex-end',
    marginRight: -spacing.md,
    marginVertical: -spacing.sm,
  },
  links: { justifyContent: 'space-between', marginHorizontal: -spacing.md },
});
