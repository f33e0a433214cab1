// Edits the first name, and shows the rest of the account.
import Calendar from 'lucide-react-native/icons/calendar';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import { useForm } from 'react-hook-form';

import {
  Button,
  Card,
  Divider,
  FieldError,
  FormTextField,
  ListRow,
  Screen,
  SectionLabel,
} from '../../../components';
import { useUser } from '../../../context/AuthContext';
import { setServerErrors } from '../../../helpers/formErrors';
import { formatInPhoenix } from '../../../helpers/time';
import { useUpdateUser } from '../../../hooks/useUpdateUser';
import type { ScreenProps } from '../../../navigation/types';
import { MAX_DISPLAY_NAME_LENGTH } from '../../../services/account';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const user = useUser();
  const update = useUpdateUser();
  const form = useForm({ defaultValues: { displayName: user.displayName } });

  const submit = form.handleSubmit(values =>
    update.mutate(values, {
      onSuccess: () => navigation.goBack(),
      onError: error => setServerErrors(form, error),
    })
  );

  return (
    <Screen
      title="Profile"
      footer={
        <Button
          label="Save"
          isLoading={update.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="First name"
        icon={User}
        hint="For greetings. Moderators see it on your reports; other drivers never do."
        autoComplete="given-name"
        autoCapitalize="words"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <FieldError message={form.formState.errors.root?.message} />
      <SectionLabel>Account</SectionLabel>
      <Card isList>
        <ListRow icon={Mail} title="E-mail" subtitle={user.email} />
        <Divider />
        <ListRow
          icon={Calendar}
          title="Joined"
          subtitle={formatInPhoenix(user.createdAt, 'MMMM yyyy')}
        />
      </Card>
    </Screen>
  );
}
