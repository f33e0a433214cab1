// Creates an account.
import { zodResolver } from '@hookform/resolvers/zod';
import User from 'lucide-react-native/icons/user';
import { useForm } from 'react-hook-form';

import { Button, FieldError, FormTextField, Screen } from '../../components';
import {
  EmailField,
  PasswordField,
} from '../../components/account/credentialFields';
import { Introduction } from '../../components/account/Introduction';
import { useAuth } from '../../context/AuthContext';
import { signUpSchema } from '../../helpers/accountForms';
import { setServerErrors } from '../../helpers/formErrors';
import type { ScreenProps } from '../../navigation/types';
import { MAX_DISPLAY_NAME_LENGTH, signUp } from '../../services/account';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { publicApi, signIn } = useAuth();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async request => {
    try {
      await signIn(await signUp(publicApi, request));
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  return (
    <Screen
      footer={
        <>
          <FieldError message={errors.root?.message} />
          <Button
            label="Create account"
            isLoading={isSubmitting}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Introduction
        title="Create your account"
        message="Save the roads you drive, and hear what’s on them before you get there."
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label="First name (optional)"
        icon={User}
        hint="For greetings. Other drivers never see it."
        autoComplete="given-name"
        autoCapitalize="words"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}
