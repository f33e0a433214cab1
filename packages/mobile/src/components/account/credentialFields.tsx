// The e-mail and password inputs, with the keyboard and autofill settings they need.
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { MIN_PASSWORD_LENGTH } from '../../services/account';
import { FormTextField } from '../FormTextField';
import { IconButton } from '../IconButton';

type FieldProps<Values extends FieldValues> = ComponentProps<
  typeof FormTextField<Values, Values>
>;

export function EmailField<Values extends FieldValues>(
  props: FieldProps<Values>
) {
  return (
    <FormTextField
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

interface PasswordFieldProps<
  Values extends FieldValues,
> extends FieldProps<Values> {
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: PasswordFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon={Lock}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          variant="plain"
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
