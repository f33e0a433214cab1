// Covers the app with the password form after a magic link that asks for one.
import { type PropsWithChildren, useState } from 'react';
import { Modal } from 'react-native';

import { PasswordForm } from '../../components/account/PasswordForm';
import { useSession } from '../../context/AuthContext';

export function NewPasswordPrompt({ children }: PropsWithChildren) {
  const [isOpen, setIsOpen] = useState(useSession().shouldSetPassword);
  const close = () => setIsOpen(false);
  return (
    <>
      {children}
      {isOpen && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={close}
        >
          <PasswordForm
            needsCurrentPassword={false}
            secondaryAction={{ label: 'Not now', onPress: close }}
            onClose={close}
          />
        </Modal>
      )}
    </>
  );
}
