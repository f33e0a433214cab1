// The password, sign-out and account deletion.
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { Card, Divider, ListRow, SectionLabel } from '../../../components';
import { useApi, useAuth, useUser } from '../../../context/AuthContext';
import { useConfirm } from '../../../context/ConfirmContext';
import { useErrorToast, useToast } from '../../../context/ToastContext';
import { useStackNavigation } from '../../../navigation/stack';
import { deleteAccount } from '../../../services/account';

export function AccountSection() {
  const navigation = useStackNavigation();
  const api = useApi();
  const { hasPassword } = useUser();
  const { signOut } = useAuth();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess: async () => {
      await signOut();
      showToast('Your account is deleted', 'success');
    },
    onError: showError,
  });

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message:
        'Your routes stay in your account. Reminders and unsent reports leave this phone.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await signOut();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message:
        'Your routes, places and reminders are erased for good. Past reports stay, with no link to you.',
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <SectionLabel>Account</SectionLabel>
      <Card isList>
        <ListRow
          icon={KeyRound}
          title={hasPassword ? 'Change password' : 'Add a password'}
          onPress={() => navigation.navigate('Password')}
        />
        <Divider />
        <ListRow
          icon={LogOut}
          title="Sign out"
          trailing={null}
          onPress={() => void confirmSignOut()}
        />
        <Divider />
        <ListRow
          icon={Trash2}
          title="Delete account"
          trailing={null}
          isDestructive
          isDisabled={deletion.isPending}
          onPress={() => void confirmDeletion()}
        />
      </Card>
    </>
  );
}
